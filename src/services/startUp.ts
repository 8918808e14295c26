import {create} from 'zustand';
import {warmUp} from '../imaging/images';
import {files} from '../native/files';
import {instance} from '../native/instance';
import {FRESH_RECORDS} from '../rules/defaults';
import {keepIdsAfter} from '../rules/ids';
import {newestCapture} from '../rules/places';
import {createFileRepository} from '../store/fileRepository';
import {openRecords, renewBackup} from '../store/recordsStore';
import {NewerFormat, type Loaded} from '../store/Repository';
import type {Records} from '../types/records';
import {settleFoundPhotos, setUnknownPhotosAside} from './storage/foundPhotos';
import {TEMPORARY} from './storage/paths';
import {discard} from './storage/safeFiles';
import {explainFailure} from './storage/space';
import {sweep} from './storage/sweep';

type StartUp =
  | {phase: 'opening' | 'openElsewhere' | 'newerFormat'}
  | {phase: 'failed'; reason: string}
  | {phase: 'open'; damage: 'none' | 'backupOpened' | 'unreadable'};

export const useStartUp = create<StartUp>(() => ({phase: 'opening'}));

let claimed: Promise<void> | undefined;
let starting: Promise<void> | undefined;

function withoutUnfinishedWork({records, isLatest}: Loaded): Records {
  if (!records) {
    return FRESH_RECORDS;
  }
  const sessions = records.sessions.map(session => {
    const {status} = session;
    const isUnsure =
      status === 'processing' || (status === 'processed' && !isLatest);
    return isUnsure ? {...session, status: 'ready' as const} : session;
  });
  return {...records, sessions};
}

async function open(): Promise<StartUp> {
  claimed ??= instance.claim(() =>
    useStartUp.setState({phase: 'openElsewhere'}, true),
  );
  await claimed;
  await files.prepare();
  const repository = createFileRepository();
  const loaded = await repository.load();
  const records = withoutUnfinishedWork(loaded);
  for (const session of records.sessions) {
    keepIdsAfter(newestCapture(session.slots)?.id ?? session.id);
  }
  if (!loaded.isLatest) {
    await setUnknownPhotosAside(records);
    await repository.setDamagedAside();
  }
  await discard(TEMPORARY);
  await files.makeFolder(TEMPORARY);
  openRecords(repository, records);
  await settleFoundPhotos();
  if (!loaded.isDamaged) {
    return {phase: 'open', damage: 'none'};
  }
  // A full disk must not lock the seller out: deleting a session is the cure.
  await renewBackup().catch(() => {});
  return {
    phase: 'open',
    damage: loaded.records ? 'backupOpened' : 'unreadable',
  };
}

async function openAndTidy(): Promise<void> {
  try {
    useStartUp.setState(await open(), true);
  } catch (error) {
    const failure: StartUp =
      error instanceof NewerFormat
        ? {phase: 'newerFormat'}
        : {phase: 'failed', reason: await explainFailure(error)};
    starting = undefined;
    useStartUp.setState(failure, true);
    return;
  }
  warmUp();
  await sweep().catch(() => {});
}

/** Opens the records, once. After a failure it can be called again. */
export function startUp(): Promise<void> {
  starting ??= openAndTidy();
  return starting;
}
