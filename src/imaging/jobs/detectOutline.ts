'worklet';
import type {Quad} from '../../types/geometry';
import {findOutline} from '../../vision/edges/findOutline';
import type {EncodedImage} from '../drawing/decode';
import type {Studio} from '../drawing/Studio';
import {readSmallCopy} from './smallCopy';

/** `ratio` is the width of the expected card divided by its height. */
export function detectOutline(
  studio: Studio,
  {photo, ratio}: {photo: EncodedImage; ratio: number},
): Quad | null {
  return findOutline(readSmallCopy(studio, photo), ratio);
}
