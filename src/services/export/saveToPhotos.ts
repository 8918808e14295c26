import {Mutex} from 'async-mutex';
import {permissions} from '../../native/permissions';
import {photoLibrary} from '../../native/photoLibrary';
import {timeOfId} from '../../rules/ids';
import {
  findSession,
  getSession,
  updateSession,
} from '../../store/sessionRecords';
import type {Watcher} from '../../types/progress';
import type {OutputFile, Session} from '../../types/records';
import {stayAwake} from '../stayAwake';
import {currentPaths, noteExport} from './currentFiles';

/** Two runs at once would each save the same pictures. */
const saving = new Mutex();

export function unsavedFiles({output, savedImageKeys}: Session): OutputFile[] {
  const saved = new Set(savedImageKeys);
  return output?.files.filter(file => !saved.has(file.imageKey)) ?? [];
}

/** One album a Process, since Android fails on too many files of one name. */
function albumName({prefix, output, id}: Session): string {
  const made = timeOfId(output?.id ?? id);
  const local = new Date(made.getTime() - made.getTimezoneOffset() * 60_000);
  const [day, time] = local.toISOString().slice(0, 19).split('T');
  return `${prefix} ${day} ${time.replace(/:/g, '.')}`;
}

async function saveInOrder(sessionId: string, {onProgress, signal}: Watcher) {
  const session = getSession(sessionId);
  const unsaved = unsavedFiles(session);
  const paths = await currentPaths(sessionId, unsaved);
  await noteExport(sessionId);
  for (const [index, {imageKey}] of unsaved.entries()) {
    if (signal.aborted || findSession(sessionId)?.status !== 'processed') {
      return;
    }
    onProgress(index, unsaved.length);
    await photoLibrary.save(paths[index], albumName(session));
    await updateSession(sessionId, ({savedImageKeys}) => ({
      savedImageKeys: [...savedImageKeys, imageKey],
    }));
  }
}

/** Saves what the library lacks, in card order. False when access is refused. */
export async function saveToPhotos(
  sessionId: string,
  watcher: Watcher,
): Promise<boolean> {
  if (!(await permissions.request('photoLibrary'))) {
    return false;
  }
  await saving
    .runExclusive(() => saveInOrder(sessionId, watcher))
    .finally(stayAwake());
  return true;
}
