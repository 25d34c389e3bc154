import { parse } from '@sabaki/sgf';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { APP_VERSION } from '../../../src/appVersion';
import { createMove } from '../../../src/go/moveEditing';
import { serializeSgf } from '../../../src/go/sgf';

const TIMESTAMP = '2027-01-10T18:00:00.000Z';

function serializeFields(fields) {
  return serializeSgf(buildRecord(fields));
}

function parseRoot(fields) {
  return parse(serializeFields(fields))[0].data;
}

function buildMove(color, point, corrections = []) {
  return createMove({ color, point, corrections, timestamp: TIMESTAMP });
}

function buildProblem(corner, fields = {}) {
  const region = { cols: 7, rows: 6, corner };
  return { type: 'problem', boardSize: null, region, ...fields };
}

test('a position is one node with its stones listed singly and no empty property', () => {
  const text = serializeFields({
    boardSize: 9,
    setupBlack: [
      { x: 2, y: 2 },
      { x: 3, y: 2 },
    ],
    setupWhite: [{ x: 8, y: 0 }],
    toMove: 'W',
  });

  expect(text).toBe(
    `(;FF[4]GM[1]CA[UTF-8]AP[Kifulight:${APP_VERSION}]SZ[9]KM[7.5]RU[Chinese]DT[2027-01-10]AB[cc][dc]AW[ia]PL[W])\n`,
  );
});

test('territory rules are written as Japanese', () => {
  expect(parseRoot({ info: { rules: 'territory' } }).RU).toEqual(['Japanese']);
});

test('a tiny komi is not written in exponent notation', () => {
  expect(parseRoot({ info: { komi: -1e-9 } }).KM).toEqual(['0']);
});

test('closing brackets and backslashes are escaped', () => {
  const text = serializeFields({ info: { blackName: 'a]b\\' } });

  expect(text).toContain('PB[a\\]b\\\\]');
});

test('simple text has no line break or control character', () => {
  const root = parseRoot({ info: { event: 'Club\r\nnight\u00002' } });

  expect(root.EV).toEqual(['Club night 2']);
});

test('blank text is omitted', () => {
  const root = parseRoot({ info: { blackName: ' ', comment: '\n' } });

  expect(root).not.toHaveProperty('PB');
  expect(root).not.toHaveProperty('C');
});

test('captures follow the comment', () => {
  const root = parseRoot({
    info: { comment: 'Close\ngame', capturesBlack: 2 },
  });

  expect(root.C).toEqual([
    'Close\ngame\n\nCaptures by Black: 2\nCaptures by White: 0',
  ]);
});

test.each([
  [0, undefined],
  [1, undefined],
  [2, ['2']],
])('a handicap of %i gives HA %j', (handicap, expected) => {
  expect(parseRoot({ info: { handicap } }).HA).toEqual(expected);
});

test('a pass is an empty move', () => {
  const moves = [buildMove('B', { x: 3, y: 15 }), buildMove('W', null)];

  expect(serializeFields({ type: 'game', moves })).toContain('\n;B[dp]\n;W[])');
});

test('corrections form a node of their own after the move', () => {
  const move = buildMove('B', { x: 0, y: 0 }, [
    { point: { x: 1, y: 1 }, state: 'W' },
    { point: { x: 2, y: 2 }, state: null },
  ]);

  expect(serializeFields({ type: 'game', moves: [move] })).toContain(
    ';B[aa]\n;AW[bb]AE[cc])',
  );
});

test('a point corrected twice keeps its last state', () => {
  const point = { x: 1, y: 1 };
  const move = buildMove('B', null, [
    { point, state: 'W' },
    { point, state: 'B' },
  ]);

  expect(serializeFields({ type: 'game', moves: [move] })).toContain(
    ';B[]\n;AB[bb])',
  );
});

test.each([
  ['tl', 'aa:gf'],
  ['tr', 'ma:sf'],
  ['bl', 'an:gs'],
  ['br', 'mn:ss'],
])('a 7×6 %s problem shows %s of a 19×19 board', (corner, expectedView) => {
  expect(parseRoot(buildProblem(corner))).toMatchObject({
    SZ: ['19'],
    VW: [expectedView],
    PL: ['B'],
  });
});

test('the last move of a solution is marked RIGHT', () => {
  const moves = parseMoves(19, 'A19 B19 C19');

  expect(serializeFields(buildProblem('tl', { moves }))).toContain(
    '\n;B[aa]\n;W[ba]\n;B[ca]C[RIGHT])',
  );
});

test.each([
  ['a problem without a solution', buildProblem('tl')],
  ['a game', { type: 'game', moves: parseMoves(19, 'D4') }],
])('%s is not marked RIGHT', (_, fields) => {
  expect(serializeFields(fields)).not.toContain('RIGHT');
});
