'worklet';

import {ALL_SLICES, CORNER_SLICE} from './band';
import type {Trace} from './traces';

/** The slice, counted from the band's nearer end, that lies a distance past the crossing edge. */
function slicePast(trace: Trace, crossed: Trace, pastMm: number): number {
  return Math.max(
    0,
    Math.round(CORNER_SLICE - (crossed.outMm + pastMm) / trace.sliceMm),
  );
}

/** How plainly two edges show at some distances past the corner that they make; negative is short of it. */
export function showsPast(
  arriving: Trace,
  leaving: Trace,
  distancesMm: number[],
): number {
  let total = 0;
  for (let index = 0; index < distancesMm.length; index++) {
    const mm = distancesMm[index];
    total += arriving.shows[ALL_SLICES - 1 - slicePast(arriving, leaving, mm)];
    total += leaving.shows[slicePast(leaving, arriving, mm)];
  }
  return total / (2 * distancesMm.length);
}
