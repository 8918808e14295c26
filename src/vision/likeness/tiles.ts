'worklet';

import {COLUMNS, ROWS, type Patch} from './patch';

export const TILE_COLUMNS = 6;
export const TILE_ROWS = 8;

/** One part of two patches, small enough for the light on it to be even. */
export interface Tile {
  column: number;
  row: number;
  meanA: number;
  meanB: number;
  /** Standard deviations, in grey levels. */
  contrastA: number;
  contrastB: number;
  covariance: number;
}

function measureTile(a: Patch, b: Patch, column: number, row: number): Tile {
  let sumA = 0;
  let sumB = 0;
  let squaresA = 0;
  let squaresB = 0;
  let products = 0;
  for (let y = row; y < row + TILE_ROWS; y++) {
    const end = y * COLUMNS + column + TILE_COLUMNS;
    for (let cell = end - TILE_COLUMNS; cell < end; cell++) {
      const greyA = a[cell];
      const greyB = b[cell];
      sumA += greyA;
      sumB += greyB;
      squaresA += greyA * greyA;
      squaresB += greyB * greyB;
      products += greyA * greyB;
    }
  }
  const count = TILE_COLUMNS * TILE_ROWS;
  return {
    column,
    row,
    meanA: sumA / count,
    meanB: sumB / count,
    contrastA: Math.sqrt(count * squaresA - sumA * sumA) / count,
    contrastB: Math.sqrt(count * squaresB - sumB * sumB) / count,
    covariance: (count * products - sumA * sumB) / (count * count),
  };
}

export function measureTiles(a: Patch, b: Patch): Tile[] {
  const tiles: Tile[] = [];
  for (let row = 0; row < ROWS; row += TILE_ROWS) {
    for (let column = 0; column < COLUMNS; column += TILE_COLUMNS) {
      tiles.push(measureTile(a, b, column, row));
    }
  }
  return tiles;
}

/** The value that `share` of the values lie below; 0 when there are none. */
export function quantile(values: ArrayLike<number>, share: number): number {
  const sorted = new Float32Array(values).sort();
  return sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}
