import {memo} from 'react';
import {ClippedNotice} from '../../components/repair/ClippedNotice';
import {SlipNotice} from '../../components/repair/SlipNotice';
import {firstOfClippedRun} from '../../rules/crops';
import {suspectedSlips} from '../../rules/doubts';
import type {Session} from '../../types/records';

/** The latest slip, and a crop that no longer fits. Neither stops the shooting. */
export const MistakeNotice = memo(({session}: {session: Session}) => {
  const slip = suspectedSlips(session).at(-1);
  const clipped = firstOfClippedRun(session);
  return (
    <>
      {slip && <SlipNotice session={session} slip={slip} />}
      {clipped && <ClippedNotice session={session} captureId={clipped.id} />}
    </>
  );
});
