import * as tasks from './tasks';

export type AnalysisTaskName = keyof typeof tasks;
export type AnalysisInput<Name extends AnalysisTaskName> = Parameters<
  (typeof tasks)[Name]
>[0];
export type AnalysisOutput<Name extends AnalysisTaskName> = ReturnType<
  (typeof tasks)[Name]
>;

type TaskTable = {
  [Name in AnalysisTaskName]: (
    input: AnalysisInput<Name>,
  ) => AnalysisOutput<Name>;
};

/** The entry point that the worklet runtime and the Web Worker call. */
export function runAnalysisTask<Name extends AnalysisTaskName>(
  name: Name,
  input: AnalysisInput<Name>,
): AnalysisOutput<Name> {
  const taskTable: TaskTable = tasks;
  return taskTable[name](input);
}
