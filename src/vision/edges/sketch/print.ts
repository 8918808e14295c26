'worklet';

import type {Point, Quad} from '../../../types/geometry';
import {quadArea} from '../geometry/lines';
import {planeOf} from '../geometry/perspective';
import type {EdgeMap} from './edgeMap';

/** Ink makes slopes this steep; the weave of paper or cloth seldom does. */
const INK_SLOPE = 120;

/** The share of some spots, given from 0 to 1 over an outline, that have print close by. */
export function printedAround(
  quad: Quad,
  spots: Point[],
  {slope, width}: EdgeMap,
): number {
  const plane = planeOf(quad);
  const radius = Math.ceil(Math.sqrt(quadArea(quad)) / 16);
  const printed = spots.filter(spot => {
    const {x, y} = plane(spot.x, spot.y);
    const centre = Math.round(y) * width + Math.round(x);
    for (let step = -radius; step <= radius; step++) {
      if (
        slope[centre + step] > INK_SLOPE ||
        slope[centre + step * width] > INK_SLOPE
      ) {
        return true;
      }
    }
    return false;
  });
  return printed.length / spots.length;
}

/** A card is printed nearly to its edge. A sheet of paper or a tray is blank there, even with a card in its middle. */
export function printedNearRim(quad: Quad, edges: EdgeMap): number {
  const ring = [0.13, 0.28, 0.43, 0.58, 0.73].flatMap(along => [
    {x: along, y: 0.13},
    {x: 0.87, y: along},
    {x: 1 - along, y: 0.87},
    {x: 0.13, y: 1 - along},
  ]);
  return printedAround(quad, ring, edges);
}
