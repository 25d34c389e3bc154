import { readFileSync, writeFileSync } from 'node:fs';
import RNFS from 'react-native-fs';
import { fileSystem } from '../../../src/services/native/fileSystem';
import { writeTemporaryFile } from './support/reactNativeFs.mock';

jest.mock('react-native-fs', () => require('./support/reactNativeFs.mock'));

const readDocument = path =>
  readFileSync(fileSystem.getDocumentUri(path).replace('file://', ''), 'utf8');

afterEach(() => jest.restoreAllMocks());

test('copies into a directory that does not exist yet', async () => {
  await fileSystem.copyToDocuments(
    writeTemporaryFile('a.jpg', 'new'),
    'photos/1/a.jpg',
  );

  expect(readDocument('photos/1/a.jpg')).toBe('new');
});

test('replaces an existing document', async () => {
  await fileSystem.copyToDocuments(writeTemporaryFile('a.jpg', 'old'), 'a.jpg');
  await fileSystem.copyToDocuments(writeTemporaryFile('b.jpg', 'new'), 'a.jpg');

  expect(readDocument('a.jpg')).toBe('new');
});

test('keeps the existing document and no partial file when a copy fails', async () => {
  const uri = writeTemporaryFile('a.jpg', 'old');
  await fileSystem.copyToDocuments(uri, 'photos/a.jpg');
  jest.spyOn(RNFS, 'copyFile').mockImplementation(async (_source, target) => {
    writeFileSync(target, 'partial');
    throw new Error('EIO');
  });

  await expect(fileSystem.copyToDocuments(uri, 'photos/a.jpg')).rejects.toThrow(
    'EIO',
  );

  expect(await fileSystem.listDirectory('photos')).toEqual(['a.jpg']);
  expect(readDocument('photos/a.jpg')).toBe('old');
});

test.each([
  ['Android', { message: 'write failed: ENOSPC (No space left on device)' }],
  ['iOS', { code: 'ENSCOCOAERRORDOMAIN640', message: 'Localized text' }],
])('reports a full disk on %s as storageFull', async (_platform, error) => {
  jest.spyOn(RNFS, 'copyFile').mockRejectedValue(error);

  await expect(
    fileSystem.copyToDocuments(writeTemporaryFile('a.jpg'), 'a.jpg'),
  ).rejects.toMatchObject({ code: 'storageFull' });
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('photos')).toEqual([]);
});

test('removes a directory tree, and accepts a second removal', async () => {
  await fileSystem.copyToDocuments(
    writeTemporaryFile('a.jpg'),
    'photos/1/a.jpg',
  );

  await fileSystem.removePath('photos/1');
  await fileSystem.removePath('photos/1');

  expect(await fileSystem.listDirectory('photos')).toEqual([]);
});
