// Plain JavaScript, because babel.config.js loads it without a TypeScript loader.
const path = require('node:path');

const EXECUTABLES_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the compiler that matches the installed React Native's Hermes. */
function getHermesCompilerPath() {
  const packageDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  return path.join(
    packageDirectory,
    'hermesc',
    EXECUTABLES_BY_PLATFORM[process.platform],
  );
}

module.exports = { getHermesCompilerPath };
