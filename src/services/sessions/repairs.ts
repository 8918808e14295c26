import {
  describePlace,
  indexOfSlot,
  placeAt,
  type Place,
} from '../../rules/places';
import * as edits from '../../rules/slotEdits';
import {getSession, updateSession} from '../../store/sessionRecords';
import type {Session} from '../../types/records';
import {exclusively} from '../storage/exclusive';
import {applyEdit} from './undo';

// Repairs name a slot by its id, so a second tap finds nothing left to remove.

function repair(
  sessionId: string,
  slotId: string,
  edit: (session: Session, index: number) => edits.SlotEdit,
  describe: (place: Place) => string,
): Promise<void> {
  return exclusively(async () => {
    const session = getSession(sessionId);
    const index = indexOfSlot(session.slots, slotId);
    if (index >= 0) {
      const label = describe(placeAt(session, index));
      await applyEdit(sessionId, edit(session, index), label);
    }
  });
}

/** Removes one slot. The rest move up by one. */
export function removeSlot(sessionId: string, slotId: string): Promise<void> {
  return repair(
    sessionId,
    slotId,
    ({slots}, index) => edits.removeSlot(slots, index),
    place => `Removed ${describePlace(place)}`,
  );
}

/** Removes every side of the slot's card. The other pairs stay as they are. */
export function removeCard(sessionId: string, slotId: string): Promise<void> {
  return repair(
    sessionId,
    slotId,
    ({slots, mode}, index) => edits.removeCard(slots, index, mode),
    place => `Removed card ${place.cardNumber}`,
  );
}

/** Gives the id of the new, empty slot. */
export async function insertSlotBefore(
  sessionId: string,
  slotId: string,
): Promise<string | undefined> {
  await repair(
    sessionId,
    slotId,
    ({slots}, index) => edits.insertEmptySlot(slots, index),
    place => `Inserted a slot for ${describePlace(place)}`,
  );
  const {slots} = getSession(sessionId);
  return slots[indexOfSlot(slots, slotId) - 1]?.id;
}

export function swapSides(sessionId: string, slotId: string): Promise<void> {
  return repair(
    sessionId,
    slotId,
    ({slots}, index) => edits.swapSides(slots, index),
    place => `Swapped the sides of card ${place.cardNumber}`,
  );
}

export function swapAllSides(sessionId: string): Promise<void> {
  return exclusively(() =>
    applyEdit(
      sessionId,
      edits.swapSides(getSession(sessionId).slots),
      'Swapped the sides of every card',
    ),
  );
}

export function dismissSlip(sessionId: string, slotId: string): Promise<void> {
  return updateSession(sessionId, ({dismissedSlips}) => ({
    dismissedSlips: [...dismissedSlips, slotId],
  }));
}
