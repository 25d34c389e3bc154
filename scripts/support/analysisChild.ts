import {
  runAnalysisTask,
  type AnalysisInput,
  type AnalysisTaskName,
} from '../../src/analysis';

interface TaskRequest {
  name: AnalysisTaskName;
  input: AnalysisInput<AnalysisTaskName>;
}

process.on('message', ({ name, input }: TaskRequest) => {
  const startTime = performance.now();
  const startUsage = process.cpuUsage();
  const output = runAnalysisTask(name, input);
  const elapsedMs = performance.now() - startTime;
  const { user, system } = process.cpuUsage(startUsage);
  process.send?.({ output, elapsedMs, cpuMs: (user + system) / 1000 });
});
