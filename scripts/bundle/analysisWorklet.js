// Plain JavaScript, because metro.config.js loads it without a TypeScript loader.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const ENTRY_PATH = path.join(PROJECT_DIRECTORY, 'src/analysis/index.ts');
const ANALYSIS_WORKLET_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/services/native/analysis/loadAnalysis.generated.js',
);
/** Matches encoded weights. esbuild prints each string on one line in double quotes. */
const LONG_STRING_PATTERN = /"[^"\\\n]{1024,}"/g;

/** Returns a module that exports `entryPath` and all its imports as one worklet. */
function createWorkletSource(entryPath) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    format: 'iife',
    globalName: 'moduleExports',
    target: 'es2020',
    write: false,
  });

  // The worklets plugin emits bytecode as an array literal with one element for
  // each byte, which is several times larger than a string in the closure.
  const longStrings = [];
  const body = outputFiles[0].text.replace(LONG_STRING_PATTERN, literal => {
    longStrings.push(literal);
    return `LONG_STRINGS[${longStrings.length - 1}]`;
  });

  return `const LONG_STRINGS = [${longStrings.join(',\n')}];

export function loadAnalysis() {
'worklet';
${body}
return moduleExports;
}
`;
}

function writeAnalysisWorklet() {
  writeFileSync(ANALYSIS_WORKLET_PATH, createWorkletSource(ENTRY_PATH));
}

module.exports = {
  createWorkletSource,
  writeAnalysisWorklet,
};
