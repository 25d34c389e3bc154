import { parse, parseVertex } from '@sabaki/sgf';
import fc from 'fast-check';
import { applyChanges, createEmptyBoard } from '../../../src/go/board';
import { applyMove, getSetupBoard } from '../../../src/go/replay';
import { serializeSgf } from '../../../src/go/sgf';
import { gameRecordSchema } from '../../../src/types/record';
import { recordArbitrary } from './recordArbitrary';

const PARAMETERS = { seed: 3, numRuns: 200 };
const STONE_STATES = { B: 'B', W: 'W', AB: 'B', AW: 'W', AE: null };

function parsePoint(value) {
  const [x, y] = parseVertex(value);
  return value === '' ? null : { x, y };
}

/** The properties of each node of the main line. */
function parseNodes(record) {
  const nodes = [];
  for (let [node] = parse(serializeSgf(record)); node; [node] = node.children) {
    nodes.push(node.data);
  }
  return nodes;
}

function listChanges(node) {
  return Object.entries(STONE_STATES).flatMap(([identifier, state]) =>
    (node[identifier] ?? [])
      .filter(value => value !== '')
      .map(value => ({ point: parsePoint(value), state })),
  );
}

function replayNodes(nodes) {
  const emptyBoard = createEmptyBoard(Number(nodes[0].SZ[0]));
  return applyChanges(emptyBoard, nodes.flatMap(listChanges));
}

/** SGF readers treat line breaks and control characters as white space. */
function listWords(text = '') {
  return text.split(/[\s\p{Cc}]+/u).filter(word => word !== '');
}

function assertForAnyRecord(checkRecord) {
  fc.assert(fc.property(recordArbitrary, checkRecord), PARAMETERS);
}

test('the generated records are valid', () => {
  assertForAnyRecord(record => gameRecordSchema.safeParse(record).success);
});

test('any record parses back to its setup position and side to move', () => {
  assertForAnyRecord(record => {
    const [root] = parseNodes(record);

    expect(replayNodes([root])).toEqual(getSetupBoard(record));
    expect(root.PL).toEqual([record.toMove]);
  });
});

test('any record parses back to its moves', () => {
  assertForAnyRecord(record => {
    const moves = parseNodes(record)
      .filter(node => node.B || node.W)
      .map(node => [node.B ? 'B' : 'W', parsePoint((node.B ?? node.W)[0])]);

    expect(moves).toEqual(record.moves.map(move => [move.color, move.point]));
  });
});

test('the moves and corrections of any record lead to its last position', () => {
  assertForAnyRecord(record => {
    expect(replayNodes(parseNodes(record))).toEqual(
      record.moves.reduce(applyMove, getSetupBoard(record)),
    );
  });
});

test('any record parses back to its game information', () => {
  assertForAnyRecord(record => {
    const { info } = record;
    const [root] = parseNodes(record);
    const expectedTexts = {
      PB: info.blackName,
      BR: info.blackRank,
      PW: info.whiteName,
      WR: info.whiteRank,
      EV: info.event,
      RE: info.result,
      DT: info.date,
      KM: String(info.komi),
    };

    for (const [identifier, text] of Object.entries(expectedTexts)) {
      expect(listWords(root[identifier]?.[0])).toEqual(listWords(text));
    }
  });
});

test('any record parses back to its comment', () => {
  assertForAnyRecord(record => {
    const [root] = parseNodes(record);
    const comment = root.C?.[0].replace(/Captures by Black: \d\n.*$/, '');

    expect(listWords(comment)).toEqual(listWords(record.info.comment));
  });
});

test('no node mixes setup with a move or repeats a point', () => {
  assertForAnyRecord(record => {
    for (const node of parseNodes(record)) {
      const points = [node.AB, node.AW, node.AE].flatMap(list => list ?? []);
      const hasSetup = points.length > 0 || 'PL' in node;

      expect(hasSetup && ('B' in node || 'W' in node)).toBe(false);
      expect(new Set(points).size).toBe(points.length);
    }
  });
});

test('concatenated records parse as a collection of as many trees', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary, { maxLength: 5 }), records => {
      const trees = parse(records.map(serializeSgf).join(''));

      expect(trees.map(tree => tree.data)).toEqual(
        records.map(record => parseNodes(record)[0]),
      );
    }),
    { ...PARAMETERS, numRuns: 30 },
  );
});
