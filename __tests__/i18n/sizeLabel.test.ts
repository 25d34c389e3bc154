import { getSizeLabel } from '../../src/i18n/sizeLabel';

const t = (_key, { size }) => `${size} corner`;

test.each([
  [{ boardSize: 13, region: null }, '13×13'],
  [
    { boardSize: null, region: { cols: 7, rows: 6, corner: 'tl' } },
    '7×6 corner',
  ],
  [
    { boardSize: null, region: { cols: 19, rows: 8, corner: 'tl' } },
    '19×8 corner',
  ],
  [{ boardSize: null, region: { cols: 19, rows: 19, corner: 'tl' } }, '19×19'],
])('%j is labeled %s', (record, expected) => {
  expect(getSizeLabel(record, t)).toBe(expected);
});
