import type {GreyImage} from '../../types/geometry';
import type {Box} from '../likeness/patch';

/** How far outside the card each ring runs, as a share of its shorter side. */
const RING_GAPS = [0, 0.12, 0.3];
/** The least step in brightness, as a share of it, that the side of a finger leaves. */
const MIN_STEP = 0.07;
const DARK_FLOOR = 20;
/** In pixels. The mat's own pattern may have shifted this far. */
const SLACK = 2;

/** The pixels around a box, in order. A side beyond the frame runs along the frame's edge. */
function ringAround(
  box: Box,
  gap: number,
  {width, height}: GreyImage,
): number[] {
  const left = Math.max(0, Math.round(box.x - box.width / 2 - gap) - 1);
  const top = Math.max(0, Math.round(box.y - box.height / 2 - gap) - 1);
  const right = Math.min(width - 1, Math.round(box.x + box.width / 2 + gap));
  const bottom = Math.min(height - 1, Math.round(box.y + box.height / 2 + gap));
  const ring: number[] = [];
  let at = top * width + left;
  for (const [step, length] of [
    [1, right - left],
    [width, bottom - top],
    [-1, right - left],
    [-width, bottom - top],
  ]) {
    for (let i = 0; i < length; i++, at += step) {
      ring.push(at);
    }
  }
  return ring;
}

/** A second difference, so that soft shadows and uneven light leave nothing. */
function stepAt({grey}: GreyImage, ring: number[], place: number): number {
  const count = ring.length;
  const here = grey[ring[(place + count) % count]];
  const beside =
    (grey[ring[(place + count - 3) % count]] +
      grey[ring[(place + 3) % count]]) /
    2;
  return Math.abs(here - beside) / (Math.max(here, beside) + DARK_FLOOR);
}

function isCrossed(
  ring: number[],
  frame: GreyImage,
  clear: GreyImage,
): boolean {
  for (let place = 0; place < ring.length; place++) {
    const step = stepAt(frame, ring, place);
    if (step > MIN_STEP) {
      let usual = 0;
      for (let near = place - SLACK; near <= place + SLACK; near++) {
        usual = Math.max(usual, stepAt(clear, ring, near));
      }
      if (step > MIN_STEP + usual) {
        return true;
      }
    }
  }
  return false;
}

export function reachesIn(
  frame: GreyImage,
  clear: GreyImage,
  place: Box,
): boolean {
  const side = Math.min(place.width, place.height);
  return RING_GAPS.every(gap =>
    isCrossed(ringAround(place, gap * side, frame), frame, clear),
  );
}
