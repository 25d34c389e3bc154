export interface EvaluationOptions {
  manifestPath: string;
  isJitless: boolean;
  /** Only entries whose id contains this text are evaluated. */
  idFilter: string;
  overlayDirectory: string | null;
}

export interface Evaluation {
  /** One element per entry, as `--json` writes it. */
  results: object[];
  /** The headline measure, from 0 to 1. */
  accuracy: number;
}

/** Evaluates a manifest and prints its report. */
export type Evaluator = (options: EvaluationOptions) => Promise<Evaluation>;
