'worklet';

import {SHAPE_RATIOS} from '../../../rules/cardShapes';
import type {Size} from '../../../types/geometry';

/** A photo has no scale, so every millimetre in the detector takes the card to be this size. */
export const CARD_MM: Size = {width: 63, height: 88};

/** A rigid holder's size in millimetres. */
export interface Holder extends Size {
  /** How far its middle lies from the card's, towards the label. */
  riseMm: number;
}

/** Between the graders' sizes, which differ by a few millimetres. */
export const SLAB: Holder = {width: 82, height: 135, riseMm: 12};
const TOP_LOADER: Holder = {width: 76, height: 102, riseMm: 0};

/** The holder that a ratio stands for, or null when it is nearer to a card's. */
export function holderFor(ratio: number): Holder | null {
  if (ratio < (SHAPE_RATIOS.slab + SHAPE_RATIOS.yugioh) / 2) {
    return SLAB;
  }
  return ratio > (SHAPE_RATIOS.standard + SHAPE_RATIOS.topLoader) / 2
    ? TOP_LOADER
    : null;
}
