'worklet';

import type {Quad} from '../../types/geometry';
import {findBoxes} from './boxes';
import type {Box} from './boxes';
import type {Photo} from './colours';
import {edgeMapOf} from './edgeMap';
import type {EdgeMap} from './edgeMap';
import {mismatch, quadArea, startingAt} from './lines';
import {miniatureOf} from './miniature';
import {planeOf, ratioError, slantOf, trueShape} from './perspective';
import {longLines} from './strokes';

const MOST_LEADS = 3;
/** A box this far behind the best is not worth a close look. */
const MOST_LAG = 0.3;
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
export function findLeads(photo: Photo, ratio: number): Lead[] {
  const miniature = miniatureOf(photo);
  const edges = edgeMapOf(miniature);
  const ranked = findBoxes(longLines(edges), edges)
    .filter(box => slantOf(box.quad) < MOST_SLANT)
    .map(box => ({quad: box.quad, promise: promiseOf(box, edges, ratio)}))
    .sort((a, b) => b.promise - a.promise);

  const chosen: typeof ranked = [];
  for (const box of ranked) {
    if (
      chosen.length === MOST_LEADS ||
      box.promise < ranked[0].promise - MOST_LAG
    ) {
      break;
    }
    if (chosen.every(({quad}) => mismatch(quad, box.quad) > SAME_PLACE)) {
      chosen.push(box);
    }
  }

  return chosen.map(({quad, promise}) => ({
    quad: startingAt(quad, trueShape(quad, edges).aspect < 1 ? 0 : 1).map(
      ({x, y}) => ({
        x: (x + 0.5) * miniature.shrink,
        y: (y + 0.5) * miniature.shrink,
      }),
    ) as Quad,
    promise,
    printed: printedShare(quad, edges),
  }));
}
