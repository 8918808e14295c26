import type {GreyImage} from '../../types/geometry';
import type {Box} from '../likeness/patch';
import {boundsOf, shortSide} from './boxes';
import type {Shift} from './bump';
import {DARK_FLOOR} from './detail';

/** Indices of the pixels around a box, in order. */
export type Ring = number[];

const STEP_PIXELS = 4;

/** `gap` is a share of the box's shorter side. A side beyond the frame runs along its edge. */
export function ringAround(box: Box, gap: number, frame: GreyImage): Ring {
  const growth = 2 * gap * shortSide(box);
  const grown = {
    ...box,
    width: box.width + growth,
    height: box.height + growth,
  };
  const {left, top, right, bottom} = boundsOf(grown, frame);
  const ring: Ring = [];
  let at = top * frame.width + left;
  for (const [step, length] of [
    [1, right - left],
    [frame.width, bottom - top],
    [-1, right - left],
    [-frame.width, bottom - top],
  ]) {
    for (let i = 0; i < length; i++, at += step) {
      ring.push(at);
    }
  }
  return ring;
}

/** Log brightness along a ring; NaN where the shift takes it out of the frame. */
export function readRing(
  {grey, width, height}: GreyImage,
  ring: Ring,
  shift: Shift,
): Float32Array {
  const tones = new Float32Array(ring.length);
  const offset = shift.y * width + shift.x;
  for (let i = 0; i < ring.length; i++) {
    const x = (ring[i] % width) + shift.x;
    const at = ring[i] + offset;
    const inFrame = x >= 0 && x < width && at >= 0 && at < width * height;
    tones[i] = inFrame ? Math.log(grey[at] + DARK_FLOOR) : NaN;
  }
  return tones;
}

/** Second differences, so that soft shadows and uneven light leave nothing. */
export function stepsAlong(tones: Float32Array): Float32Array {
  const count = tones.length;
  const steps = new Float32Array(count);
  for (let i = 0; i < count; i++) {
    const beside =
      tones[(i + count - STEP_PIXELS) % count] +
      tones[(i + STEP_PIXELS) % count];
    steps[i] = tones[i] - beside / 2;
  }
  return steps;
}
