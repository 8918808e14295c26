import type {Patch} from '../likeness/patch';
import {measureTiles, quantile, type Tile} from '../likeness/tiles';

/** In grey levels. A change on a plain tile is weighed against this. */
const CONTRAST_FLOOR = 50;
const MAX_NOISE = 3;

/** More than noise, light or slight refocusing gives, whatever the seller's threshold. */
export const CLEAR_MOTION = 0.1;

/** The root mean square difference once both tiles are equally bright. */
function changeIn(tile: Tile): number {
  const gain = (tile.meanA + 1) / (tile.meanB + 1);
  const variance =
    tile.contrastA ** 2 / gain +
    tile.contrastB ** 2 * gain -
    2 * tile.covariance;
  return Math.sqrt(Math.max(0, variance));
}

/**
 * How much the most changed tile differs, on the scale of the motion threshold.
 * A mean over the frame would lose a small card and count a change of light.
 */
export function motionBetween(a: Patch, b: Patch): number {
  const tiles = measureTiles(a, b);
  const changes = tiles.map(changeIn);
  const noise = Math.min(MAX_NOISE, quantile(changes, 0.25));
  return Math.max(
    ...tiles.map(
      ({contrastA, contrastB}, i) =>
        (changes[i] - noise) /
        (Math.min(contrastA, contrastB) + CONTRAST_FLOOR),
    ),
  );
}
