import fc from 'fast-check';
import { buildRecord } from '../../../dev/samples/records';
import { createCollectionFileName, createFileNames } from '../../../src/go/sgf';
import { recordArbitrary } from './recordArbitrary';

function createNames(...infos) {
  return createFileNames(infos.map(info => buildRecord({ info })));
}

test.each([
  [{ blackName: 'Mina', whiteName: 'Tomas' }, 'Mina vs Tomas'],
  [{ blackName: '本因坊秀策', whiteName: '이세돌' }, '本因坊秀策 vs 이세돌'],
  [{ blackName: 'Søren O’Neil', whiteName: 'अमित' }, "Søren O'Neil vs अमित"],
  [{ blackName: 'Mül\u00adler', whiteName: 'Jose\u0301' }, 'Müller vs José'],
  [{ whiteName: 'Tomas' }, 'Black vs Tomas'],
  [{ blackName: '../a/b:c?', whiteName: 'x ❤️😀.' }, 'a b c vs x'],
  [{ blackName: '😀', event: 'Club night #3' }, 'Club night 3'],
  [{}, 'Position'],
])('%j is titled %s', (info, expectedTitle) => {
  expect(createNames(info)).toEqual([`2027-01-10 ${expectedTitle}.sgf`]);
});

test('names that differ only in case are numbered', () => {
  expect(
    createNames({ event: 'Cup' }, { event: 'Open' }, { event: 'CUP' }),
  ).toEqual([
    '2027-01-10 Cup (1).sgf',
    '2027-01-10 Open.sgf',
    '2027-01-10 CUP (2).sgf',
  ]);
});

test('typed text cannot collide with a numbered name', () => {
  const names = createNames(
    { event: 'Cup' },
    { event: 'Cup' },
    { event: 'Cup (1)' },
  );

  expect(new Set(names).size).toBe(3);
});

test('numbered names sort in the order of their records', () => {
  const names = createNames(...new Array(120).fill({}));

  expect([...names].sort()).toEqual(names);
});

test('the longest name fits in 255 bytes', () => {
  const name = '碁'.repeat(40);

  const [fileName] = createNames({ blackName: name, whiteName: name });

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('no name has a reserved character, a control character or an emoji', () => {
  fc.assert(
    fc.property(recordArbitrary, record => {
      expect(createFileNames([record])[0]).toMatch(
        /^\d[^/\\<>:"|?*#%.\p{C}\p{Extended_Pictographic}]+\S\.sgf$/u,
      );
    }),
    { seed: 3, numRuns: 200 },
  );
});

test.each([
  [['problem', 'problem'], '2 problems'],
  [['problem', 'game', 'problem'], '3 records'],
])('a collection of %j holds %s', (types, expectedContents) => {
  const records = types.map(type => buildRecord({ type }));

  expect(createCollectionFileName(records)).toBe(
    `2027-01-10 Collection of ${expectedContents}.sgf`,
  );
});
