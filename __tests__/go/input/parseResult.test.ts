import { parseResult } from '../../../src/go/input';

test.each(['', 'B+3.5', 'W+R', 'B+T', 'W+F', 'B+', 'Draw', 'Void', '?'])(
  'the SGF value "%s" is unchanged',
  value => {
    expect(parseResult(value)).toBe(value);
  },
);

test.each([
  ['  ', ''],
  ['b+r', 'B+R'],
  ['W + 3,5', 'W+3.5'],
  ['w+03.50', 'W+3.5'],
  ['Ｂ＋０．５', 'B+0.5'],
  ['B+Resign', 'B+R'],
  ['white+time', 'W+T'],
  ['Black wins', 'B+'],
  ['Black wins by 2.5 points', 'B+2.5'],
  ['White won on time', 'W+T'],
  ['White by 3.5', 'W+3.5'],
  ['Black wins by resignation.', 'B+R'],
  ['W+Timeout', 'W+T'],
  ['no  result', 'Void'],
  ['jigo', 'Draw'],
  ['0', 'Draw'],
  ['no result', 'Void'],
  ['黒中押し勝ち', 'B+R'],
  ['白3目半勝ち', 'W+3.5'],
  ['白の3目半勝ち', 'W+3.5'],
  ['黒勝ち', 'B+'],
  ['持碁', 'Draw'],
  ['ｼﾞｺﾞ', 'Draw'],
  ['흑 승리', 'B+'],
  ['백 불계승', 'W+R'],
  ['흑 반집승', 'B+0.5'],
  ['白中盘胜', 'W+R'],
  ['黑胜2.5目', 'B+2.5'],
  ['黑勝2.5目', 'B+2.5'],
  ['黑中盤勝', 'B+R'],
  ['黑棋中盘获胜', 'B+R'],
  ['平局', 'Draw'],
])('"%s" becomes "%s"', (text, expected) => {
  expect(parseResult(text)).toBe(expected);
});

test.each([
  'B',
  '.',
  '3.5',
  'B+0',
  'B+-3',
  'B+3 5',
  'B+X',
  'black resign',
  '白投了',
  '黑胜1.75子',
  'constructor',
])('"%s" is rejected', text => {
  expect(parseResult(text)).toBeNull();
});
