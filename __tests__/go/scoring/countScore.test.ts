import fc from 'fast-check';
import {
  createEmptyBoard,
  formatBoard,
  listPoints,
} from '../../../src/go/board';
import { countScore, formatScoreResult } from '../../../src/go/scoring';
import { scoreResultSchema } from '../../../src/types/score';
import { boardArbitrary } from '../boardArbitrary';
import { parseMarkedBoard } from '../parseMarkedBoard';

const DEFAULTS = { rules: 'area', komi: 0, captures: { B: 0, W: 0 } };

function countBoard(text, options = {}) {
  return countScore({ ...DEFAULTS, ...parseMarkedBoard(text), ...options });
}

const BOARD_WITH_DEAD_STONES = `
  . o X O . .
  . . X O x .
  . . X O x .
`;

const SEKI_WITH_EYES = `
  . X . O . O X . .
  X X X O O O X . .
  O O O X X X X . .
  . . O O O O X . .
  . . . . . O X . .
`;

describe('area rules', () => {
  test('counts living stones and territory', () => {
    expect(
      countBoard(BOARD_WITH_DEAD_STONES, { komi: 6.5 }).score,
    ).toMatchObject({
      blackStones: 3,
      blackTerritory: 6,
      blackTotal: 9,
      whiteTotal: 15.5,
      winner: 'W',
      margin: 6.5,
    });
  });

  test('ignores prisoners', () => {
    const { score } = countBoard(BOARD_WITH_DEAD_STONES, {
      captures: { B: 5, W: 0 },
    });

    expect(score.winner).toBe('draw');
  });

  test('adds handicap compensation for White', () => {
    const { score } = countBoard(BOARD_WITH_DEAD_STONES, {
      handicapCompensation: 4,
    });

    expect(score).toMatchObject({ handicapCompensation: 4, whiteTotal: 13 });
  });

  test('always counts seki eyes', () => {
    const { score } = countBoard(SEKI_WITH_EYES, { excludesSekiEyes: true });

    expect(score).toEqual(countBoard(SEKI_WITH_EYES).score);
  });
});

describe('territory rules', () => {
  const rules = 'territory';

  test("counts territory, prisoners and the opponent's dead stones", () => {
    const captures = { B: 4, W: 1 };

    expect(
      countBoard(BOARD_WITH_DEAD_STONES, { rules, captures }).score,
    ).toMatchObject({
      blackPrisoners: 4,
      whiteDeadStones: 1,
      blackTotal: 11,
      whitePrisoners: 1,
      blackDeadStones: 2,
      whiteTotal: 9,
    });
  });

  test('ignores handicap compensation', () => {
    const options = { rules, handicapCompensation: 4 };

    expect(countBoard(BOARD_WITH_DEAD_STONES, options).score).toMatchObject({
      handicapCompensation: 0,
      whiteTotal: 8,
    });
  });

  test('subtracts seki eyes on request', () => {
    const options = { rules, excludesSekiEyes: true };

    expect(countBoard(SEKI_WITH_EYES, options).score).toMatchObject({
      blackTerritory: 11,
      blackSekiEyePoints: 1,
      blackTotal: 10,
      whiteTerritory: 8,
      whiteSekiEyePoints: 1,
      whiteTotal: 7,
    });
  });

  test('does not shade excluded seki eyes', () => {
    const options = { rules, excludesSekiEyes: true };

    expect(countBoard(SEKI_WITH_EYES, options).ownership[0][0]).toBeNull();
  });
});

describe('ownership', () => {
  test('covers territory and the points under dead stones', () => {
    expect(formatBoard(countBoard(BOARD_WITH_DEAD_STONES).ownership)).toBe(
      'XX..OO\nXX..OO\nXX..OO',
    );
  });

  test('leaves a region that both colors border neutral', () => {
    expect(formatBoard(countBoard('. X . O .').ownership)).toBe('X...O');
  });
});

describe('seki eye points', () => {
  test('lists the eyes of both groups in a seki', () => {
    expect(countBoard(SEKI_WITH_EYES).sekiEyePoints).toEqual([
      { x: 0, y: 0 },
      { x: 4, y: 0 },
    ]);
  });

  test('lists none for groups with two eyes next to an unfilled point', () => {
    const { sekiEyePoints } = countBoard(`
      . X . X . O . O .
      X X X X O O O O O
    `);

    expect(sekiEyePoints).toEqual([]);
  });
});

describe('open borders', () => {
  test('lists the gap that makes a large region neutral', () => {
    const { openBorderPoints } = countBoard(`
      . . . X O . .
      . . . X O . .
      . . . . O . .
      . . . X O . .
    `);

    expect(openBorderPoints).toEqual([{ x: 3, y: 2 }]);
  });

  test('ignores unfilled points between closed borders', () => {
    const { openBorderPoints } = countBoard('. X . . O .\n'.repeat(6));

    expect(openBorderPoints).toEqual([]);
  });
});

describe('unusual input', () => {
  test('an empty board leaves only komi', () => {
    const board = createEmptyBoard(19);
    const { score } = countScore({
      ...DEFAULTS,
      board,
      deadStones: [],
      komi: 7.5,
    });

    expect(formatScoreResult(score)).toBe('W+7.5');
  });

  test.each([
    ['a full board', 'X X O\nX O O\nX X O', 'B+1'],
    ['a board of one color', '. . .\n. O .\n. . .', 'W+9'],
    ['a group without liberties', 'O X .\nX X .\n. . .', 'B+7'],
    ['a board of only dead stones', 'x . o', 'Draw'],
  ])('counts %s', (_, text, expected) => {
    expect(formatScoreResult(countBoard(text).score)).toBe(expected);
  });

  test('ignores marks that repeat or hold no stone', () => {
    const stone = { x: 1, y: 0 };
    const deadStones = [stone, stone, { x: 0, y: 0 }, { x: 18, y: 18 }];
    const { score } = countBoard(BOARD_WITH_DEAD_STONES, { deadStones });

    expect(score.deadStones).toEqual([stone]);
  });

  test('any position gives a score that can be saved', () => {
    fc.assert(
      fc.property(boardArbitrary, board => {
        const deadStones = listPoints(board, 'B').slice(0, 10);
        const { score } = countScore({ ...DEFAULTS, board, deadStones });

        expect(scoreResultSchema.parse(score)).toEqual(score);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

test.each([
  [0, 'B+1'],
  [1, 'Draw'],
  [0.9, 'B+0.1'],
  [1.1, 'W+0.1'],
  [3.75, 'W+2.75'],
  [-0.5, 'B+1.5'],
])('a lead of one point with komi %s reads %s', (komi, expected) => {
  const { score } = countBoard('. . X O .', { komi });

  expect(formatScoreResult(score)).toBe(expected);
});
