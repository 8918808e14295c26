import type {Session} from '../types/records';
import {isClipped} from './crops';
import {findSlips, type Slip} from './slips';

/** Why a slot needs a look. */
export type Doubt = 'empty' | 'broken' | 'slip' | 'clipped' | 'fallback';

export interface SuspectedSlip extends Slip {
  slotId: string;
}

export function suspectedSlips(session: Session): SuspectedSlip[] {
  const {mode, slots, dismissedSlips} = session;
  if (mode === 'front') {
    return [];
  }
  return findSlips(slots.map(({capture}) => capture?.findings?.lookId ?? null))
    .map(slip => ({...slip, slotId: slots[slip.index].id}))
    .filter(slip => !dismissedSlips.includes(slip.slotId));
}

/** For each slot, its gravest doubt. */
export function findDoubts(session: Session): (Doubt | null)[] {
  const slips = new Set(suspectedSlips(session).map(slip => slip.index));
  return session.slots.map(({capture}, index) => {
    if (!capture) {
      return 'empty';
    }
    if (capture.broken) {
      return 'broken';
    }
    if (slips.has(index)) {
      return 'slip';
    }
    if (session.cropMethod === 'manual') {
      return isClipped(session, capture) ? 'clipped' : null;
    }
    const outline = capture.corners ?? capture.findings?.outline;
    return outline === null ? 'fallback' : null;
  });
}
