import RNFS from 'react-native-fs';
import type { FileSystem } from '../persistence';
import { rethrowStorageError } from './storageErrors';

function getAbsolutePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

async function removeIfPresent(pathOrUri: string): Promise<void> {
  if (await RNFS.exists(pathOrUri)) {
    await RNFS.unlink(pathOrUri);
  }
}

/** Copies to a sibling first, so a failed copy leaves `targetPath` as it was. */
async function copyFile(sourceUri: string, targetPath: string): Promise<void> {
  const partialPath = `${targetPath}.partial`;
  await RNFS.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  try {
    // iOS neither copies nor moves onto an existing file.
    await removeIfPresent(partialPath);
    await RNFS.copyFile(sourceUri, partialPath);
    await removeIfPresent(targetPath);
    await RNFS.moveFile(partialPath, targetPath);
  } finally {
    await removeIfPresent(partialPath);
  }
}

export const fileSystem: FileSystem = {
  copyToDocuments: (sourceUri, path) =>
    copyFile(sourceUri, getAbsolutePath(path)).catch(rethrowStorageError),
  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await RNFS.exists(absolutePath)) ? RNFS.readdir(absolutePath) : [];
  },
  removePath: path => removeIfPresent(getAbsolutePath(path)),
  getDocumentUri: path => `file://${getAbsolutePath(path)}`,
  removeTemporaryFile: removeIfPresent,
};
