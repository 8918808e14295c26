import type {GreyImage} from '../../types/geometry';

/** In whole pixels. */
export interface Shift {
  x: number;
  y: number;
}

export const NO_SHIFT: Shift = {x: 0, y: 0};
const REACH = 6;
const SHIFTS_EACH_WAY = 2 * REACH + 1;
const LANDMARKS = 24;
/** On a plain mat every shift fits about equally well, and none is believed. */
const MAX_MISFIT_LEFT = 0.7;

/** The steepest pixel in each part of a path, moved far enough into the frame to be searched for. */
function landmarksOn(
  {grey, width, height}: GreyImage,
  path: number[],
): number[] {
  const within = (value: number, size: number) =>
    Math.max(REACH + 1, Math.min(size - REACH - 2, value));
  const landmarks: number[] = [];
  const steepest = new Int16Array(LANDMARKS).fill(-1);
  for (let i = 0; i < path.length; i += 2) {
    const at =
      within(Math.floor(path[i] / width), height) * width +
      within(path[i] % width, width);
    const slope =
      Math.abs(grey[at + 1] - grey[at - 1]) +
      Math.abs(grey[at + width] - grey[at - width]);
    const part = Math.floor((i * LANDMARKS) / path.length);
    if (slope > steepest[part]) {
      steepest[part] = slope;
      landmarks[part] = at;
    }
  }
  return landmarks;
}

/** Where the mat along a path of pixels lay in an earlier view, if the mount has moved since. */
export function findBump(
  frame: GreyImage,
  earlier: GreyImage,
  path: number[],
): Shift | null {
  const {grey, width} = frame;
  const before = earlier.grey;
  const misfits = new Int32Array(SHIFTS_EACH_WAY ** 2);
  landmarksOn(frame, path).forEach(at => {
    const across = grey[at + 1] - grey[at - 1];
    const down = grey[at + width] - grey[at - width];
    for (let y = -REACH, shift = 0; y <= REACH; y++) {
      const last = at + y * width + REACH;
      for (let there = last - 2 * REACH; there <= last; there++) {
        const offAcross = before[there + 1] - before[there - 1] - across;
        const offDown = before[there + width] - before[there - width] - down;
        misfits[shift++] +=
          (offAcross < 0 ? -offAcross : offAcross) +
          (offDown < 0 ? -offDown : offDown);
      }
    }
  });
  const best = misfits.indexOf(Math.min(...misfits));
  const unshifted = misfits[misfits.length >> 1];
  return misfits[best] < MAX_MISFIT_LEFT * unshifted
    ? {
        x: (best % SHIFTS_EACH_WAY) - REACH,
        y: Math.floor(best / SHIFTS_EACH_WAY) - REACH,
      }
    : null;
}
