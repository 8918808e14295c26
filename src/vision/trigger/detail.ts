import type {GreyImage} from '../../types/geometry';
import {scaleBox, type Box} from '../likeness/patch';
import {boundsOf, shortSide, type Bounds} from './boxes';

/** Sensor noise on a plain mat stays below this, and printed cards above it. */
export const PRINT_DETAIL = 0.02;
/** In grey levels. It keeps noise in the dark from counting as contrast. */
export const DARK_FLOOR = 20;
const POINTS = 300;
const NOTHING: Bounds = {left: 0, top: 0, right: -1, bottom: -1};

/** About 4 mm on a card: the size of its lines of text and of shapes in its art. */
const reachFor = (card: Box) => Math.max(3, Math.round(shortSide(card) / 15));

/**
 * Second differences, which ignore smooth light, in whichever direction has
 * less of them, which ignores wood grain.
 */
function measure(
  frame: GreyImage,
  box: Box,
  reach: number,
  hole: Bounds,
): number | null {
  const {grey, width} = frame;
  const {left, top, right, bottom} = boundsOf(box, frame, reach);
  const stride = Math.ceil(
    Math.sqrt(Math.max(1, (right - left) * (bottom - top)) / POINTS),
  );
  let across = 0;
  let down = 0;
  let light = 0;
  for (let y = top; y <= bottom; y += stride) {
    for (let x = left; x <= right; x += stride) {
      // A slanted lattice, so that no straight line falls between its rows.
      const row = Math.min(bottom, y + (((x - left) / stride) % stride));
      const column = Math.min(right, x + (((y - top) / stride) % stride));
      if (
        column > hole.right ||
        column < hole.left ||
        row > hole.bottom ||
        row < hole.top
      ) {
        const at = row * width + column;
        const twice = 2 * grey[at];
        across += Math.abs(twice - grey[at - reach] - grey[at + reach]);
        down += Math.abs(
          twice - grey[at - reach * width] - grey[at + reach * width],
        );
        light += twice + 2 * DARK_FLOOR;
      }
    }
  }
  return light > 0 ? Math.min(across, down) / light : null;
}

/** How busy a card's face is, relative to its brightness. */
export function detailIn(frame: GreyImage, card: Box): number {
  return measure(frame, scaleBox(card, 0.7), reachFor(card), NOTHING) ?? 0;
}

/** The same for the mat around the card. If none shows, it is taken to be grainy. */
export function detailAround(frame: GreyImage, card: Box): number {
  const hole = boundsOf(scaleBox(card, 1.05), frame);
  return (
    measure(frame, scaleBox(card, 2), reachFor(card), hole) ?? PRINT_DETAIL
  );
}
