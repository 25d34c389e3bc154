import { createWorkletAnalyzer } from '../../../src/services/native/analysis/workletAnalyzer';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_runtime, worklet) => worklet(),
}));

test('loads the analysis module once for all tasks', async () => {
  const loadAnalysis = jest.fn(() => ({
    runAnalysisTask: (name, input) => `${name} ${input}`,
  }));
  const analyzer = createWorkletAnalyzer(loadAnalysis);

  const outputs = [
    await analyzer.runTask('first', 1),
    await analyzer.runTask('second', 2),
  ];

  expect(outputs).toEqual(['first 1', 'second 2']);
  expect(loadAnalysis).toHaveBeenCalledTimes(1);
});

test('rejects a task when the module failed to load', async () => {
  const analyzer = createWorkletAnalyzer(() => {
    throw new Error('Invalid bytecode');
  });

  await expect(analyzer.runTask('first', 1)).rejects.toThrow(
    'Invalid bytecode',
  );
});
