import type {CardShape} from '../types/geometry';

/** Width divided by height, from each shape's size in millimetres. */
export const SHAPE_RATIOS: Record<CardShape, number> = {
  standard: 63 / 88,
  yugioh: 59 / 86,
  topLoader: 76 / 102,
  slab: 83 / 133,
};
