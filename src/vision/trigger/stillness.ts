import type {Patch} from '../likeness/patch';
import {motionBetween} from './motion';

/** A creep too slow to show between samples is motion once it adds up to this many thresholds. */
const CREEP = 2;

export interface Stillness {
  moving: boolean;
  stillMs: number;
  stillSamples: number;
}

export type StillnessClock = (view: Patch, timeMs: number) => Stillness;

/** Times stillness from the last sample that differed from the one before it. */
export function createStillnessClock(threshold: number): StillnessClock {
  let rest: {
    first: Patch;
    latest: Patch;
    sinceMs: number;
    samples: number;
  } | null = null;

  return (view, timeMs) => {
    const moving =
      rest !== null &&
      (motionBetween(view, rest.latest) > threshold ||
        motionBetween(view, rest.first) > CREEP * threshold);
    rest =
      moving || !rest || timeMs < rest.sinceMs
        ? {first: view, latest: view, sinceMs: timeMs, samples: 0}
        : {...rest, latest: view, samples: rest.samples + 1};
    return {moving, stillMs: timeMs - rest.sinceMs, stillSamples: rest.samples};
  };
}
