import { subHours } from 'date-fns/subHours';
import { listPoints, parseBoard } from '../../src/go/board';
import { createGameInfo, createRecord } from '../../src/go/createRecord';
import { countCaptures } from '../../src/go/replay';
import type { Board, BoardSize } from '../../src/types/board';
import type { GameInfo } from '../../src/types/gameInfo';
import type { GameRecord, Move } from '../../src/types/record';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { createRandomPosition } from '../synthetic';
import {
  createRandomMoves,
  createSampleBoard,
  createSampleMoves,
} from './games';

const PLAYER_NAMES = ['Mina', 'Tomas', 'Ada', 'Jun', 'Søren', 'さくら', '지우'];
const LARGE_LIBRARY_MOVE_COUNT = 250;
const LONGEST_GAME_MOVE_COUNT = 400;

/** A 7×6 top-left corner. */
export const SAMPLE_PROBLEM = parseBoard(`
  . . . . . . .
  O O . O O X .
  X X O O X X .
  . X X X . . .
  . . . . X . .
  . . . . . . .
`);

export type RecordFields = Partial<Omit<GameRecord, 'info'>> & {
  info?: Partial<GameInfo>;
};

/** A 19×19 position, unless `fields` say otherwise. */
export function buildRecord(
  { info, ...fields }: RecordFields = {},
  date: Date = new Date(2027, 0, 10, 18, 5),
): GameRecord {
  return createRecord(
    {
      type: 'position',
      boardSize: 19,
      ...fields,
      info: { ...createGameInfo(DEFAULT_SETTINGS, date), ...info },
    },
    DEFAULT_SETTINGS,
    date,
  );
}

export function getPositionFields(board: Board): RecordFields {
  return {
    boardSize: board.length as BoardSize,
    setupBlack: listPoints(board, 'B'),
    setupWhite: listPoints(board, 'W'),
  };
}

function getGameFields(moves: Move[], info: Partial<GameInfo>): RecordFields {
  const captures = countCaptures(moves);
  return {
    type: 'game',
    moves,
    info: { ...info, capturesBlack: captures.B, capturesWhite: captures.W },
  };
}

function getProblemFields(): RecordFields {
  return {
    ...getPositionFields(SAMPLE_PROBLEM),
    type: 'problem',
    boardSize: null,
    region: { cols: 7, rows: 6, corner: 'tl' },
  };
}

export function createSampleRecords(now: Date): GameRecord[] {
  const game = getGameFields(createSampleMoves(19), {
    blackName: 'Mina',
    blackRank: '3k',
    whiteName: 'Tomas',
    whiteRank: '2k',
    komi: 6.5,
    rules: 'territory',
    event: 'Thursday club night',
  });
  const finishedPosition = {
    ...getPositionFields(createSampleBoard(9)),
    info: { blackName: 'Ada', whiteName: 'Jun' },
  };
  const resignedPosition = {
    ...getPositionFields(createSampleBoard(13)),
    info: {
      blackName: 'Jun',
      whiteName: 'Mina',
      result: 'W+R',
      comment: 'The lower left should have lived.',
    },
  };
  return [
    buildRecord({ ...game, id: 'sample-game' }, now),
    buildRecord(
      { ...finishedPosition, id: 'sample-finished' },
      subHours(now, 2),
    ),
    buildRecord(
      { ...getProblemFields(), id: 'sample-problem' },
      subHours(now, 24),
    ),
    buildRecord(
      { ...resignedPosition, id: 'sample-resigned' },
      subHours(now, 96),
    ),
  ];
}

/** A quarter are 250-move games, a quarter problems and the rest positions; the newest is a 400-move game. */
export function createLargeLibrary(
  recordCount: number,
  now: Date,
): GameRecord[] {
  const moves = createRandomMoves(LARGE_LIBRARY_MOVE_COUNT, 1);

  function getFields(index: number): RecordFields {
    const info = {
      blackName: PLAYER_NAMES[index % PLAYER_NAMES.length],
      whiteName: PLAYER_NAMES[(index + 3) % PLAYER_NAMES.length],
      event: `League round ${index}`,
    };
    if (index % 4 === 0) {
      return getGameFields(
        index === 0 ? createRandomMoves(LONGEST_GAME_MOVE_COUNT, 2) : moves,
        info,
      );
    }
    if (index % 4 === 1) {
      return getProblemFields();
    }
    return {
      ...getPositionFields(
        createRandomPosition({ seed: index, columnCount: 19, density: 0.5 }),
      ),
      info,
    };
  }

  return Array.from({ length: recordCount }, (_, index) =>
    buildRecord(
      { ...getFields(index), id: `large-${index}` },
      subHours(now, index),
    ),
  );
}
