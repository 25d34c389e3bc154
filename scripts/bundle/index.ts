// Builds and checks both release bundles. Arguments go to `react-native bundle`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleProblems } from './checks';
import { getHermesCompilerPath } from './hermesCompiler';

const PLATFORMS = ['android', 'ios'];
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { stdio: 'inherit' });
}

function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative('.', source));
}

function buildReleaseBundle(platform: string): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  // The same options as Gradle and Xcode use for a Hermes release build.
  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ]);

  const modulePaths = readModulePaths(sourceMapPath);
  const code = readFileSync(bundlePath, 'utf8');
  const problems = findBundleProblems({ code, modulePaths });
  if (problems.length > 0) {
    throw new Error(`${bundlePath} ${problems.join(' and ')}`);
  }

  runCommand(getHermesCompilerPath(), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${bytecodePath}: ${modulePaths.length} modules, ${megabytes} MB`,
  );
}

PLATFORMS.forEach(buildReleaseBundle);
