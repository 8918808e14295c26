'worklet';

import {lineThrough} from '../geometry/lines';
import type {Line} from '../geometry/lines';
import {degree, middleOf} from '../geometry/numbers';
import {END_SLICES, SIDE_SLICES} from './band';
import type {Band} from './band';
import {findCourses, findJumps, rowAt} from './jumps';
import type {Course, Jump} from './jumps';

const MOST_TRACES = 10;
const FEWEST_JUMPS = 8;
const LEAST_UNBROKEN = 0.2;
/** How much a jump counts at 2 rows inside a course, 1 row inside, and so on outwards. */
const PULL = [0.3, 0.8, 1, 0.8, 0.3];

/** A straight edge that runs beside one side of an outline. */
export interface Trace {
  course: Course;
  /** In photo pixels. */
  line: Line;
  /** How far outside the side its middle lies. */
  outMm: number;
  /** How much farther out it ends than it starts. */
  driftMm: number;
  /** The typical size of its jumps. */
  strength: number;
  /** The share of the side along which it shows without a break. */
  unbroken: number;

  /** How plainly it shows in each slice, past the ends too, from 0 to 1. */
  shows: number[];
  sliceMm: number;
}

type Chain = (Jump | null)[];

function likeness(a: Jump, b: Jump): number {
  const cosine = a.luma * b.luma + a.rose * b.rose + a.azure * b.azure;
  const sizes = a.size < b.size ? a.size / b.size : b.size / a.size;
  return cosine < 0 ? 0 : sizes > 0.5 ? cosine : cosine * sizes * 2;
}

/** In each slice, the boldest free jump near the course. */
function chainAlong(course: Course, jumps: Chain, rows: number): Chain {
  const chain: Chain = [];
  let exactRow = rowAt(course, 0) + 0.5;
  for (
    let first = 0;
    first < jumps.length;
    first += rows, exactRow += course.rowsASlice
  ) {
    const row = exactRow | 0;
    let best: Jump | null = null;
    let boldest = 0;
    for (let near = 0; near < 5 && row >= 0 && row < rows; near++) {
      const jump = jumps[first + row + near - 2];
      if (jump && !jump.claimed && jump.size * PULL[near] > boldest) {
        boldest = jump.size * PULL[near];
        best = jump;
      }
    }
    chain.push(best);
  }
  return chain;
}

/** A least-squares fit in which jumps far from the old course hardly count. */
function refit(course: Course, side: Chain): Course {
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (
    let slice = 0, x = (1 - side.length) / 2;
    slice < side.length;
    slice++, x++
  ) {
    const jump = side[slice];
    if (jump) {
      const stray = jump.row - course.row - course.rowsASlice * x;
      const weight = 1 / (1 + stray * stray);
      total += weight;
      sumX += weight * x;
      sumY += weight * jump.row;
      sumXX += weight * x * x;
      sumXY += weight * x * jump.row;
    }
  }
  const rowsASlice =
    (total * sumXY - sumX * sumY) / (total * sumXX - sumX * sumX);
  return {row: (sumY - rowsASlice * sumX) / total, rowsASlice};
}

function follow(guess: Course, jumps: Chain, band: Band): Trace | null {
  const chain = chainAlong(guess, jumps, band.rows);
  const side = chain.slice(END_SLICES, -END_SLICES);
  const found = side.filter(jump => jump !== null);
  if (found.length < FEWEST_JUMPS) {
    return null;
  }
  const course = refit(refit(guess, side), side);
  const startRow = rowAt(course, END_SLICES);
  let links = 0;

  for (let slice = 1; slice < side.length; slice++) {
    const jump = side[slice];
    const previous = side[slice - 1];
    if (jump && previous) {
      links +=
        likeness(jump, previous) *
        degree(Math.abs(jump.row - previous.row - course.rowsASlice), 2.5, 0.8);
    }
  }
  const unbroken = links / (SIDE_SLICES - 1);
  if (unbroken < LEAST_UNBROKEN) {
    return null;
  }
  for (const jump of found) {
    jump.claimed = true;
  }
  const lastSlice = END_SLICES + SIDE_SLICES - 1;
  return {
    course,
    line: lineThrough(
      band.pointAt(END_SLICES, startRow),
      band.pointAt(lastSlice, rowAt(course, lastSlice)),
    ),
    outMm: band.firstRowMm + course.row * band.rowMm,
    driftMm: course.rowsASlice * SIDE_SLICES * band.rowMm,
    strength: middleOf(new Int32Array(found.map(jump => jump.size))),
    unbroken,
    sliceMm: band.sliceMm,
    shows: chain.map((jump, slice) => {
      const nearEnd = 2 * slice < chain.length ? 1 : found.length - 4;
      return jump
        ? Math.max(
            likeness(jump, found[nearEnd]),
            likeness(jump, found[nearEnd + 2]),
          )
        : 0;
    }),
  };
}

/** Every straight edge in a band. A jump belongs to one edge only, the best supported. */
export function findTraces(band: Band): Trace[] {
  const jumps = findJumps(band);
  const traces: Trace[] = [];
  for (const course of findCourses(jumps, band.rows)) {
    const trace =
      traces.length < MOST_TRACES ? follow(course, jumps, band) : null;
    if (trace) {
      traces.push(trace);
    }
  }
  return traces;
}
