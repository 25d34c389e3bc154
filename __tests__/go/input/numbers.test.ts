import { parseCount, parseKomi } from '../../../src/go/input';

test.each([
  ['6.5', 6.5],
  ['6,5', 6.5],
  [' 7.5 ', 7.5],
  ['3.75', 3.75],
  ['7', 7],
  ['7.', 7],
  ['.5', 0.5],
  ['+6.5', 6.5],
  ['-5.5', -5.5],
  ['− 5,5', -5.5],
  ['-0', 0],
  ['６．５', 6.5],
  ['６。５', 6.5],
  ['ー３', -3],
  ['6½', 6.5],
  ['3 ¾', 3.75],
  ['6 1/2', 6.5],
  ['1/2', 0.5],
  ['6目半', 6.5],
  ['半目', 0.5],
  ['6집반', 6.5],
])('komi "%s" is %d', (text, expected) => {
  expect(parseKomi(text)).toBe(expected);
});

test.each([
  '',
  '-',
  '61/2',
  '.',
  '6.5.',
  '6 5',
  '1,000',
  '1e2',
  '0x10',
  '--3',
  '6²',
  '6.5½',
  'six',
])('komi "%s" is rejected', text => {
  expect(parseKomi(text)).toBeNull();
});

test.each([
  ['12', 12],
  [' 007 ', 7],
  ['１２', 12],
  ['', 0],
])('count "%s" is %d', (text, expected) => {
  expect(parseCount(text)).toBe(expected);
});

test.each(['-1', '1.5', '1 2', '1e3', '10000', 'two'])(
  'count "%s" is rejected',
  text => {
    expect(parseCount(text)).toBeNull();
  },
);
