import {newCapture} from '../../rules/defaults';
import {newId} from '../../rules/ids';
import {
  describePlace,
  indexOfSlot,
  placeAt,
  type Place,
} from '../../rules/places';
import {replacePhoto, slotFor, withoutEmptyEnd} from '../../rules/slotEdits';
import {getSession, updateSession} from '../../store/sessionRecords';
import type {Capture} from '../../types/records';
import {exclusively} from '../storage/exclusive';
import {imagePath} from '../storage/paths';
import {discard, moveInto} from '../storage/safeFiles';
import {changeSlots, trashPath} from './slotChanges';
import {applyEdit} from './undo';

/** Where a shot goes: to the session's end, or into one of its slots. */
export interface ShotTarget {
  sessionId: string;
  slotId?: string;
}

/** Moves new photos into a session and then has them recorded: all, or none. */
export function adoptPhotos<T>(
  sessionId: string,
  paths: string[],
  trigger: Capture['trigger'],
  record: (captures: Capture[]) => Promise<T>,
): Promise<T> {
  return exclusively(async () => {
    const captures = paths.map(() => newCapture(newId(), trigger));
    const targets = captures.map(({id}) => imagePath('photos', sessionId, id));
    try {
      getSession(sessionId);
      for (const [index, path] of paths.entries()) {
        await moveInto(path, targets[index]);
      }
      return await record(captures);
    } catch (error) {
      await discard(...paths, ...targets);
      throw error;
    }
  });
}

async function append(sessionId: string, capture: Capture): Promise<Place> {
  await updateSession(sessionId, ({slots}) => ({
    slots: [...slots, slotFor(capture)],
  }));
  const session = getSession(sessionId);
  return placeAt(session, session.slots.length - 1);
}

async function fill(
  sessionId: string,
  slotId: string,
  capture: Capture,
): Promise<Place> {
  const session = getSession(sessionId);
  const index = indexOfSlot(session.slots, slotId);
  if (index < 0) {
    throw new Error('This slot was removed.');
  }
  const place = placeAt(session, index);
  // Undoing a first shot would bring nothing back, and only drop a photo.
  const label =
    session.slots[index].capture && `Retook ${describePlace(place)}`;
  await applyEdit(
    sessionId,
    replacePhoto(session.slots, index, capture),
    label,
  );
  return place;
}

/** Resolves once the photo at `path` is stored, recorded and so counted. */
export function storeShot(
  {sessionId, slotId}: ShotTarget,
  path: string,
  trigger: Capture['trigger'],
): Promise<Place> {
  return adoptPhotos(sessionId, [path], trigger, ([capture]) =>
    slotId ? fill(sessionId, slotId, capture) : append(sessionId, capture),
  );
}

/** Deletes the last photo, so that the next one takes its seq. */
export function deleteLastPhoto(sessionId: string): Promise<void> {
  return exclusively(async () => {
    const slots = withoutEmptyEnd(getSession(sessionId).slots);
    const capture = slots.at(-1)?.capture;
    if (capture) {
      await changeSlots(sessionId, slots.slice(0, -1));
      await discard(trashPath(capture.id));
    }
  });
}
