import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import {
  applyChanges,
  createEmptyBoard,
  formatBoard,
  getOpponent,
} from '../../../src/go/board';
import { formatPoint } from '../../../src/go/coordinates';
import { COLORS, type Board, type Color } from '../../../src/types/board';
import { clearBoard, queryPoints, startGnuGo, type GnuGo } from './gnuGo';
import { toCoordinatePairs, type ScoringEntry } from './manifest';
import { runMain } from '../../support/runMain';

const USAGE = `usage: tsx scripts/evaluate/scoring/generateGames.ts <manifest.json>
  --games <size:count,...>  default 9:60,13:20,19:5
  --seed <integer>          seed of the first game, default 1
  --gnugo <path>            default gnugo`;

const PLAYING_LEVEL = 0;
const LABELING_LEVEL = 10;
const KOMI = 6.5;
/** Random opening stones start fights, which leave dead groups. */
const MAX_RANDOM_OPENING_FRACTION = 0.2;

interface GameOptions {
  boardSize: number;
  seed: number;
}

async function playRandomOpening(
  engine: GnuGo,
  { boardSize, seed }: GameOptions,
): Promise<void> {
  const random = xoroshiro128plus(seed);
  random.jump();
  const maxMoveCount = Math.floor(MAX_RANDOM_OPENING_FRACTION * boardSize ** 2);
  const moveCount = uniformInt(random, 2, maxMoveCount);
  for (let moveIndex = 0; moveIndex < moveCount; moveIndex++) {
    const x = uniformInt(random, 1, boardSize - 2);
    const y = uniformInt(random, 1, boardSize - 2);
    const move = `${COLORS[moveIndex % 2]} ${formatPoint({ x, y }, boardSize)}`;
    if ((await engine.sendCommand(`is_legal ${move}`)) === '1') {
      await engine.sendCommand(`play ${move}`);
    }
  }
}

async function playUntilTwoPasses(engine: GnuGo): Promise<void> {
  let color: Color = 'B';
  for (let passCount = 0; passCount < 2; color = getOpponent(color)) {
    const move = await engine.sendCommand(`genmove ${color}`);
    passCount = move === 'PASS' ? passCount + 1 : 0;
  }
}

async function queryBoard(engine: GnuGo, boardSize: number): Promise<Board> {
  let board = createEmptyBoard(boardSize);
  for (const state of COLORS) {
    const stones = await queryPoints(engine, `list_stones ${state}`, boardSize);
    board = applyChanges(
      board,
      stones.map(point => ({ point, state })),
    );
  }
  return board;
}

async function generateGame(
  engine: GnuGo,
  options: GameOptions,
): Promise<ScoringEntry> {
  const { boardSize, seed } = options;
  await clearBoard(engine, boardSize);
  await engine.sendCommand(`komi ${KOMI}`);
  await engine.sendCommand(`set_random_seed ${seed}`);
  await engine.sendCommand(`level ${PLAYING_LEVEL}`);
  await playRandomOpening(engine, options);
  await playUntilTwoPasses(engine);
  await engine.sendCommand(`level ${LABELING_LEVEL}`);
  const queryStones = (status: string): ReturnType<typeof queryPoints> =>
    queryPoints(engine, `final_status_list ${status}`, boardSize);
  return {
    id: `${boardSize}x${boardSize}-seed-${seed}`,
    rows: formatBoard(await queryBoard(engine, boardSize)).split('\n'),
    komi: KOMI,
    blackPrisoners: Number(await engine.sendCommand('captures B')),
    whitePrisoners: Number(await engine.sendCommand('captures W')),
    deadStones: toCoordinatePairs(await queryStones('dead')),
    tags: (await queryStones('seki')).length > 0 ? ['seki'] : [],
    source: { repo: 'GNU Go self-play' },
  };
}

/** Writes a scoring manifest of games that GNU Go plays out and labels. */
async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      games: { type: 'string', default: '9:60,13:20,19:5' },
      seed: { type: 'string', default: '1' },
      gnugo: { type: 'string', default: 'gnugo' },
    },
  });
  const [manifestPath] = positionals;
  if (manifestPath === undefined) {
    throw new Error(USAGE);
  }
  const engine = startGnuGo(values.gnugo);
  const entries: ScoringEntry[] = [];
  for (const batch of values.games.split(',')) {
    const [boardSize, gameCount] = batch.split(':').map(Number);
    for (let gameIndex = 0; gameIndex < gameCount; gameIndex++) {
      const seed = Number(values.seed) + entries.length;
      entries.push(await generateGame(engine, { boardSize, seed }));
      await writeFile(manifestPath, JSON.stringify(entries));
    }
  }
  engine.stopProcess();
}

runMain(main);
