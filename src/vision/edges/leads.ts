'worklet';

import type {Quad} from '../../types/geometry';
import {findBoxes} from './boxes';
import type {Box} from './boxes';
import type {EdgeMap} from './edgeMap';
import {mismatch, quadArea, startingAt} from './lines';
import {planeOf, ratioError, slantOf, trueShape} from './perspective';
import {toPhoto} from './sketch';
import type {Sketch} from './sketch';

const MOST_PLACES = 8;
const MOST_LEADS = 3;
/** A box this far behind the best is not worth a close look. */
const MOST_LAG = 0.2;
/** Boxes nearer than this share of a diagonal lead to the same edges. */
const SAME_PLACE = 0.09;
const MOST_SLANT = 1.8;
const PRINT_SLOPE = 150;

/** Roughly where a card may be: on its edge, its printed frame or its sleeve. */
export interface Lead {
  /** In photo pixels, with a short side first. */
  quad: Quad;
  promise: number;
  /** The share of it that has print, which a sheet of paper or a tray lacks. */
  printed: number;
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

function printedShare(quad: Quad, {slope, width}: EdgeMap): number {
  const plane = planeOf(quad);
  const radius = Math.ceil(Math.sqrt(quadArea(quad)) / 16);
  let printed = 0;
  for (let patch = 0; patch < 36; patch++) {
    const {x, y} = plane(
      0.15 + 0.14 * (patch % 6),
      0.15 + 0.14 * Math.floor(patch / 6),
    );
    const centre = Math.round(y) * width + Math.round(x);
    for (let step = -radius; step <= radius; step++) {
      if (
        slope[centre + step] > PRINT_SLOPE ||
        slope[centre + step * width] > PRINT_SLOPE
      ) {
        printed++;
        break;
      }
    }
  }
  return printed / 36;
}

/** The few places in the photo that deserve a close look, likeliest first. */
export function findLeads(sketch: Sketch, ratio: number): Lead[] {
  const {edges, lines} = sketch;
  const ranked = findBoxes(lines, edges)
    .filter(box => slantOf(box.quad) < MOST_SLANT)
    .map(box => ({quad: box.quad, promise: promiseOf(box, edges, ratio)}))
    .sort((a, b) => b.promise - a.promise);

  const places: typeof ranked = [];
  for (const box of ranked) {
    if (
      places.length < MOST_PLACES &&
      places.every(({quad}) => mismatch(quad, box.quad) > SAME_PLACE)
    ) {
      places.push(box);
    }
  }

  const leads = places
    .map(({quad, promise}) => ({
      quad: toPhoto(
        sketch,
        startingAt(quad, trueShape(quad, edges).aspect < 1 ? 0 : 1),
      ),
      promise: promise + 0.5 * Math.min(0.5, printedShare(quad, edges)),
      printed: printedShare(quad, edges),
    }))
    .sort((a, b) => b.promise - a.promise);
  return leads
    .slice(0, MOST_LEADS)
    .filter(lead => lead.promise > leads[0].promise - MOST_LAG);
}
