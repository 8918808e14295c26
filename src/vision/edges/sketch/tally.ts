'worklet';

import type {Point} from '../../../types/geometry';
import type {Line} from '../geometry/lines';
import {HEADINGS_A_RADIAN} from './edgeMap';
import type {EdgeMap} from './edgeMap';

/** The slope that counts half. Nothing counts more than 1, so length outweighs contrast. */
const HALF_SLOPE = 45;
/** In headings: about 20°. */
const MOST_SWERVE = 14;

/** A running total of the edge found along a line, so that any stretch of it is one subtraction. */
export interface Tally {
  /** Whether `totals` goes by x or by y. */
  level: boolean;
  totals: Float64Array;
}

export function tallyAlong(
  line: Line,
  {slope, heading, width, height}: EdgeMap,
): Tally {
  const level = Math.abs(line.dx) > Math.abs(line.dy);
  const length = level ? width : height;
  const breadth = level ? height : width;
  const forward = level ? 1 : width;
  const sideways = level ? width : 1;
  const drift = level ? line.dy / line.dx : line.dx / line.dy;
  const facing = Math.round(Math.atan2(line.dx, -line.dy) * HEADINGS_A_RADIAN);
  const totals = new Float64Array(length);
  let aside = (level ? line.y - line.x * drift : line.x - line.y * drift) + 0.5;
  let total = 0;
  for (let place = 0; place < length; place++, aside += drift) {
    if (aside >= 1 && aside < breadth - 1) {
      let at = place * forward + (aside | 0) * sideways;
      if (slope[at] === 0) {
        at +=
          slope[at + sideways] > slope[at - sideways] ? sideways : -sideways;
      }
      // Seven bits wrap at half a turn: either side of the line may be the brighter.
      const swerve = ((heading[at] - facing) << 25) >> 25;
      if (swerve <= MOST_SWERVE && swerve >= -MOST_SWERVE) {
        total += slope[at] / (slope[at] + HALF_SLOPE);
      }
    }
    totals[place] = total;
  }
  return {level, totals};
}

export function placeOn({level, totals}: Tally, point: Point): number {
  return Math.max(
    0,
    Math.min(totals.length - 1, Math.round(level ? point.x : point.y)),
  );
}

/** How much edge carries on just past the two ends of a stretch, from 0 to 1. */
export function edgeBeyond({totals}: Tally, from: number, to: number): number {
  const low = Math.min(from, to);
  const high = Math.max(from, to);
  const span = Math.ceil((high - low) / 6);
  const before = totals[low] - totals[Math.max(0, low - span)];
  const after = totals[Math.min(totals.length - 1, high + span)] - totals[high];
  return (before + after) / (2 * span);
}

/** How much of a stretch of the line has edge under it, from 0 to 1. */
export function edgeBetween(tally: Tally, from: Point, to: Point): number {
  const start = placeOn(tally, from);
  const end = placeOn(tally, to);
  return start === end
    ? 0
    : (tally.totals[end] - tally.totals[start]) / (end - start);
}
