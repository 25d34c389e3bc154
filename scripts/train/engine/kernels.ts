import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCE_PATH = 'scripts/train/engine/assembly/convolution.ts';

/** The memory never grows, because growth would detach the arrays that view it. */
const MEMORY_PAGE_COUNT = '1024';

/** The exports of `assembly/convolution.ts`, which documents their parameters. */
export interface Kernels {
  memory: WebAssembly.Memory;
  allocateFloats(count: number): number;
  selectLayer(...geometry: number[]): void;
  runForward(...parameters: number[]): void;
  multiplyMatrices(...parameters: number[]): void;
  runBackward(...addresses: number[]): void;
  resetToSparsityGradients(...parameters: number[]): void;
}

/** Compiles the SIMD kernels; the working directory must be the project's root. */
export async function loadKernels(): Promise<Kernels> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kifulight-'));
  const outputPath = path.join(outputDirectory, 'convolution.wasm');
  execFileSync(process.execPath, [
    require.resolve('assemblyscript/bin/asc.js'),
    SOURCE_PATH,
    ...['-O3', '--noAssert', '--enable', 'simd', '--runtime', 'stub'],
    ...['--initialMemory', MEMORY_PAGE_COUNT],
    ...['--maximumMemory', MEMORY_PAGE_COUNT],
    ...['--use', 'abort='],
    ...['--outFile', outputPath],
  ]);
  const { instance } = await WebAssembly.instantiate(readFileSync(outputPath));
  rmSync(outputDirectory, { recursive: true });
  return instance.exports as unknown as Kernels;
}

/** An array in the kernels' memory; its `byteOffset` is its address. */
export function allocateArray(kernels: Kernels, length: number): Float32Array {
  return new Float32Array(
    kernels.memory.buffer,
    kernels.allocateFloats(length),
    length,
  );
}
