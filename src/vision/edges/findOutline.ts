'worklet';

import {SHAPE_RATIOS} from '../../rules/cardShapes';
import {mapQuad, startAt} from '../../rules/layout/quads';
import type {ColorImage, Quad, Size} from '../../types/geometry';
import {cardCandidates} from './card/card';
import {verdictOn} from './choice/verdict';
import type {Verdict} from './choice/verdict';
import {openPhoto} from './colours';
import type {Photo} from './colours';
import {nearestCorner} from './geometry/lines';
import {degree} from './geometry/numbers';
import {holderFor, SLAB} from './geometry/sizes';
import type {Holder} from './geometry/sizes';
import {holderCandidates, holdersAround} from './holder/holder';
import {turnedToLabel} from './holder/label';
import {sketchOf} from './sketch/sketch';

/** The long side, in pixels, of the picture that the detector wants. A smaller one also works. */
export const DETECTION_SIZE = 1024;

/** Well over a half, because a wrong crop goes unnoticed while a fallback is flagged. */
const LEAST_CONFIDENCE = 0.7;

/** A graded card is sold by its label, so its slab is taken even where a bare card is expected. */
function findCard(photo: Photo, ratio: number): Verdict | null {
  const sketch = sketchOf(photo);
  const card = verdictOn(cardCandidates(photo, sketch, ratio));
  const graded = card && turnedToLabel(card.quad, sketch);
  return graded ? verdictOn(holdersAround(photo, graded, SLAB)) : card;
}

/** Clear plastic is faint and the card in it is bold, so the card says where to look. */
function findHolder(photo: Photo, holder: Holder): Verdict | null {
  const sketch = sketchOf(photo);
  const card = verdictOn(cardCandidates(photo, sketch, SHAPE_RATIOS.standard));
  return card && verdictOn(holderCandidates(photo, card.quad, holder));
}

function normalised(quad: Quad, {width, height}: Size): Quad {
  const fromTopLeft = startAt(quad, nearestCorner(quad, {x: 0, y: 0}));
  return mapQuad(fromTopLeft, ({x, y}) => ({
    x: degree(x, 0, width),
    y: degree(y, 0, height),
  }));
}

/**
 * The outer edge of the card in a picture, or null when there is none or it is in doubt.
 * `ratio` is the shape's width over its height, and the card may lie either way.
 * With a top-loader's or a slab's ratio, the outline is the holder's.
 */
export function findOutline(image: ColorImage, ratio: number): Quad | null {
  const photo = openPhoto(image);
  const holder = holderFor(ratio);
  const verdict = holder ? findHolder(photo, holder) : findCard(photo, ratio);
  return verdict && verdict.confidence >= LEAST_CONFIDENCE
    ? normalised(verdict.quad, image)
    : null;
}
