import type {Frame} from '../../services/capture/testShot';
import {drawWholePhoto} from '../../services/images/onScreen';
import {findCapture} from '../../rules/places';
import type {Session} from '../../types/records';
import {useDrawing} from './useDrawing';

/** A stored photo, uncropped, with what was found in it. */
export function useWholePhoto(
  {id: sessionId, slots}: Session,
  captureId = '',
): {frame?: Frame; hasFailed?: boolean} {
  const {path, hasFailed} = useDrawing(captureId, async signal =>
    captureId ? drawWholePhoto({sessionId, captureId}, signal) : undefined,
  );
  const findings = findCapture(slots, captureId)?.findings;
  return {frame: path && findings ? {...findings, path} : undefined, hasFailed};
}
