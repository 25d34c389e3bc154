import { fork } from 'node:child_process';
import path from 'node:path';
import type {
  AnalysisInput,
  AnalysisOutput,
  AnalysisTaskName,
} from '../../src/analysis';
import { bundleScript, getNodeFlags } from './bundleScript';

export interface TimedOutput<Output> {
  output: Output;
  elapsedMs: number;
  /** Processor time, which other load on the machine distorts less. */
  cpuMs: number;
}

export interface AnalysisProcess {
  /** Await each call before the next. */
  runTask<Name extends AnalysisTaskName>(
    name: Name,
    input: AnalysisInput<Name>,
  ): Promise<TimedOutput<AnalysisOutput<Name>>>;
  stopProcess(): void;
}

/** Runs and times the app's analysis tasks in a child process. */
export function startAnalysisProcess(isJitless: boolean): AnalysisProcess {
  const child = fork(bundleScript(path.join(__dirname, 'analysisChild.ts')), {
    execArgv: getNodeFlags(isJitless),
    serialization: 'advanced',
  });
  return {
    runTask: (name, input) =>
      new Promise((resolve, reject) => {
        const handleExit = (code: number | null): void =>
          reject(new Error(`task ${name} exited with code ${code}`));
        child.once('exit', handleExit);
        child.once('message', response => {
          child.off('exit', handleExit);
          resolve(response as TimedOutput<AnalysisOutput<typeof name>>);
        });
        child.send({ name, input });
      }),
    stopProcess: () => {
      // Disconnecting a child that has exited throws, which would hide the task's error.
      if (child.connected) {
        child.disconnect();
      }
    },
  };
}
