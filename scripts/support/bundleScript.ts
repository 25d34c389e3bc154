import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSync } from 'esbuild';

/**
 * Bundles `entryPath` into a temporary file that plain Node runs. The tsx
 * loader needs WebAssembly, which `node --jitless` lacks.
 */
export function bundleScript(entryPath: string): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kifulight-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
  const outputPath = path.join(outputDirectory, 'script.cjs');
  buildSync({
    entryPoints: [entryPath],
    bundle: true,
    platform: 'node',
    outfile: outputPath,
  });
  return outputPath;
}

export function getNodeFlags(isJitless: boolean): string[] {
  return isJitless ? ['--jitless', '--no-expose-wasm'] : [];
}
