import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import { createWorkletSource } from '../../../scripts/bundle/analysisWorklet';

/** Returns `loadAnalysis` as the worklets plugin prepares it for another runtime. */
function compileWorklet(entryPath) {
  const { code } = transformSync(createWorkletSource(entryPath), {
    filename: 'loadAnalysis.generated.js',
    envName: 'test',
  });
  const sandbox = { exports: {}, global, require };
  runInNewContext(code, sandbox);
  return sandbox.exports.loadAnalysis;
}

/** Evaluates the worklet with only its closure and the language's own globals. */
function runInEmptyRuntime(worklet) {
  return runInNewContext(worklet.__initData.code).call({
    __closure: worklet.__closure,
  });
}

test('src/analysis loads on a runtime without host globals', () => {
  const analysis = runInEmptyRuntime(compileWorklet('./src/analysis/index.ts'));

  expect(typeof analysis.runAnalysisTask).toBe('function');
});

test('passes a long string through the closure instead of the code', () => {
  const directory = mkdtempSync(`${tmpdir()}/kifulight-worklet-`);
  const weights = 'A'.repeat(5000);
  writeFileSync(
    `${directory}/entry.ts`,
    `export const weights = '${weights}';`,
  );

  const worklet = compileWorklet(`${directory}/entry.ts`);
  rmSync(directory, { recursive: true });

  expect(worklet.__initData.code).not.toContain(weights);
  expect(runInEmptyRuntime(worklet).weights).toBe(weights);
});
