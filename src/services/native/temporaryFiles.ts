import RNFS from 'react-native-fs';
import type { TextFile } from '../sharing';
import { rethrowStorageError } from './storageErrors';

const EXPORT_DIRECTORY_PREFIX = 'export-';
const IMAGE_NAME_PATTERN =
  /\.(jpe?g|png|gif|webp|hei[cf]|avif|tiff?|bmp|dng)$/i;
/** On Android, react-native-fs parses a path as a URI, where these characters are syntax. */
const URI_SYNTAX_PATTERN = /[#%]/g;

/**
 * Writes `files` to a new directory and returns their URIs. The receiving app
 * may read them at any later time, so they stay until the next launch.
 */
export async function writeExportFiles(files: TextFile[]): Promise<string[]> {
  // On Android this is the cache directory, the only one that react-native-share can expose.
  const parentDirectory = RNFS.TemporaryDirectoryPath.replace(/\/$/, '');
  const directory = `${parentDirectory}/${EXPORT_DIRECTORY_PREFIX}${Date.now()}`;
  await RNFS.mkdir(directory).catch(rethrowStorageError);

  const uris: string[] = [];
  for (const { name, text } of files) {
    const path = `${directory}/${name.replace(URI_SYNTAX_PATTERN, '_')}`;
    await RNFS.writeFile(path, text, 'utf8').catch(rethrowStorageError);
    uris.push(encodeURI(`file://${path}`));
  }
  return uris;
}

/** Removes the exports and images that earlier launches left, such as the picker's copies. */
export async function removeStaleTemporaryFiles(
  launchedAt: Date,
): Promise<void> {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  for (const { name, path, mtime } of entries) {
    const isAppFile =
      name.startsWith(EXPORT_DIRECTORY_PREFIX) || IMAGE_NAME_PATTERN.test(name);
    if (isAppFile && mtime && mtime < launchedAt) {
      await RNFS.unlink(path).catch(error =>
        console.warn(`Removing ${path} failed`, error),
      );
    }
  }
}
