import { buildRecord } from '../../../dev/samples/records';
import { filterSummaries } from '../../../src/screens/Library/filterSummaries';
import { summarizeRecord } from '../../../src/storage/summarizeRecord';

const summaries = [
  buildRecord({
    id: 'club',
    type: 'game',
    info: { blackName: 'Zoë', whiteName: 'Tomas', event: 'Club night' },
  }),
  buildRecord({
    id: 'study',
    info: { blackName: 'サクラ', whiteName: '지우', comment: 'Ladder (a+b)' },
  }),
].map(summarizeRecord);

test.each([
  ['a name in another case', 'TOMAS', ['club']],
  ['a name without its accent', 'zoe', ['club']],
  [
    'words from several fields, with stray spaces',
    '  night   tomas ',
    ['club'],
  ],
  ['full-width letters', 'ｃｌｕｂ', ['club']],
  ['half-width kana', 'ｻｸﾗ', ['study']],
  ['a Korean syllable that is still being typed', 'ㅈ', ['study']],
  ['pattern characters in a comment', '(a+b)', ['study']],
  ['nothing for an unknown name', 'Shusaku', []],
])('finds %s', (_, query, expectedIds) => {
  expect(filterSummaries(summaries, 'all', query).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('filters by type', () => {
  expect(
    filterSummaries(summaries, 'position', '').map(({ id }) => id),
  ).toEqual(['study']);
});
