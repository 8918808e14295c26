import {memo, useState} from 'react';
import {ClippedNotice} from '../../components/repair/ClippedNotice';
import {SlipNotice} from '../../components/repair/SlipNotice';
import {UndoBar} from '../../components/repair/UndoBar';
import {firstOfClippedRun} from '../../rules/crops';
import {suspectedSlips} from '../../rules/doubts';
import {useUndo} from '../../services/sessions/undo';
import type {Session} from '../../types/records';

/** The latest slip, and a crop that no longer fits. Neither stops the shooting. */
export const MistakeNotice = memo(({session}: {session: Session}) => {
  const slip = suspectedSlips(session).at(-1);
  const clipped = firstOfClippedRun(session);
  // A repair made here can be undone here, until the next shot.
  const offer = useUndo(state => state.offer);
  const [seen, setSeen] = useState({offer, slotCount: -1});
  if (offer !== seen.offer) {
    setSeen({offer, slotCount: session.slots.length});
  }
  return (
    <>
      {slip && <SlipNotice session={session} slip={slip} />}
      {clipped && <ClippedNotice session={session} captureId={clipped.id} />}
      {seen.slotCount === session.slots.length && <UndoBar />}
    </>
  );
});
