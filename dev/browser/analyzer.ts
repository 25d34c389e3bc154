import { wrap } from 'comlink';
import type { Analyzer } from '../../src/services/analyzer';

export function createWorkerAnalyzer(): Analyzer {
  const worker = new Worker(new URL('./analysis.worker.ts', import.meta.url), {
    type: 'module',
  });
  const runRemoteTask = wrap<(name: string, input: unknown) => unknown>(worker);
  return {
    runTask: ((name, input) =>
      runRemoteTask(name, input)) as Analyzer['runTask'],
  };
}
