import {files} from '../../native/files';
import {RESERVED_BYTES} from '../../rules/limits';
import {commit} from '../../store/recordsStore';
import {exclusively} from './exclusive';
import type {SessionFolder} from './paths';

export const STORAGE_FULL = 'Storage nearly full';

export interface StorageUse {
  usedBytes: number;
  /** The part that Clear processed files frees. */
  processedBytes: number;
  freeBytes: number;
}

const PROCESSED: string[] = [
  'finals',
  'outputs',
  'exports',
] satisfies SessionFolder[];

export async function bytesUnder(folder: string): Promise<number> {
  let bytes = await files.sizeOfFilesIn(folder);
  for (const entry of await files.list(folder)) {
    if (entry.isFolder) {
      bytes += await bytesUnder(`${folder}/${entry.name}`);
    }
  }
  return bytes;
}

export async function measureStorage(): Promise<StorageUse> {
  let usedBytes = await files.sizeOfFilesIn('');
  let processedBytes = 0;
  for (const {name, isFolder} of await files.list('')) {
    const bytes = isFolder ? await bytesUnder(name) : 0;
    usedBytes += bytes;
    processedBytes += PROCESSED.includes(name) ? bytes : 0;
  }
  return {usedBytes, processedBytes, freeBytes: await files.freeBytes()};
}

export function clearProcessedFiles(): Promise<void> {
  return exclusively(async () => {
    await commit(records => ({
      ...records,
      sessions: records.sessions.map(session => ({
        ...session,
        output: null,
        status: session.status === 'processed' ? 'ready' : session.status,
      })),
    }));
    for (const folder of PROCESSED) {
      await files.remove(folder);
    }
  });
}

/** iOS reports a full disk as a missing file, so the space is checked too. */
export async function explainFailure(error: unknown): Promise<string> {
  const cause = error instanceof Error ? error.message : String(error);
  const freeBytes = await files.freeBytes().catch(() => Infinity);
  return freeBytes < RESERVED_BYTES && !cause.startsWith(STORAGE_FULL)
    ? `${STORAGE_FULL}. Free some space and try again.\n\n${cause}`
    : cause;
}
