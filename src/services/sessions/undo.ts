import {create} from 'zustand';
import {withoutEmptyEnd, type SlotEdit} from '../../rules/slotEdits';
import {getSession} from '../../store/sessionRecords';
import {exclusively} from '../storage/exclusive';
import {TRASH} from '../storage/paths';
import {discard} from '../storage/safeFiles';
import {changeSlots} from './slotChanges';

interface UndoOffer {
  sessionId: string;
  /** What was done, such as "Deleted card 3". */
  label: string;
  revert: SlotEdit['revert'];
}

/** The latest edit, until the next one or until the seller leaves its session. */
export const useUndo = create<{offer: UndoOffer | null}>(() => ({offer: null}));

/** Call it inside `exclusively`. */
export async function withdrawUndo(): Promise<void> {
  if (useUndo.getState().offer) {
    useUndo.setState({offer: null});
    await discard(TRASH);
  }
}

/** Call it inside `exclusively`. Without a label, no undo is offered. */
export async function applyEdit(
  sessionId: string,
  {slots, revert}: SlotEdit,
  label: string | null,
): Promise<void> {
  await withdrawUndo();
  await changeSlots(sessionId, withoutEmptyEnd(slots));
  useUndo.setState({offer: label ? {sessionId, label, revert} : null});
}

export function undo(): Promise<void> {
  return exclusively(async () => {
    const {offer} = useUndo.getState();
    if (offer) {
      const slots = offer.revert(getSession(offer.sessionId).slots);
      await changeSlots(offer.sessionId, withoutEmptyEnd(slots));
      await withdrawUndo();
    }
  });
}
