import {capturesIn} from '../../rules/places';
import {useRecords} from '../../store/recordsStore';
import {findSession, updateCaptures} from '../../store/sessionRecords';
import type {Session} from '../../types/records';
import {exclusively} from './exclusive';
import {
  SESSION_FOLDERS,
  sessionFolder,
  stemOf,
  TRASH,
  WATERMARKS,
} from './paths';
import {discard, discardAllBut, namesIn} from './safeFiles';

async function sweepSession({id, slots, output}: Session): Promise<void> {
  await discardAllBut(sessionFolder('outputs', id), run => run === output?.id);

  const folder = sessionFolder('photos', id);
  const names = await namesIn(folder);
  const onDisk = new Set(names.map(stemOf));
  const captures = capturesIn(slots);
  const recorded = new Set(captures.map(capture => capture.id));
  const unrecorded = names.filter(name => !recorded.has(stemOf(name)));
  await discard(...unrecorded.map(name => `${folder}/${name}`));

  const missing = captures
    .filter(capture => !capture.broken && !onDisk.has(capture.id))
    .map(capture => capture.id);
  await updateCaptures(id, missing, () => ({broken: true}));
}

async function sweepUnowned(): Promise<void> {
  const {sessions, presets} = useRecords.getState();
  const watermarks = new Set(
    [...sessions, ...presets].map(({style}) => style.watermarkImagePath),
  );
  await discardAllBut(WATERMARKS, name =>
    watermarks.has(`${WATERMARKS}/${name}`),
  );
  await discard(TRASH);

  const sessionIds = new Set(sessions.map(session => session.id));
  for (const folder of SESSION_FOLDERS) {
    await discardAllBut(folder, name => sessionIds.has(name));
  }
}

/**
 * Removes what an interrupted action left behind, and flags missing photos.
 * Photos that damaged records do not know must have been set aside first.
 */
export async function sweep(): Promise<void> {
  await exclusively(sweepUnowned);
  // One session a turn, so that a shot never waits for the whole library.
  for (const {id} of useRecords.getState().sessions) {
    await exclusively(async () => {
      const session = findSession(id);
      return session && sweepSession(session);
    });
  }
}
