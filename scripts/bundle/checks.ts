const DEV_MODULE_PATTERN = /^dev[\\/]/;
/** The first bytes of Hermes bytecode, as the worklets plugin prints them. */
const BYTECODE_WORKLET_PATTERN =
  /bytecode:\s*new Uint8Array\(\[\s*198,\s*31,\s*188,\s*3,/;

export interface ReleaseBundle {
  code: string;
  /** Relative to the project directory. */
  modulePaths: string[];
}

/** Returns one message for each reason why `bundle` must not ship. */
export function findBundleProblems(bundle: ReleaseBundle): string[] {
  const problems = bundle.modulePaths
    .filter(modulePath => DEV_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`);
  // The plugin falls back to source text with only a warning.
  if (!BYTECODE_WORKLET_PATTERN.test(bundle.code)) {
    problems.push('does not contain the analysis worklet as Hermes bytecode');
  }
  return problems;
}
