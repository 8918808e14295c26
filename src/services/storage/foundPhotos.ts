import {create} from 'zustand';
import {files} from '../../native/files';
import {blankSession, newCapture} from '../../rules/defaults';
import {isId, keepIdsAfter} from '../../rules/ids';
import {nextFreeNumber} from '../../rules/numbering';
import {capturesIn} from '../../rules/places';
import {slotFor} from '../../rules/slotEdits';
import {commit} from '../../store/recordsStore';
import {findSession, sessionIn} from '../../store/sessionRecords';
import type {Mode, Records, Session} from '../../types/records';
import {exclusively} from './exclusive';
import {FOUND, imagePath, stemOf} from './paths';
import {moveInto, namesIn} from './safeFiles';

// Photos that damaged records do not know wait in FOUND until the seller decides.

/** Photo ids in shooting order, by session id. */
type PhotoIds = Map<string, string[]>;

const RECOVERED_PREFIX = 'recovered';

export const useFoundCount = create<number>(() => 0);

async function photosUnder(folder: string): Promise<PhotoIds> {
  const photos: PhotoIds = new Map();
  for (const sessionId of (await namesIn(folder)).filter(isId)) {
    const names = await namesIn(`${folder}/${sessionId}`);
    photos.set(sessionId, names.map(stemOf).filter(isId));
  }
  return photos;
}

function knownIds(session: Session | undefined): Set<string> {
  return new Set(capturesIn(session?.slots ?? []).map(capture => capture.id));
}

function foundPath(sessionId: string, photoId: string): string {
  return `${FOUND}/${sessionId}/${photoId}.jpg`;
}

export async function setUnknownPhotosAside(records: Records): Promise<void> {
  for (const [sessionId, ids] of await photosUnder('photos')) {
    const known = knownIds(sessionIn(records, sessionId));
    for (const id of ids.filter(photoId => !known.has(photoId))) {
      await moveInto(
        imagePath('photos', sessionId, id),
        foundPath(sessionId, id),
      );
    }
  }
}

/** Returns recovered photos to their sessions, and counts those that wait. */
export async function settleFoundPhotos(): Promise<void> {
  let waiting = 0;
  for (const [sessionId, ids] of await photosUnder(FOUND)) {
    const known = knownIds(findSession(sessionId));
    for (const id of ids) {
      keepIdsAfter(id);
      if (known.has(id)) {
        await moveInto(
          foundPath(sessionId, id),
          imagePath('photos', sessionId, id),
        );
      } else {
        waiting++;
      }
    }
  }
  useFoundCount.setState(waiting, true);
}

function withRecovered(records: Records, found: PhotoIds, mode: Mode): Records {
  let {sessions} = records;
  for (const [sessionId, ids] of found) {
    const existing = sessionIn(records, sessionId);
    const known = knownIds(existing);
    const added = ids
      .filter(id => !known.has(id))
      .map(id => slotFor(newCapture(id, 'manual')));
    if (added.length === 0) {
      continue;
    }
    // A lost session's crop is lost with it, so smart edge takes its place.
    const session: Session = existing ?? {
      ...blankSession(sessionId),
      name: 'Recovered photos',
      prefix: RECOVERED_PREFIX,
      startNumber: nextFreeNumber({...records, sessions}, RECOVERED_PREFIX),
      cropMethod: 'smartEdge',
      mode,
    };
    const status = existing?.status === 'capturing' ? 'capturing' : 'ready';
    // They go at the end, so that pairs shot since keep their places.
    sessions = [
      ...sessions.filter(other => other !== existing),
      {...session, status, slots: [...session.slots, ...added]},
    ];
  }
  const newestFirst = [...sessions].sort((a, b) => (a.id < b.id ? 1 : -1));
  return {...records, sessions: newestFirst};
}

/** `mode` is for sessions of which no record is left. */
export function recoverFoundPhotos(mode: Mode): Promise<void> {
  return exclusively(async () => {
    const found = await photosUnder(FOUND);
    // The record comes first here: a start after a kill finishes the moves.
    await commit(records => withRecovered(records, found, mode));
    await settleFoundPhotos();
  });
}

export async function foundPhotosLackSession(): Promise<boolean> {
  const found = [...(await photosUnder(FOUND))];
  return found.some(([id, photos]) => photos.length > 0 && !findSession(id));
}

export function deleteFoundPhotos(): Promise<void> {
  return exclusively(async () => {
    await settleFoundPhotos();
    await files.remove(FOUND);
    useFoundCount.setState(0, true);
  });
}
