'worklet';

import type {Point} from '../../../types/geometry';
import {weigh} from '../choice/evidence';
import type {Evidence} from '../choice/evidence';
import {CARD_WEIGHTS, SLEEVE_SHIFTS} from '../choice/weights';
import {COLOUR_NOISE, colourAt, colourGap} from '../colours';
import type {Colour, Photo} from '../colours';
import {showsPast} from '../sides/meeting';
import type {CardEdge} from './cardEdges';

/** In from both edges: a 3 mm rounding cuts away the first spot and leaves the second. */
const TIP_MM = 0.4;
const BODY_MM = 1.6;

/** From 1 for the colour outside the two edges to -1 for the colour inside them. */
function groundLikeness(colour: Colour, a: CardEdge, b: CardEdge): number {
  const fromBorder = Math.min(
    colourGap(colour, a.inside),
    colourGap(colour, b.inside),
  );
  const fromGround = Math.min(
    colourGap(colour, a.outside),
    colourGap(colour, b.outside),
  );
  return (
    (fromBorder - fromGround) / (fromBorder + fromGround + 2 * COLOUR_NOISE)
  );
}

export function judgeCardCorner(
  photo: Photo,
  arriving: CardEdge,
  leaving: CardEdge,
  {x, y}: Point,
  pixelsAMm: number,
): Evidence {
  const inX = (leaving.trace.line.dx - arriving.trace.line.dx) * pixelsAMm;
  const inY = (leaving.trace.line.dy - arriving.trace.line.dy) * pixelsAMm;
  const tip = colourAt(photo, x + TIP_MM * inX, y + TIP_MM * inY);
  const body = colourAt(photo, x + BODY_MM * inX, y + BODY_MM * inY);
  const cues = {
    stopsShort: 1 - showsPast(arriving.trace, leaving.trace, [-7, -4]),
    overshoots: showsPast(arriving.trace, leaving.trace, [2, 5]),
    rounded: groundLikeness(tip, arriving, leaving),
    hollow: groundLikeness(body, arriving, leaving),
    coloursDiffer: Math.log(
      1 + colourGap(arriving.inside, leaving.inside) / (3 * COLOUR_NOISE),
    ),
    widthsDiffer: Math.min(1.5, Math.abs(arriving.borderMm - leaving.borderMm)),
    strengthsDiffer: Math.abs(
      Math.log(arriving.trace.strength / leaving.trace.strength),
    ),
  };
  return weigh(cues, CARD_WEIGHTS, SLEEVE_SHIFTS);
}
