'worklet';
import type {Quad, Size} from '../../types/geometry';
import {fromUnitSquare} from './projection';
import {mapQuad} from './quads';

// Focal lengths, in photo diagonals: from an ultra-wide lens to a 5× zoom.
const SHORTEST_LENS = 0.3;
const USUAL_LENS = 0.7;
const LONGEST_LENS = 3.5;
const LENS_STEP = 1.01;

/** How far from a right angle a measured corner may be by chance, in radians. */
const CORNER_ERROR = 0.015;
// How far a lens and a shape may stray from the usual, as logarithms.
const LENS_SPREAD = 0.65;
const SHAPE_SPREAD = 0.08;

/**
 * Width divided by height of the real rectangle that appears as `corners`, in
 * pixels. A side that leans away looks short, by an amount that depends on the
 * lens. The lens is the one that makes the rectangle's corners square; where
 * the view says little about that, it stays near a phone's main camera and
 * leans toward the `expected` ratio. Seen from above, neither has any effect.
 */
export function trueRatio(
  corners: Quad,
  photo: Size,
  expected?: number,
): number {
  const diagonal = Math.hypot(photo.width, photo.height);
  const [acrossX, downX, , acrossY, downY, , acrossLean, downLean] =
    fromUnitSquare(
      mapQuad(corners, ({x, y}) => ({
        x: (x - photo.width / 2) / diagonal,
        y: (y - photo.height / 2) / diagonal,
      })),
    );
  const across = Math.hypot(acrossX, acrossY);
  const down = Math.hypot(downX, downY);

  // The corners are square when skew + lens² × lean = 0.
  const skew = (acrossX * downX + acrossY * downY) / (across * down);
  const lean = (acrossLean * downLean) / (across * down);
  const ratioWith = (lens: number) =>
    Math.hypot(across, lens * acrossLean) / Math.hypot(down, lens * downLean);
  const surpriseAt = (lens: number) => {
    // Logarithms make a lying card and a standing one alike.
    const oddness = expected
      ? Math.abs(Math.log(ratioWith(lens))) + Math.log(expected)
      : 0;
    return Math.hypot(
      (skew + lens * lens * lean) / CORNER_ERROR,
      Math.log(lens / USUAL_LENS) / LENS_SPREAD,
      oddness / SHAPE_SPREAD,
    );
  };

  let best = {lens: USUAL_LENS, surprise: surpriseAt(USUAL_LENS)};
  for (let lens = SHORTEST_LENS; lens <= LONGEST_LENS; lens *= LENS_STEP) {
    const surprise = surpriseAt(lens);
    best = surprise < best.surprise ? {lens, surprise} : best;
  }
  return ratioWith(best.lens);
}
