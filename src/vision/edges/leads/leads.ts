'worklet';

import {startAt} from '../../../rules/layout/quads';
import type {Quad} from '../../../types/geometry';
import {mismatch, quadArea} from '../geometry/lines';
import {degree} from '../geometry/numbers';
import {ratioError, slantOf, trueShape} from '../geometry/perspective';
import type {EdgeMap} from '../sketch/edgeMap';
import {printedNearRim} from '../sketch/print';
import {toPhoto} from '../sketch/sketch';
import type {Sketch} from '../sketch/sketch';
import {findBoxes} from './boxes';
import type {Box} from './boxes';

const MOST_PLACES = 10;
const MOST_LEADS = 6;
/** A box this far behind the best is not worth a close look. */
const MOST_LAG = 0.25;
/** Boxes nearer than this share of a diagonal lead to the same edges. */
const SAME_PLACE = 0.09;
const MOST_SLANT = 1.8;

/** Roughly where a card may be: on its edge, its printed frame or its sleeve. */
export interface Lead {
  /** In photo pixels, with a short side first. */
  quad: Quad;
  promise: number;
  spill: number;
  /** From 0 for print all round its rim to 1 for none. */
  blank: number;
}

function promiseOf(
  {quad, backing, spill}: Box,
  edges: EdgeMap,
  ratio: number,
): number {
  const shape = trueShape(quad, edges);
  const misshapen = Math.max(0, ratioError(shape, ratio) - 0.04) + shape.shear;
  const share = quadArea(quad) / (edges.width * edges.height);
  return backing + 0.12 * Math.log(share) - 1.2 * misshapen - 0.3 * spill;
}

/** The best boxes, leaving out any that lies nearly where a better one does. */
function distinctPlaces(boxes: Box[], edges: EdgeMap, ratio: number): Box[] {
  const ranked = boxes
    .filter(box => slantOf(box.quad) < MOST_SLANT)
    .map(box => ({box, promise: promiseOf(box, edges, ratio)}))
    .sort((a, b) => b.promise - a.promise);
  const places: Box[] = [];
  for (const {box} of ranked) {
    if (
      places.length < MOST_PLACES &&
      places.every(({quad}) => mismatch(quad, box.quad) > SAME_PLACE)
    ) {
      places.push(box);
    }
  }
  return places;
}

function leadFrom(box: Box, sketch: Sketch, ratio: number): Lead {
  const {edges} = sketch;
  const blank = degree(printedNearRim(box.quad, edges), 0.4, 0);
  const shortSide = trueShape(box.quad, edges).aspect < 1 ? 0 : 1;
  return {
    quad: toPhoto(sketch, startAt(box.quad, shortSide)),
    promise: promiseOf(box, edges, ratio) - 0.16 * blank,
    spill: box.spill,
    blank,
  };
}

/** The few places in the photo that deserve a close look, likeliest first. */
export function findLeads(sketch: Sketch, ratio: number): Lead[] {
  const {edges, lines} = sketch;
  const leads = distinctPlaces(findBoxes(lines, edges), edges, ratio)
    .map(box => leadFrom(box, sketch, ratio))
    .sort((a, b) => b.promise - a.promise);
  return leads
    .slice(0, MOST_LEADS)
    .filter(lead => lead.promise > leads[0].promise - MOST_LAG);
}
