import { findBundleProblems } from '../../../scripts/bundle/checks';

const BYTECODE_WORKLET = 'bytecode: new Uint8Array([198, 31, 188, 3, 193])';

test('accepts a bundle with a bytecode worklet and no development module', () => {
  const modulePaths = ['index.js', 'node_modules/library/dev/index.js'];

  expect(findBundleProblems({ code: BYTECODE_WORKLET, modulePaths })).toEqual(
    [],
  );
});

test('reports a development module', () => {
  const modulePaths = ['dev/billing.fake.ts'];

  expect(findBundleProblems({ code: BYTECODE_WORKLET, modulePaths })).toEqual([
    expect.stringContaining('dev/billing.fake.ts'),
  ]);
});

test('reports a worklet that is source text', () => {
  const code = 'code: "function loadAnalysis(){}"';

  expect(findBundleProblems({ code, modulePaths: [] })).toEqual([
    expect.stringContaining('bytecode'),
  ]);
});
