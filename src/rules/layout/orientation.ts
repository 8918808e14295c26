'worklet';
import type {Quad, Size} from '../../types/geometry';
import {sideways} from './boxes';
import {mapQuad} from './quads';

/** The EXIF orientation, of 1 to 8, whose pixels are stored as they are seen. */
export const UPRIGHT = 1;

const SWAPS_AXES = [5, 6, 7, 8];
const FLIPS_ACROSS = [2, 3, 7, 8];
const FLIPS_DOWN = [3, 4, 6, 7];

export function uprightSize(stored: Size, orientation: number): Size {
  return SWAPS_AXES.includes(orientation) ? sideways(stored) : stored;
}

/** Where corners on the upright photo lie among its stored pixels, from 0 to 1. */
export function toStored(corners: Quad, orientation: number): Quad {
  return mapQuad(corners, corner => {
    const {x, y} = SWAPS_AXES.includes(orientation)
      ? {x: corner.y, y: corner.x}
      : corner;
    return {
      x: FLIPS_ACROSS.includes(orientation) ? 1 - x : x,
      y: FLIPS_DOWN.includes(orientation) ? 1 - y : y,
    };
  });
}
