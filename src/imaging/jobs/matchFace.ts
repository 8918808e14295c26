'worklet';
import type {GreyImage} from '../../types/geometry';
import {samePicture} from '../../vision/likeness/samePicture';
import type {Studio} from '../drawing/Studio';

export function matchFace(
  _studio: Studio,
  {face, known}: {face: GreyImage; known: GreyImage[]},
): number {
  return known.findIndex(other => samePicture(face, other));
}
