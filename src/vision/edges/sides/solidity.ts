'worklet';

import {degree} from '../geometry/numbers';
import type {Band} from './band';
import {flank, flankGap} from './flanks';
import type {Trace} from './traces';

/** A camera's sharpening leaves a faint copy of a bold edge within this many rows of it. */
const RINGING_ROWS = 4.5;

/** The share of a wide change in colour that happens right at the trace. A shadow's is low. */
function sharpness(band: Band, trace: Trace): number {
  const reachMm = 4 * band.rowMm;
  return (
    trace.strength /
    (1 +
      flankGap(band, flank(band, trace, -reachMm), flank(band, trace, reachMm)))
  );
}

/** How plainly it still shows at the band's far ends, as wood grain or a table's edge does. */
function endlessness({shows}: Trace): number {
  const last = shows.length - 1;
  return (shows[0] + shows[1] + shows[last - 1] + shows[last]) / 4;
}

function ringsFrom(trace: Trace, bold: Trace): boolean {
  return (
    Math.abs(bold.course.row - trace.course.row) < RINGING_ROWS &&
    bold.unbroken > 0.6 &&
    bold.strength > 2.5 * trace.strength
  );
}

/** How much a trace looks like the edge of an object, from 0 to 1. */
export function solidity(band: Band, trace: Trace, traces: Trace[]): number {
  if (traces.some(other => ringsFrom(trace, other))) {
    return 0;
  }
  return (
    degree(trace.unbroken, 0.4, 0.9) *
    degree(sharpness(band, trace), 0.25, 0.55) *
    (1 - 0.8 * endlessness(trace))
  );
}

/** From 1 for traces that keep their distance to 0 for ones that part. */
export function parallelism(a: Trace, b: Trace): number {
  return degree(Math.abs(a.driftMm - b.driftMm), 2, 0.5);
}
