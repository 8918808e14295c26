import type {Patch} from '../likeness/patch';
import {motionBetween} from './motion';

/** A creep too slow to show between samples is motion once it adds up to this many thresholds. */
const CREEP = 2;
/** Anything slower is drifting daylight. */
const CREEP_SAMPLES = 16;

interface Stillness {
  moving: boolean;
  stillMs: number;
  stillSamples: number;
}

type StillnessClock = (view: Patch, timeMs: number) => Stillness;

/** Times stillness from the last sample that differed from the one before it. */
export function createStillnessClock(threshold: number): StillnessClock {
  let rest: {
    anchor: Patch;
    latest: Patch;
    sinceMs: number;
    samples: number;
  } | null = null;

  return (view, timeMs) => {
    const moving =
      rest !== null &&
      (motionBetween(view, rest.latest) > threshold ||
        motionBetween(view, rest.anchor) > CREEP * threshold);
    if (moving || !rest || timeMs < rest.sinceMs) {
      rest = {anchor: view, latest: view, sinceMs: timeMs, samples: 0};
    } else {
      rest.samples++;
      rest.latest = view;
      rest.anchor = rest.samples % CREEP_SAMPLES === 0 ? view : rest.anchor;
    }
    return {moving, stillMs: timeMs - rest.sinceMs, stillSamples: rest.samples};
  };
}
