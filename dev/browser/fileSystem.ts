import { createStore, delMany, entries, set } from 'idb-keyval';
import type { FileSystem } from '../../src/services/persistence';
import { createFakeFileSystem, listPathsUnder } from '../fileSystem.fake';

/** The in-memory file system, with its files also kept in IndexedDB. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const database = createStore('kifulight-files', 'files');
  const { files, ...memoryFileSystem } = createFakeFileSystem();
  for (const [path, blob] of await entries<string, Blob>(database)) {
    files.set(path, URL.createObjectURL(blob));
  }
  return {
    ...memoryFileSystem,
    async copyToDocuments(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(path, blob, database);
      files.set(path, URL.createObjectURL(blob));
    },
    async removePath(path) {
      const filePaths = listPathsUnder(files, path);
      await delMany(filePaths, database);
      for (const filePath of filePaths) {
        URL.revokeObjectURL(memoryFileSystem.getDocumentUri(filePath));
      }
      await memoryFileSystem.removePath(path);
    },
    removeTemporaryFile: async uri => URL.revokeObjectURL(uri),
  };
}
