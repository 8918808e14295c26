import {findSession} from '../../store/sessionRecords';
import {discardStaleImages} from '../images/drawnImages';
import {workAhead} from '../images/workAhead';
import {exclusively} from '../storage/exclusive';
import {withdrawUndo} from './undo';

/** Starts the idle work on the session in view. Call the result on leaving it. */
export function openSession(sessionId: string): () => void {
  const stopWorking = workAhead(sessionId);
  return () => {
    stopWorking();
    exclusively(async () => {
      await withdrawUndo();
      const session = findSession(sessionId);
      if (session && session.status !== 'processing') {
        await discardStaleImages(session);
      }
    }).catch(() => {});
  };
}
