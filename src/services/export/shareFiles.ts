import {sharing} from '../../native/sharing';
import {MAX_FILES_PER_SHARE} from '../../rules/limits';
import {splitByCards} from '../../rules/outputs';
import type {OutputFile} from '../../types/records';
import {currentPaths, noteExport} from './currentFiles';

export function planShareBatches(chosen: OutputFile[]): OutputFile[][] {
  return splitByCards(chosen, MAX_FILES_PER_SHARE);
}

export async function shareFiles(
  sessionId: string,
  batch: OutputFile[],
): Promise<void> {
  await sharing.share(await currentPaths(sessionId, batch), 'image/jpeg');
  await noteExport(sessionId);
}
