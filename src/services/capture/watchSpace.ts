import {files} from '../../native/files';
import {photosThatFit, RESERVED_BYTES} from '../../rules/limits';
import {newestCapture} from '../../rules/places';
import {findSession} from '../../store/sessionRecords';
import {imagePath} from '../storage/paths';

export interface Space {
  isFull: boolean;
  photosLeft: number;
}

const CHECK_EVERY_MS = 2000;

export async function isStorageFull(): Promise<boolean> {
  return (await files.freeBytes()) < RESERVED_BYTES;
}

async function measureSpace(sessionId: string): Promise<Space> {
  const last = newestCapture(findSession(sessionId)?.slots ?? []);
  const photoBytes =
    last && (await files.size(imagePath('photos', sessionId, last.id)));
  const freeBytes = await files.freeBytes();
  return {
    isFull: freeBytes < RESERVED_BYTES,
    photosLeft: photosThatFit(freeBytes, photoBytes ?? undefined),
  };
}

/** Reports the room for a session's photos until what this returns is called. */
export function watchSpace(
  sessionId: string,
  onSpace: (space: Space) => void,
): () => void {
  // A check that fails is simply repeated.
  const check = () => measureSpace(sessionId).then(onSpace, () => {});
  check();
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
