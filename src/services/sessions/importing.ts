import {files} from '../../native/files';
import {picker} from '../../native/picker';
import {RESERVED_BYTES} from '../../rules/limits';
import {slotFor, withoutEmptyEnd, withWholeCards} from '../../rules/slotEdits';
import {updateSession} from '../../store/sessionRecords';
import type {PickedImage} from '../../types/device';
import type {Watcher} from '../../types/progress';
import type {Capture, Session} from '../../types/records';
import {stayAwake} from '../stayAwake';
import {temporaryPath} from '../storage/paths';
import {RefusedPicture, storePicked} from '../storage/pickedImages';
import {discard} from '../storage/safeFiles';
import {STORAGE_FULL} from '../storage/space';
import {adoptPhotos} from './photos';

interface ImportResult {
  added: number;
  /** Why each picture that was left out was refused. */
  refusals: string[];
}

function withImported(
  {slots, mode, status}: Session,
  imported: (Capture | null)[],
): Partial<Session> {
  // A refused picture keeps its slot, or every later card would be mispaired.
  const added = imported.filter(capture => capture || mode === 'frontBack');
  const earlier = status === 'capturing' ? slots : withWholeCards(slots, mode);
  return {
    status: 'ready',
    slots: withoutEmptyEnd([...earlier, ...added.map(slotFor)]),
  };
}

async function importPicked(
  sessionId: string,
  picked: PickedImage[],
  paths: string[],
  {onProgress, signal}: Watcher,
): Promise<ImportResult> {
  const accepted: string[] = [];
  const refusals: string[] = [];
  for (const [index, picture] of picked.entries()) {
    if (signal.aborted) {
      await discard(...accepted);
      return {added: 0, refusals: []};
    }
    onProgress(index, picked.length);
    if ((await files.freeBytes()) < RESERVED_BYTES) {
      throw new Error(`${STORAGE_FULL}. Nothing was imported.`);
    }
    try {
      await storePicked(picture, paths[index]);
      accepted.push(paths[index]);
    } catch (error) {
      if (!(error instanceof RefusedPicture)) {
        throw error;
      }
      refusals.push(error.message);
    }
  }
  if (accepted.length > 0) {
    await adoptPhotos(sessionId, accepted, 'import', captures => {
      const byPath = new Map(accepted.map((path, at) => [path, captures[at]]));
      const imported = paths.map(path => byPath.get(path) ?? null);
      return updateSession(sessionId, session =>
        withImported(session, imported),
      );
    });
  }
  return {added: accepted.length, refusals};
}

/** Lets the seller pick pictures, and adds them as if they had been shot. */
export async function importPhotos(
  sessionId: string,
  watcher: Watcher,
): Promise<ImportResult> {
  const picked = await picker.pickPhotos();
  const paths = picked.map(() => temporaryPath());
  const letSleep = stayAwake();
  try {
    return await importPicked(sessionId, picked, paths, watcher);
  } catch (error) {
    await discard(...paths);
    throw error;
  } finally {
    letSleep();
    await Promise.allSettled(picked.map(picture => picture.release()));
  }
}
