'worklet';

import type {GreyImage, Size} from '../../types/geometry';
import {wholeBox} from './patch';
import {matchPicture, pictureOf} from './picture';
import {soften} from './soften';

/** The size at which to cut a card's face from a photo for `samePicture`. */
export const FACE_SIZE: Size = {width: 40, height: 56};

/** Whether two faces show one picture, either way up and in any light. */
export function samePicture(a: GreyImage, b: GreyImage): boolean {
  const upright = pictureOf(soften(a), wholeBox(a));
  const upsideDown = {box: upright.box, patch: upright.patch.slice().reverse()};
  const other = soften(b);
  return (
    matchPicture(upright, other).same || matchPicture(upsideDown, other).same
  );
}
