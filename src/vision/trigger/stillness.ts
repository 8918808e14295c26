import type {Patch} from '../likeness/patch';
import {motionBetween} from './motion';

/** A creep too slow to show between samples is motion once it adds up to this many thresholds. */
const CREEP = 2;

export interface Stillness {
  moving: boolean;
  stillMs: number;
}

export type StillnessClock = (view: Patch, timeMs: number) => Stillness;

/** Times stillness from the last sample that differed from the one before it. */
export function createStillnessClock(threshold: number): StillnessClock {
  let previous: Patch | null = null;
  let arrival: {view: Patch; timeMs: number} | null = null;

  return (view, timeMs) => {
    const moving =
      previous !== null &&
      arrival !== null &&
      (motionBetween(view, previous) > threshold ||
        motionBetween(view, arrival.view) > CREEP * threshold);
    if (moving || !arrival || timeMs < arrival.timeMs) {
      arrival = {view, timeMs};
    }
    previous = view;
    return {moving, stillMs: timeMs - arrival.timeMs};
  };
}
