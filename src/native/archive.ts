import {stat} from '@dr.pogodin/react-native-fs';
import {listContents, NO_COMPRESSION, zip} from 'react-native-zip-archive';
import type {Archive} from '../types/device';
import {absolutePath} from './appFolder';
import {files} from './files';

function totalSize(items: {size: number}[]) {
  return items.reduce((total, item) => total + item.size, 0);
}

// iOS reports success even when the disk filled while it was writing.
async function isWhole(zipFile: string, sources: string[]) {
  const expected = totalSize(await Promise.all(sources.map(stat)));
  const entries = await listContents(zipFile);
  return (
    entries.length === sources.length &&
    totalSize(entries) === expected &&
    (await stat(zipFile)).size > expected
  );
}

export const archive: Archive = {
  async zip(paths, target) {
    const sources = paths.map(absolutePath);
    const zipFile = absolutePath(target);
    // Android adds to an archive that is already there.
    await files.remove(target);
    try {
      await zip(sources, zipFile, {compressionLevel: NO_COMPRESSION});
      if (!(await isWhole(zipFile, sources))) {
        throw new Error(`${target} is incomplete`);
      }
    } catch (error) {
      await files.remove(target);
      throw error;
    }
  },
};
