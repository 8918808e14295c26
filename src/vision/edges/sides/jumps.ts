'worklet';

import {ALL_SLICES, END_SLICES, SIDE_SLICES} from './band';
import type {Band} from './band';

const SMALLEST_JUMP = 5;
/** The jump that gets half a vote. */
const HALF_VOTE_JUMP = 20;
/** In rows, from a side's middle to its end. */
const MOST_RISE = 8;
/** Votes cancel within a stretch but not between them, since the ground may change along a side. */
const STRETCH_SLICES = 6;
const FULL_VOTE = 20;
const LEAST_SUPPORT = 0.1;

/** A place in one slice where the colour changes faster than on either side. */
export interface Jump {
  row: number;
  size: number;
  /** The direction of the change, as a unit vector. */
  luma: number;
  rose: number;
  azure: number;
  claimed: boolean;
}

/** A straight way through a band. */
export interface Course {
  /** The row at the side's middle. */
  row: number;
  rowsASlice: number;
}

export function rowAt(course: Course, slice: number): number {
  return course.row + course.rowsASlice * (slice - (ALL_SLICES - 1) / 2);
}

/** Indexed as the band's samples are. */
export function findJumps({channels, rows}: Band): (Jump | null)[] {
  const {luma, rose, azure} = channels;
  const count = luma.length;
  const squares = new Int32Array(count);
  for (let at = 1; at < count - 1; at++) {
    const l = luma[at + 1] - luma[at - 1];
    const r = rose[at + 1] - rose[at - 1];
    const z = azure[at + 1] - azure[at - 1];
    squares[at] = l * l + r * r + z * z;
  }
  const jumps = new Array<Jump | null>(count).fill(null);
  const least = SMALLEST_JUMP * SMALLEST_JUMP;
  for (let first = 0; first < count; first += rows) {
    for (let at = first + 2, end = first + rows - 2; at < end; at++) {
      const square = squares[at];
      if (
        square < least ||
        square < squares[at - 1] ||
        square <= squares[at + 1]
      ) {
        continue;
      }
      const size = Math.sqrt(square);
      const climb = square - squares[at - 1];
      jumps[at] = {
        row: at - first - 0.5 + climb / (climb + square - squares[at + 1]),
        size,
        luma: (luma[at + 1] - luma[at - 1]) / size,
        rose: (rose[at + 1] - rose[at - 1]) / size,
        azure: (azure[at + 1] - azure[at - 1]) / size,
        claimed: false,
      };
    }
  }
  return jumps;
}

/** Signed votes for every course, so that a real edge adds up while print and weave cancel. */
function voteOnStretch(
  jumps: (Jump | null)[],
  rows: number,
  firstSlice: number,
): Int32Array {
  const votes = new Int32Array((2 * MOST_RISE + 1) * rows);
  for (let slice = firstSlice; slice < firstSlice + STRETCH_SLICES; slice++) {
    const shift = Math.round(
      (256 * (2 * slice + 1 - ALL_SLICES)) / SIDE_SLICES,
    );
    for (let row = 0, at = slice * rows; row < rows; row++, at++) {
      const jump = jumps[at];
      if (jump === null) {
        continue;
      }
      // Ten bits a channel, so that one addition casts all three.
      const weight = (FULL_VOTE * jump.size) / (jump.size + HALF_VOTE_JUMP);
      const vote =
        ((jump.luma * weight) << 20) +
        ((jump.rose * weight) << 10) +
        ((jump.azure * weight) | 0);
      let middle = ((jump.row * 256) | 0) + 128 + MOST_RISE * shift;
      for (
        let first = 0, end = votes.length;
        first < end;
        first += rows, middle -= shift
      ) {
        const middleRow = middle >> 8;
        if (middleRow >= 0 && middleRow < rows) {
          votes[first + middleRow] += vote;
        }
      }
    }
  }
  return votes;
}

function addSupport(support: Int32Array, votes: Int32Array): void {
  const zero = (512 << 20) + (512 << 10) + 512;
  let before = 0;
  let here = votes[0];
  for (let at = 0, end = votes.length - 1; at < end; at++) {
    const after = votes[at + 1];
    const packed = 3 * here + 2 * (before + after) + zero;
    before = here;
    here = after;
    if (packed !== zero) {
      const l = (packed >> 20) - 512;
      const r = ((packed >> 10) & 1023) - 512;
      const z = (packed & 1023) - 512;
      support[at] += (l < 0 ? -l : l) + (r < 0 ? -r : r) + (z < 0 ? -z : z);
    }
  }
}

/** The courses along which jumps line up, best supported first. */
export function findCourses(jumps: (Jump | null)[], rows: number): Course[] {
  const support = new Int32Array((2 * MOST_RISE + 1) * rows);
  for (let slice = 0; slice < SIDE_SLICES; slice += STRETCH_SLICES) {
    addSupport(support, voteOnStretch(jumps, rows, END_SLICES + slice));
  }
  const byRow: (Course & {support: number})[] = [];
  for (let row = 0; row < rows; row++) {
    let best = MOST_RISE * rows + row;
    for (let at = row, end = support.length; at < end; at += rows) {
      if (support[at] > support[best]) {
        best = at;
      }
    }
    const rise = (best - row) / rows - MOST_RISE;
    byRow.push({
      row,
      rowsASlice: (2 * rise) / SIDE_SLICES,
      support: support[best],
    });
  }
  const least = LEAST_SUPPORT * 3 * FULL_VOTE * SIDE_SLICES;
  return byRow
    .filter(
      (course, row) =>
        row > 0 &&
        row < rows - 1 &&
        course.support >=
          Math.max(least, byRow[row - 1].support, byRow[row + 1].support + 1),
    )
    .sort((a, b) => b.support - a.support);
}
