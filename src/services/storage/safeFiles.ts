import {files} from '../../native/files';
import {folderOf, temporaryPath} from './paths';

export async function moveInto(from: string, to: string): Promise<void> {
  await files.makeFolder(folderOf(to));
  await files.move(from, to);
}

/** Removes what no record points to. The next start sweeps up any failure. */
export async function discard(...paths: string[]): Promise<void> {
  for (const path of paths) {
    await files.remove(path).catch(() => {});
  }
}

/** A file appears at `path` whole or not at all. */
export async function writeWhole<T>(
  path: string,
  write: (draft: string) => Promise<T>,
): Promise<T> {
  const draft = temporaryPath();
  try {
    const result = await write(draft);
    await moveInto(draft, path);
    return result;
  } catch (error) {
    await discard(draft);
    throw error;
  }
}

export async function exists(path: string): Promise<boolean> {
  return (await files.size(path)) !== null;
}

export async function namesIn(folder: string): Promise<string[]> {
  return (await files.list(folder)).map(entry => entry.name).sort();
}

export async function discardAllBut(
  folder: string,
  isKept: (name: string) => boolean,
): Promise<void> {
  const unwanted = (await namesIn(folder)).filter(name => !isKept(name));
  await discard(...unwanted.map(name => `${folder}/${name}`));
}
