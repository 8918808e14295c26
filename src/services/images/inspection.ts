import {Mutex} from 'async-mutex';
import {round} from 'es-toolkit/math';
import {edgeDetector} from '../../imaging/edgeDetector';
import {measureImage} from '../../imaging/images';
import {mapQuad} from '../../rules/layout/quads';
import {findCapture} from '../../rules/places';
import {getSession, updateCaptures} from '../../store/sessionRecords';
import type {Quad} from '../../types/geometry';
import type {Capture} from '../../types/records';
import {withRawPhoto, withSmallCopy, type PhotoRef} from './drawings';
import {findLookId} from './looks';
import {shared} from './workQueue';

/** Two backs compared at once would each miss the other. */
const comparing = new Mutex();

/** Finer than a pixel, and a quarter of the digits to store. */
function rounded(outline: Quad): Quad {
  return mapQuad(outline, ({x, y}) => ({x: round(x, 4), y: round(y, 4)}));
}

export function awaitsInspection(capture: Capture | null): boolean {
  return !!capture && !capture.findings && !capture.broken;
}

/** Finds a photo's outline and look, once, and records them. */
export function inspect(photo: PhotoRef): Promise<void> {
  const {sessionId, captureId} = photo;
  return shared(`inspection of ${captureId}`, async () => {
    const {slots, shape, mode} = getSession(sessionId);
    if (!awaitsInspection(findCapture(slots, captureId))) {
      return;
    }
    const found = await withSmallCopy(photo, small =>
      edgeDetector.detect(small, shape),
    );
    const outline = found && rounded(found);
    const {width, height} = await withRawPhoto(photo, measureImage);
    const record = (lookId: string) =>
      updateCaptures(sessionId, [captureId], () => ({
        findings: {width, height, outline, lookId},
      }));
    if (mode === 'front') {
      return record(captureId);
    }
    await comparing.runExclusive(async () =>
      record(await findLookId(getSession(sessionId), captureId, outline)),
    );
  });
}
