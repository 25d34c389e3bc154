import type { FileSystem } from '../src/services/persistence';

export interface FakeFileSystem extends FileSystem {
  /** The URI of the content of each path. */
  files: Map<string, string>;
}

export function listPathsUnder(
  files: Map<string, string>,
  path: string,
): string[] {
  return [...files.keys()].filter(
    filePath => filePath === path || filePath.startsWith(`${path}/`),
  );
}

export function createFakeFileSystem(): FakeFileSystem {
  const files = new Map<string, string>();
  return {
    files,
    async copyToDocuments(sourceUri, path) {
      files.set(path, sourceUri);
    },
    async listDirectory(path) {
      const names = listPathsUnder(files, path).map(
        filePath => filePath.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    removePath: async path =>
      listPathsUnder(files, path).forEach(filePath => files.delete(filePath)),
    getDocumentUri: path => files.get(path) ?? `missing:${path}`,
    removeTemporaryFile: async () => undefined,
  };
}
