// metro.config.js generates the implementation from src/analysis/index.ts.

/** A worklet that evaluates `src/analysis` and returns its exports. */
export function loadAnalysis(): typeof import('../../../analysis');
