import {capturesIn} from '../../rules/places';
import {renewBackup} from '../../store/recordsStore';
import {getSession, updateSession} from '../../store/sessionRecords';
import type {Slot} from '../../types/records';
import {imagePath, TRASH} from '../storage/paths';
import {exists, moveInto} from '../storage/safeFiles';

export function trashPath(captureId: string): string {
  return `${TRASH}/${captureId}.jpg`;
}

function idsOnlyIn(slots: Slot[], others: Slot[]): string[] {
  const kept = new Set(capturesIn(others).map(capture => capture.id));
  return capturesIn(slots)
    .map(capture => capture.id)
    .filter(id => !kept.has(id));
}

/**
 * Saves a new slot list and keeps the raw files in step: a returning photo
 * leaves the trash before the save, and a removed one enters it afterwards.
 * Call it inside `exclusively`.
 */
export async function changeSlots(
  sessionId: string,
  slots: Slot[],
): Promise<void> {
  const before = getSession(sessionId).slots;
  for (const id of idsOnlyIn(slots, before)) {
    if (await exists(trashPath(id))) {
      await moveInto(trashPath(id), imagePath('photos', sessionId, id));
    }
  }
  await updateSession(sessionId, session => {
    // An inspection may have ended since the list was worked out.
    const latest = new Map(capturesIn(session.slots).map(c => [c.id, c]));
    return {
      slots: slots.map(slot => {
        const capture = slot.capture && latest.get(slot.capture.id);
        return capture && capture !== slot.capture ? {...slot, capture} : slot;
      }),
    };
  });

  const removed = idsOnlyIn(before, slots);
  if (removed.length > 0) {
    // The change holds already, and the next start sweeps up what stays.
    await moveToTrash(sessionId, removed).catch(() => {});
  }
}

async function moveToTrash(sessionId: string, ids: string[]): Promise<void> {
  await renewBackup();
  for (const id of ids) {
    await moveInto(imagePath('photos', sessionId, id), trashPath(id));
  }
}
