import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { Analyzer } from '../../analyzer';

type AnalysisModule = typeof import('../../../analysis');

declare global {
  /** Defined on the analysis runtime only. */
  var analysisModule: AnalysisModule;
}

/** Runs tasks in order on a thread of their own; `loadAnalysis` must be a worklet. */
export function createWorkletAnalyzer(
  loadAnalysis: () => AnalysisModule,
): Analyzer {
  const runtime = createWorkletRuntime({ name: 'analysis' });
  // Not the runtime's initializer, which would decode the weights on the JavaScript thread.
  const loading = runOnRuntimeAsync(runtime, () => {
    'worklet';
    globalThis.analysisModule = loadAnalysis();
  });

  return {
    async runTask(name, input) {
      await loading;
      return runOnRuntimeAsync(runtime, () => {
        'worklet';
        return globalThis.analysisModule.runAnalysisTask(name, input);
      });
    },
  };
}
