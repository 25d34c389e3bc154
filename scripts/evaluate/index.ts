import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runMain } from '../support/runMain';
import type { Evaluator } from './types';

const KINDS = ['images', 'sequences', 'scoring'];
const USAGE = `usage: npm run evaluate -- <${KINDS.join('|')}> <manifest.json>
  --json <file>         write one result per entry
  --jitless             compute under node --jitless
  --only <text>         evaluate the entries whose id contains text
  --overlays <dir>      write an overlay image of each failure
  --min-accuracy <0-1>  exit with status 1 below this accuracy`;

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: 'string' },
      jitless: { type: 'boolean', default: false },
      only: { type: 'string', default: '' },
      overlays: { type: 'string' },
      'min-accuracy': { type: 'string', default: '0' },
    },
  });
  const [kind, manifestPath] = positionals;
  if (!KINDS.includes(kind) || manifestPath === undefined) {
    throw new Error(USAGE);
  }
  const minAccuracy = Number(values['min-accuracy']);
  // The negation also rejects NaN.
  if (!(minAccuracy >= 0 && minAccuracy <= 1)) {
    throw new RangeError(
      `--min-accuracy must be from 0 to 1, received ${values['min-accuracy']}`,
    );
  }

  const { evaluateManifest }: { evaluateManifest: Evaluator } = await import(
    `./${kind}/index.ts`
  );
  const { results, accuracy } = await evaluateManifest({
    manifestPath: path.resolve(manifestPath),
    isJitless: values.jitless,
    idFilter: values.only,
    overlayDirectory: values.overlays ?? null,
  });

  if (values.json !== undefined) {
    await writeFile(values.json, JSON.stringify(results, null, 2));
  }
  if (accuracy < minAccuracy) {
    throw new Error(`accuracy ${accuracy} is below ${minAccuracy}`);
  }
}

runMain(main);
