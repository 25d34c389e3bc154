import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { ScriptedGame } from '../../../dev/simulation/script';
import { readGame } from '../../support/readGame';

const CACHE_DIRECTORY = 'build/self-play';
const GAME_COUNT = 250;
const GNUGO_ARGUMENTS =
  '--quiet --never-resign --level 1 --boardsize 13 --benchmark 300'.split(' ');

/** Has GNU Go play itself. `GNUGO_PATH` names the program if it is not on `PATH`. */
export function loadSelfPlayGames(): ScriptedGame[] {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return Array.from({ length: GAME_COUNT }, (_, index) => {
    const seed = String(index + 1);
    const outputPath = path.join(CACHE_DIRECTORY, `${seed}.sgf`);
    if (!existsSync(outputPath)) {
      execFileSync(
        process.env.GNUGO_PATH ?? 'gnugo',
        [...GNUGO_ARGUMENTS, '--seed', seed, '--outfile', outputPath],
        { stdio: 'ignore' },
      );
    }
    return readGame(outputPath);
  });
}
