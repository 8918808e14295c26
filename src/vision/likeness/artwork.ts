'worklet';

import {COLUMNS, type Patch} from './patch';
import {TILE_COLUMNS, TILE_ROWS, type Tile} from './tiles';

/** In grey levels. Artwork fainter than this has nothing to disagree about. */
const NOISE = 2.5;

/**
 * How unlike two tiles' artwork is: 0 when alike, about 1 when unrelated. What a
 * whole row or column has in common is left out. That takes away the frames and
 * boxes that all cards of a set share, and most uneven light.
 */
export function artworkDisagreement(a: Patch, b: Patch, tile: Tile): number {
  let varianceA = tile.contrastA * tile.contrastA;
  let varianceB = tile.contrastB * tile.contrastB;
  let covariance = tile.covariance;
  for (const [lines, lineStep, cells, cellStep] of [
    [TILE_ROWS, COLUMNS, TILE_COLUMNS, 1],
    [TILE_COLUMNS, 1, TILE_ROWS, COLUMNS],
  ]) {
    for (let line = 0; line < lines; line++) {
      let at = tile.row * COLUMNS + tile.column + line * lineStep;
      let sumA = 0;
      let sumB = 0;
      for (let cell = 0; cell < cells; cell++, at += cellStep) {
        sumA += a[at];
        sumB += b[at];
      }
      const sharedA = sumA / cells - tile.meanA;
      const sharedB = sumB / cells - tile.meanB;
      varianceA -= (sharedA * sharedA) / lines;
      varianceB -= (sharedB * sharedB) / lines;
      covariance -= (sharedA * sharedB) / lines;
    }
  }
  const fullAgreement = Math.sqrt(Math.abs(varianceA * varianceB));
  return (fullAgreement - covariance) / (fullAgreement + NOISE * NOISE);
}
