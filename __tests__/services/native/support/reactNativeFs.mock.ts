// react-native-fs on a temporary directory, with iOS's refusal to overwrite.
import {
  constants,
  existsSync,
  mkdirSync,
  mkdtempSync,
  writeFileSync,
} from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const rootDirectory = mkdtempSync(`${tmpdir()}/kifulight-fs-`);
const getPath = uri => uri.replace(/^file:\/\//, '');

const RNFS = {
  DocumentDirectoryPath: `${rootDirectory}/documents`,
  TemporaryDirectoryPath: `${rootDirectory}/tmp/`,
  exists: async path => existsSync(getPath(path)),
  mkdir: path => fs.mkdir(path, { recursive: true }),
  unlink: path => fs.rm(getPath(path), { recursive: true }),
  readdir: path => fs.readdir(path),
  readFile: (path, encoding) => fs.readFile(getPath(path), encoding),
  writeFile: (path, text, encoding) => fs.writeFile(path, text, encoding),
  copyFile: (source, target) =>
    fs.copyFile(getPath(source), target, constants.COPYFILE_EXCL),
  async moveFile(source, target) {
    await fs.link(source, target);
    await fs.unlink(source);
  },
  async readDir(directory) {
    const names = await fs.readdir(directory);
    return Promise.all(
      names.map(async name => {
        const path = `${directory}${name}`;
        return { name, path, mtime: (await fs.stat(path)).mtime };
      }),
    );
  },
};

export function writeTemporaryFile(name, text = '') {
  writeFileSync(`${RNFS.TemporaryDirectoryPath}${name}`, text);
  return `file://${RNFS.TemporaryDirectoryPath}${name}`;
}

beforeEach(() => {
  mkdirSync(RNFS.DocumentDirectoryPath, { recursive: true });
  mkdirSync(RNFS.TemporaryDirectoryPath, { recursive: true });
});
afterEach(() => fs.rm(rootDirectory, { recursive: true }));

export default RNFS;
