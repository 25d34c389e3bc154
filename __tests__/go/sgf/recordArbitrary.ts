import fc from 'fast-check';
import { buildRecord } from '../../../dev/samples/records';
import { getRegionOrigin } from '../../../src/go/coordinates';
import { createMove } from '../../../src/go/moveEditing';
import { BOARD_SIZES, COLORS, CORNERS, RULES } from '../../../src/types/board';
import { MAX_KOMI, TEXT_LIMITS } from '../../../src/types/gameInfo';

const color = fc.constantFrom(...COLORS);

/** Any code point, with SGF and file name syntax over-represented. */
function createTextArbitrary(maxLength) {
  const unit = fc.oneof(
    fc.constantFrom(...'[]\\();:/.? \n\r\t囲碁é😀'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  return fc.string({ unit, maxLength, size: 'max' });
}

const info = fc.record({
  blackName: createTextArbitrary(TEXT_LIMITS.name),
  blackRank: createTextArbitrary(TEXT_LIMITS.rank),
  whiteName: createTextArbitrary(TEXT_LIMITS.name),
  whiteRank: createTextArbitrary(TEXT_LIMITS.rank),
  event: createTextArbitrary(TEXT_LIMITS.event),
  comment: createTextArbitrary(TEXT_LIMITS.comment),
  komi: fc
    .integer({ min: -100 * MAX_KOMI, max: 100 * MAX_KOMI })
    .map(hundredths => hundredths / 100),
  rules: fc.constantFrom(...RULES),
  result: fc.constantFrom('', 'B+3.5', 'W+R', 'B+', 'Draw', 'Void', '?'),
  capturesBlack: fc.nat(2),
  capturesWhite: fc.nat(2),
  handicap: fc.nat(9),
});

const lineCount = fc.integer({ min: 2, max: 19 });
const layout = fc.oneof(
  fc.record({
    type: fc.constantFrom('position', 'game'),
    boardSize: fc.constantFrom(...BOARD_SIZES),
    region: fc.constant(null),
  }),
  fc.record({
    type: fc.constant('problem'),
    boardSize: fc.constant(null),
    region: fc.record({
      cols: lineCount,
      rows: lineCount,
      corner: fc.constantFrom(...CORNERS),
    }),
  }),
);

function createPointArbitrary({ boardSize, region }) {
  const origin = region ? getRegionOrigin(region) : { x: 0, y: 0 };
  const { cols, rows } = region ?? { cols: boardSize, rows: boardSize };
  return fc
    .tuple(fc.nat(cols - 1), fc.nat(rows - 1))
    .map(([x, y]) => ({ x: origin.x + x, y: origin.y + y }));
}

function createMovesArbitrary(point) {
  const correction = fc.record({ point, state: fc.option(color, { freq: 3 }) });
  const move = fc.record({
    color,
    point: fc.option(point),
    corrections: fc.oneof(fc.constant([]), fc.array(correction)),
    timestamp: fc.constant('2027-01-10T18:00:00.000Z'),
  });
  return fc.array(move.map(createMove), { maxLength: 60, size: 'max' });
}

/** Records of every type that satisfy `gameRecordSchema`. */
export const recordArbitrary = layout.chain(layoutFields => {
  const point = createPointArbitrary(layoutFields);
  const stones = fc.array(point, { maxLength: 80, size: 'max' });
  return fc
    .record({
      info,
      setupBlack: stones,
      setupWhite: stones,
      toMove: color,
      moves:
        layoutFields.type === 'position'
          ? fc.constant([])
          : createMovesArbitrary(point),
    })
    .map(fields => buildRecord({ ...layoutFields, ...fields }));
});
