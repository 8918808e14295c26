import {delay} from 'es-toolkit/promise';
import {files} from '../../native/files';
import {DRAW_AHEAD_FREE_BYTES} from '../../rules/limits';
import {capturesIn} from '../../rules/places';
import {planImage, type ImagePlan} from '../../rules/recipes';
import {useRecords} from '../../store/recordsStore';
import {findSession} from '../../store/sessionRecords';
import type {Session} from '../../types/records';
import {finalImage} from './drawings';
import {listFinals} from './drawnImages';
import {awaitsInspection, inspect} from './inspection';
import {schedule} from './workQueue';

/** Left to the session's first screen, which needs the disk for its pictures. */
const FIRST_SCREEN_MS = 500;
const PLANS_AT_A_TIME = 200;

// Whatever fails here is tried again by Process, which can say why.
const leaveToProcess = () => {};

/** Plans are remembered, but making a long session's all at once would stall the trigger. */
async function planGradually(session: Session): Promise<void> {
  for (let count = 1; count <= session.slots.length; count++) {
    planImage(session, count - 1);
    if (count % PLANS_AT_A_TIME === 0) {
      await delay(0);
    }
  }
}

function firstUndrawn(session: Session, drawn: Set<string>): ImagePlan | null {
  for (let index = 0; index < session.slots.length; index++) {
    const plan = planImage(session, index);
    if (plan && !drawn.has(plan.key)) {
      return plan;
    }
  }
  return null;
}

/**
 * Uses idle time to inspect a session's photos and to draw its final images,
 * one at a time, until what this returns is called.
 */
export function workAhead(sessionId: string): () => void {
  const stopper = new AbortController();
  const {signal} = stopper;
  const inspecting = new Set<string>();
  let drawn: Set<string> | null = null;
  let isDrawing = false;

  function inspectNewPhotos(session: Session): void {
    for (const {id} of capturesIn(session.slots).filter(awaitsInspection)) {
      if (!inspecting.has(id)) {
        inspecting.add(id);
        schedule('inspection', signal, () =>
          inspect({sessionId, captureId: id}),
        )
          .catch(leaveToProcess)
          .finally(() => inspecting.delete(id));
      }
    }
  }

  async function drawNext(): Promise<boolean> {
    const session = findSession(sessionId);
    if (session?.status !== 'capturing' && session?.status !== 'ready') {
      // Process moves and drops images, so they are listed afresh after it.
      drawn = null;
      return false;
    }
    if (!drawn) {
      await planGradually(session);
      drawn = new Set((await listFinals(session)).keys());
    }
    const plan = firstUndrawn(findSession(sessionId) ?? session, drawn);
    if (!plan || (await files.freeBytes()) < DRAW_AHEAD_FREE_BYTES) {
      return false;
    }
    drawn.add(plan.key);
    await finalImage(plan).catch(leaveToProcess);
    return true;
  }

  async function drawAll(): Promise<void> {
    isDrawing = true;
    while (isDrawing) {
      isDrawing = !!(await schedule('ahead', signal, drawNext).catch(
        leaveToProcess,
      ));
    }
  }

  function catchUp(): void {
    const session = findSession(sessionId);
    if (session) {
      inspectNewPhotos(session);
    }
    if (!isDrawing) {
      drawAll();
    }
  }

  const unsubscribe = useRecords.subscribe(catchUp);
  const opening = setTimeout(catchUp, FIRST_SCREEN_MS);
  return () => {
    clearTimeout(opening);
    unsubscribe();
    stopper.abort();
  };
}
