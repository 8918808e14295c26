import type {Sharing} from '../types/device';
import {isDomError} from './domError.web';
import {download} from './download.web';
import {readFile} from './opfs.web';

/** Says whether the user saw a share sheet, whatever they did with it. */
async function showShareSheet(files: File[]): Promise<boolean> {
  if (!navigator.canShare?.({files})) {
    return false;
  }
  try {
    await navigator.share({files});
    return true;
  } catch (error) {
    if (isDomError(error, 'AbortError')) {
      return true;
    }
    // `canShare` passes what `share` refuses: too many or too large files, a
    // ZIP, or a tap that was too long ago.
    if (isDomError(error, 'NotAllowedError')) {
      return false;
    }
    throw error;
  }
}

export const sharing: Sharing = {
  async share(paths, type) {
    const stored = await Promise.all(paths.map(readFile));
    const files = stored.map(file => new File([file], file.name, {type}));
    if (!(await showShareSheet(files))) {
      await Promise.all(files.map(download));
    }
  },
};
