import {getSession, updateSession} from '../../store/sessionRecords';
import type {OutputFile} from '../../types/records';
import {outputPath, runFolder} from '../storage/paths';
import {namesIn} from '../storage/safeFiles';

/** The paths of files that are about to leave. No stale file gets past this. */
export async function currentPaths(
  sessionId: string,
  chosen: OutputFile[],
): Promise<string[]> {
  const session = getSession(sessionId);
  const {output, status} = session;
  const current = new Set(output?.files);
  if (
    !output ||
    status !== 'processed' ||
    !chosen.every(file => current.has(file))
  ) {
    throw new Error('This session has changed. Process it again first.');
  }
  const present = new Set(await namesIn(runFolder(sessionId, output.id)));
  if (!chosen.every(file => present.has(file.fileName))) {
    await updateSession(sessionId, () => ({status: 'ready'}));
    throw new Error('Some files are missing. Process again to make them.');
  }
  return chosen.map(file => outputPath(session, file.fileName));
}

/** Android reports finished shares as cancelled, so any attempt counts. */
export async function noteExport(sessionId: string): Promise<void> {
  const {exportedSlots, slots} = getSession(sessionId);
  if (exportedSlots < slots.length) {
    // Getting files out is the way to free a full disk, so this never stops it.
    await updateSession(sessionId, () => ({exportedSlots: slots.length})).catch(
      () => {},
    );
  }
}
