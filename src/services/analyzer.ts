import type {
  AnalysisInput,
  AnalysisOutput,
  AnalysisTaskName,
} from '../analysis';

/** Runs the tasks of `src/analysis` off the JavaScript thread. */
export interface Analyzer {
  runTask<Name extends AnalysisTaskName>(
    name: Name,
    input: AnalysisInput<Name>,
  ): Promise<AnalysisOutput<Name>>;
}
