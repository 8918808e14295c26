'worklet';

import type {ColorImage, Quad, Size} from '../../types/geometry';
import {cardCandidates} from './card';
import {openPhoto} from './colours';
import {nearestCorner, startingAt} from './lines';
import {degree} from './numbers';
import {sketchOf} from './sketch';
import {verdictOn} from './verdict';

/** The long side, in pixels, of the picture that the detector wants. A smaller one also works. */
export const DETECTION_SIZE = 1024;

const LEAST_CONFIDENCE = 0.7;

function normalised(quad: Quad, {width, height}: Size): Quad {
  return startingAt(quad, nearestCorner(quad, {x: 0, y: 0})).map(({x, y}) => ({
    x: degree(x, 0, width),
    y: degree(y, 0, height),
  })) as Quad;
}

/**
 * The outer edge of the card in a picture, or null when there is none or it is in doubt.
 * `ratio` is the shape's width over its height; the card may lie either way.
 */
export function findOutline(image: ColorImage, ratio: number): Quad | null {
  const photo = openPhoto(image);
  const verdict = verdictOn(cardCandidates(photo, sketchOf(photo), ratio));
  return verdict && verdict.confidence >= LEAST_CONFIDENCE
    ? normalised(verdict.quad, image)
    : null;
}
