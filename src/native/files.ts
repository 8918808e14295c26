import {
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Files} from '../types/device';
import {absolutePath} from './appFolder';

// The library's error codes cannot tell a missing file from another failure.
async function ifPresent<T>(
  path: string,
  action: (absolute: string) => Promise<T>,
): Promise<T | null> {
  const absolute = absolutePath(path);
  return (await exists(absolute)) ? action(absolute) : null;
}

async function entriesOf(folder: string) {
  return (await ifPresent(folder, readDir)) ?? [];
}

export const files: Files = {
  prepare: () => mkdir(absolutePath(''), {NSURLIsExcludedFromBackupKey: true}),

  // The library converts text in JavaScript, whereas atob and btoa are native.
  readAscii: path =>
    ifPresent(path, async file => atob(await readFile(file, 'base64'))),

  writeAscii: async (path, text) =>
    writeFile(absolutePath(path), btoa(text), 'base64'),

  writeUtf8: (path, text) => writeFile(absolutePath(path), text, 'utf8'),

  makeFolder: path => mkdir(absolutePath(path)),

  move: (from, to) => moveFile(absolutePath(from), absolutePath(to)),

  async remove(path) {
    await ifPresent(path, unlink);
  },

  async list(folder) {
    const entries = await entriesOf(folder);
    return entries.map(entry => ({
      name: entry.name,
      isFolder: entry.isDirectory(),
    }));
  },

  size: path => ifPresent(path, async file => (await stat(file)).size),

  async sizeOfFilesIn(folder) {
    const entries = await entriesOf(folder);
    return entries
      .filter(entry => entry.isFile())
      .reduce((total, entry) => total + entry.size, 0);
  },

  freeBytes: async () => (await getFSInfo()).freeSpace,
};
