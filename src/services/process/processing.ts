import {create} from 'zustand';
import {UnreadableImage} from '../../imaging/UnreadableImage';
import {findCapture, indexOfCapture} from '../../rules/places';
import {planImage} from '../../rules/recipes';
import {getSession, updateSession} from '../../store/sessionRecords';
import type {SessionStatus} from '../../types/records';
import {recheckBrokenPhotos} from '../images/brokenPhotos';
import {finalImage, type PhotoRef} from '../images/drawings';
import {listFinals} from '../images/drawnImages';
import {inspect} from '../images/inspection';
import {schedule} from '../images/workQueue';
import {publishOutputs} from './publishing';
import {stayAwake} from '../stayAwake';
import {explainFailure} from '../storage/space';

export interface ProcessCount {
  done: number;
  total: number;
  /** Null until the first image of this run is drawn. */
  secondsLeft: number | null;
}

interface ProcessState {
  progress?: ProcessCount;
  failure?: string;
}

/** By session id. */
export const useProcessing = create<Record<string, ProcessState | undefined>>(
  () => ({}),
);

const runs = new Map<
  string,
  {stopper: AbortController; ended: Promise<void>}
>();

function report(sessionId: string, state: ProcessState): void {
  useProcessing.setState({[sessionId]: state});
}

async function drawPhoto(photo: PhotoRef): Promise<void> {
  const currentPlan = () => {
    const session = getSession(photo.sessionId);
    return planImage(session, indexOfCapture(session.slots, photo.captureId));
  };
  try {
    if (!currentPlan()) {
      await inspect(photo);
    }
    const plan = currentPlan();
    if (plan) {
      await finalImage(plan);
    }
  } catch (error) {
    const {slots, style} = getSession(photo.sessionId);
    const capture = findCapture(slots, photo.captureId);
    if (
      error instanceof UnreadableImage &&
      error.path === style.watermarkImagePath
    ) {
      throw new Error(
        'The watermark image can’t be read. Choose it again in Edit Style.',
      );
    }
    // A broken photo is flagged by now, and the others go on without it.
    if (capture && !capture.broken) {
      throw error;
    }
  }
}

async function drawMissing(
  sessionId: string,
  signal: AbortSignal,
): Promise<void> {
  const session = getSession(sessionId);
  const drawn = await listFinals(session);
  const photos = session.slots.flatMap(({capture}, index) =>
    capture && !capture.broken
      ? [
          {
            sessionId,
            captureId: capture.id,
            key: planImage(session, index)?.key,
          },
        ]
      : [],
  );
  const missing = photos.filter(({key}) => !key || !drawn.has(key));
  const total = photos.length;
  const startedAt = Date.now();
  let left = missing.length;
  const reportProgress = () => {
    const made = missing.length - left;
    const secondsLeft = made
      ? (((Date.now() - startedAt) / made) * left) / 1000
      : null;
    if (!signal.aborted) {
      report(sessionId, {progress: {done: total - left, total, secondsLeft}});
    }
  };
  reportProgress();
  await Promise.all(
    missing.map(async photo => {
      await schedule('process', signal, () => drawPhoto(photo));
      left--;
      reportProgress();
    }),
  );
}

function leaveProcessing(
  sessionId: string,
  status: SessionStatus,
): Promise<void> {
  return updateSession(sessionId, session =>
    session.status === 'processing' ? {status} : {},
  );
}

async function run(sessionId: string, stopper: AbortController): Promise<void> {
  const letSleep = stayAwake();
  const total = getSession(sessionId).slots.length;
  report(sessionId, {progress: {done: 0, total, secondsLeft: null}});
  try {
    await updateSession(sessionId, () => ({status: 'processing'}));
    await recheckBrokenPhotos(sessionId);
    // An edit made meanwhile leaves something undrawn, and takes another round.
    do {
      await drawMissing(sessionId, stopper.signal);
    } while (!stopper.signal.aborted && !(await publishOutputs(sessionId)));
    if (stopper.signal.aborted) {
      await leaveProcessing(sessionId, 'ready');
    }
    report(sessionId, {});
  } catch (error) {
    stopper.abort();
    const failure = await explainFailure(error);
    // Should even this fail, the next start returns the session to `ready`.
    await leaveProcessing(sessionId, 'failed').catch(() => {});
    report(sessionId, {failure});
  } finally {
    letSleep();
    runs.delete(sessionId);
  }
}

/** Makes the named files. Never rejects: `useProcessing` holds any failure. */
export function processSession(sessionId: string): Promise<void> {
  let current = runs.get(sessionId);
  if (!current) {
    const stopper = new AbortController();
    current = {stopper, ended: run(sessionId, stopper)};
    runs.set(sessionId, current);
  }
  return current.ended;
}

/** What is drawn so far is kept for the next Process. */
export async function cancelProcessing(sessionId: string): Promise<void> {
  const current = runs.get(sessionId);
  current?.stopper.abort();
  await current?.ended;
}
