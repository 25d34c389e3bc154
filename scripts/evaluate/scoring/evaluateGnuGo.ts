import { parseArgs } from 'node:util';
import { loadBoard, queryPoints, startGnuGo } from './gnuGo';
import { getBoard, readManifest } from './manifest';
import { printScoringReport, type Estimate } from './report';
import { runMain } from '../../support/runMain';

const USAGE = `usage: tsx scripts/evaluate/scoring/evaluateGnuGo.ts <manifest.json>
  --gnugo <path>  default gnugo`;

/** Reports GNU Go's `final_status_list dead` on a manifest, for comparison. */
async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { gnugo: { type: 'string', default: 'gnugo' } },
  });
  const [manifestPath] = positionals;
  if (manifestPath === undefined) {
    throw new Error(USAGE);
  }
  const entries = await readManifest(manifestPath);
  const engine = startGnuGo(values.gnugo);
  const estimates: Estimate[] = [];
  for (const entry of entries) {
    const board = getBoard(entry);
    await loadBoard(engine, board);
    const startTime = performance.now();
    const deadStones = await queryPoints(
      engine,
      'final_status_list dead',
      board.length,
    );
    const elapsedMs = performance.now() - startTime;
    estimates.push({ entry, deadStones, elapsedMs });
  }
  engine.stopProcess();
  printScoringReport(estimates);
}

runMain(main);
