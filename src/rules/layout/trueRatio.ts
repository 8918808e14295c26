'worklet';
import type {Quad, Size} from '../../types/geometry';
import {fromUnitSquare} from './projection';
import {mapQuad} from './quads';

// Focal lengths, in photo diagonals: from an ultra-wide lens to a 5× zoom.
const SHORTEST_LENS = 0.3;
const USUAL_LENS = 0.7;
const LONGEST_LENS = 3.5;

/** How far from a right angle a measured corner may be by chance, in radians. */
const CORNER_ERROR = 0.003;

/**
 * Width divided by height of the real rectangle that appears as `corners`, in
 * pixels. A side that leans away looks short, by an amount that depends on the
 * lens. The lens is the one that makes the rectangle's corners square; where
 * the view says little about that, it stays near a phone's main camera.
 */
export function trueRatio(corners: Quad, photo: Size): number {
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
  const lensSquared =
    ((USUAL_LENS * CORNER_ERROR) ** 2 - skew * lean) /
    (CORNER_ERROR ** 2 + lean ** 2);
  const lens = Math.min(
    Math.sqrt(Math.max(lensSquared, SHORTEST_LENS ** 2)),
    LONGEST_LENS,
  );

  return (
    Math.hypot(across, lens * acrossLean) / Math.hypot(down, lens * downLean)
  );
}
