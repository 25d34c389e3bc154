import { readdirSync, utimesSync } from 'node:fs';
import RNFS from 'react-native-fs';
import {
  removeStaleTemporaryFiles,
  writeExportFiles,
} from '../../../src/services/native/temporaryFiles';
import { writeTemporaryFile } from './support/reactNativeFs.mock';

jest.mock('react-native-fs', () => require('./support/reactNativeFs.mock'));

afterEach(() => jest.restoreAllMocks());

test('continues after a stale file that cannot be removed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(RNFS, 'unlink').mockRejectedValueOnce(new Error('EBUSY'));
  writeTemporaryFile('a.jpg');
  writeTemporaryFile('b.jpg');

  await removeStaleTemporaryFiles(new Date(Date.now() + 60_000));

  expect(readdirSync(RNFS.TemporaryDirectoryPath)).toHaveLength(1);
});

test('removes only the images and exports of earlier launches', async () => {
  await writeExportFiles([{ name: 'game.sgf', text: '(;)' }]);
  writeTemporaryFile('stale.jpg');
  writeTemporaryFile('http-cache');
  writeTemporaryFile('current.jpg');
  const launchedAt = new Date(Date.now() + 60_000);
  utimesSync(
    `${RNFS.TemporaryDirectoryPath}current.jpg`,
    launchedAt,
    new Date(Date.now() + 120_000),
  );

  await removeStaleTemporaryFiles(launchedAt);

  expect(readdirSync(RNFS.TemporaryDirectoryPath)).toEqual([
    'current.jpg',
    'http-cache',
  ]);
});
