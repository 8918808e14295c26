import type {Files} from '../types/device';
import {isDomError} from './domError.web';
import {locate, openFile, openFolder, readFile, writeFile} from './opfs.web';

declare global {
  // Every current browser has this, but TypeScript does not declare it.
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

async function ifPresent<T>(action: () => Promise<T>): Promise<T | null> {
  try {
    return await action();
  } catch (error) {
    if (isDomError(error, 'NotFoundError')) {
      return null;
    }
    throw error;
  }
}

async function entriesOf(path: string) {
  const entries: FileSystemHandle[] = [];
  await ifPresent(async () => {
    const folder = await openFolder(path);
    for await (const entry of folder.values()) {
      entries.push(entry);
    }
  });
  return entries;
}

export const files: Files = {
  async prepare() {
    await openFolder('', {create: true});
    // Guards against eviction. Not awaited, since Firefox asks the user.
    navigator.storage.persist();
  },

  readAscii: path => ifPresent(async () => (await readFile(path)).text()),

  writeAscii: writeFile,

  writeUtf8: writeFile,

  async makeFolder(path) {
    await openFolder(path, {create: true});
  },

  async move(from, to) {
    const [file, target] = await Promise.all([openFile(from), locate(to)]);
    await file.move(target.folder, target.name);
  },

  async remove(path) {
    await ifPresent(async () => {
      const {folder, name} = await locate(path);
      await folder.removeEntry(name, {recursive: true});
    });
  },

  async list(folder) {
    const entries = await entriesOf(folder);
    return entries.map(({name, kind}) => ({
      name,
      isFolder: kind === 'directory',
    }));
  },

  size: path => ifPresent(async () => (await readFile(path)).size),

  async sizeOfFilesIn(folder) {
    const entries = await entriesOf(folder);
    const found = await Promise.all(
      entries
        .filter(entry => entry instanceof FileSystemFileHandle)
        .map(entry => ifPresent(() => entry.getFile())),
    );
    return found.reduce((total, file) => total + (file?.size ?? 0), 0);
  },

  async freeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return Math.max(quota - usage, 0);
  },
};
