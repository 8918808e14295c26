import {sum} from 'es-toolkit/math';
import {archive} from '../../native/archive';
import {files} from '../../native/files';
import {sharing} from '../../native/sharing';
import {padNumber} from '../../rules/fileNames';
import {MAX_ZIP_BYTES} from '../../rules/limits';
import {manifestCsv} from '../../rules/manifest';
import {cardRange, splitByCards} from '../../rules/outputs';
import {getSession} from '../../store/sessionRecords';
import type {OutputFile} from '../../types/records';
import {stayAwake} from '../stayAwake';
import {sessionFolder, temporaryPath} from '../storage/paths';
import {discard, writeWhole} from '../storage/safeFiles';
import {bytesUnder, STORAGE_FULL} from '../storage/space';
import {currentPaths, noteExport} from './currentFiles';

/** Of the free space, so that a ZIP never leaves the records without room. */
const USABLE_SHARE = 0.8;

function sizesOf(paths: string[]): Promise<number[]> {
  return Promise.all(paths.map(async path => (await files.size(path)) ?? 0));
}

/** One part, or several of whole cards where space or size demands it. */
export async function planZipParts(
  sessionId: string,
  chosen: OutputFile[],
): Promise<OutputFile[][]> {
  const sizes = await sizesOf(await currentPaths(sessionId, chosen));
  const bytes = new Map(chosen.map((file, index) => [file, sizes[index]]));
  const room = (await files.freeBytes()) + (await bytesUnder('exports'));
  const limit = Math.min(MAX_ZIP_BYTES, room * USABLE_SHARE);
  return splitByCards(chosen, limit, file => bytes.get(file) ?? 0);
}

/** Another app may still be reading an earlier ZIP, so they go only if they must. */
async function makeRoomFor(paths: string[]): Promise<void> {
  const needed = sum(await sizesOf(paths));
  const fits = async () => needed <= (await files.freeBytes()) * USABLE_SHARE;
  if (!(await fits())) {
    await discard('exports');
    if (!(await fits())) {
      throw new Error(`${STORAGE_FULL}. Free some space for the ZIP.`);
    }
  }
}

export async function exportZip(
  sessionId: string,
  part: OutputFile[],
): Promise<void> {
  const paths = await currentPaths(sessionId, part);
  const {name, prefix} = getSession(sessionId);
  const cards = cardRange(part)
    .map(number => padNumber(number))
    .join('-');
  const target = `${sessionFolder('exports', sessionId)}/${prefix}_${cards}.zip`;
  const scratch = temporaryPath('');
  const manifest = `${scratch}/manifest.csv`;
  const letSleep = stayAwake();
  try {
    await files.remove(target);
    await makeRoomFor(paths);
    await files.makeFolder(scratch);
    await files.writeUtf8(manifest, manifestCsv(name, part));
    await writeWhole(target, async draft => {
      await archive.zip([...paths, manifest], draft);
      // Zipping takes a while, and the session may have changed or gone.
      await currentPaths(sessionId, part);
    });
  } finally {
    letSleep();
    await discard(scratch);
  }
  await sharing.share([target], 'application/zip');
  await noteExport(sessionId);
}
