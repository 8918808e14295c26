import {makeZip} from 'client-zip';
import type {Archive} from '../types/device';
import {files} from './files.web';
import {openFile, readFile} from './opfs.web';

export const archive: Archive = {
  async zip(paths, target) {
    try {
      const sources = await Promise.all(paths.map(readFile));
      const zipFile = await openFile(target, {create: true});
      await makeZip(sources).pipeTo(await zipFile.createWritable());
    } catch (error) {
      await files.remove(target);
      throw error;
    }
  },
};
