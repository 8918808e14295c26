'worklet';

import type {Point} from '../../types/geometry';
import {ALL_SLICES, END_SLICES} from './band';
import type {Edge} from './candidates';
import type {CardEdge} from './cardEdges';
import {colourGap, PIXELS_A_SAMPLE} from './colours';
import type {Colour, Photo} from './colours';
import {weigh} from './evidence';
import type {Evidence} from './evidence';
import {CARD_WEIGHTS} from './weights';

/** How plainly two edges show, each on its own line, a distance past the corner that they make. */
export function showsPast(
  arriving: Edge,
  leaving: Edge,
  pastMm: number,
): number {
  const cornerSlice = END_SLICES - 1.5;
  const fromEnd =
    cornerSlice - (leaving.trace.outMm + pastMm) / arriving.band.sliceMm;
  const fromStart =
    cornerSlice - (arriving.trace.outMm + pastMm) / leaving.band.sliceMm;
  return (
    (arriving.trace.shows[ALL_SLICES - 1 - Math.max(0, Math.round(fromEnd))] +
      leaving.trace.shows[Math.max(0, Math.round(fromStart))]) /
    2
  );
}

function colourAt(
  {pixels, levels, width, height}: Photo,
  x: number,
  y: number,
): Colour {
  const pixel =
    pixels[
      Math.max(0, Math.min(height - 1, y | 0)) * width +
        Math.max(0, Math.min(width - 1, x | 0))
    ];
  const red = levels[(pixel & 255) * PIXELS_A_SAMPLE];
  const green = levels[((pixel >> 8) & 255) * PIXELS_A_SAMPLE];
  const blue = levels[((pixel >> 16) & 255) * PIXELS_A_SAMPLE];
  return [
    (red + green + green + blue) >> 2,
    (red - green) >> 1,
    (blue + blue - red - green) >> 2,
  ];
}

/** From 1 when the corner's tip has the ground's colour, as on a die-cut card, to -1 when it has the border's. */
function roundness(
  photo: Photo,
  arriving: CardEdge,
  leaving: CardEdge,
  corner: Point,
  pixelsAMm: number,
): number {
  const inX = (leaving.trace.line.dx - arriving.trace.line.dx) * pixelsAMm;
  const inY = (leaving.trace.line.dy - arriving.trace.line.dy) * pixelsAMm;
  const tip = colourAt(photo, corner.x + inX, corner.y + inY);
  const fromBorder = Math.min(
    colourGap(tip, arriving.inside),
    colourGap(tip, leaving.inside),
  );
  const fromGround = Math.min(
    colourGap(tip, arriving.outside),
    colourGap(tip, leaving.outside),
  );
  return (fromBorder - fromGround) / (fromBorder + fromGround + 20);
}

export function judgeCardCorner(
  photo: Photo,
  arriving: CardEdge,
  leaving: CardEdge,
  corner: Point,
  pixelsAMm: number,
): Evidence {
  return weigh(
    {
      stopsShort:
        1 -
        (showsPast(arriving, leaving, -4) + showsPast(arriving, leaving, -7)) /
          2,
      runsOn:
        (showsPast(arriving, leaving, 2) + showsPast(arriving, leaving, 5)) / 2,
      bordersDiffer: Math.log(
        1 + colourGap(arriving.inside, leaving.inside) / 30,
      ),
      groundsDiffer: Math.log(
        1 + colourGap(arriving.outside, leaving.outside) / 30,
      ),
      widthsDiffer: Math.min(
        1.5,
        Math.abs(arriving.borderMm - leaving.borderMm),
      ),
      strengthsDiffer: Math.abs(
        Math.log(arriving.trace.strength / leaving.trace.strength),
      ),
      rounded: roundness(photo, arriving, leaving, corner, 0.4 * pixelsAMm),
      hollow: roundness(photo, arriving, leaving, corner, 1.6 * pixelsAMm),
    },
    CARD_WEIGHTS,
  );
}
