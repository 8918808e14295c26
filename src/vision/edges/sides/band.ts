'worklet';

import {startAt} from '../../../rules/layout/quads';
import type {Point, Quad, Size} from '../../../types/geometry';
import {GREEN, PIXELS_A_SAMPLE, RED_AND_BLUE, toChannels} from '../colours';
import type {Channels, Photo} from '../colours';
import {gap} from '../geometry/lines';
import {planeOf} from '../geometry/perspective';

/** A band is cut into slices across the side: these lie between its rounded corners... */
export const SIDE_SLICES = 24;
/** ...and these go on past each end. */
export const END_SLICES = 6;
export const ALL_SLICES = SIDE_SLICES + 2 * END_SLICES;
/** One slice at each end covers the rounded corner. */
const SLICES_CORNER_TO_CORNER = SIDE_SLICES + 2;
/** Where the side's first corner lies. */
export const CORNER_SLICE = END_SLICES - 1.5;
const FINEST_ROW_MM = 0.25;
const FINEST_ROW_PIXELS = 0.75;
/** Where in its row each of a sample's pixels is read, which evens out the pixel grid. */
const ROW_OFFSETS = [-0.125, 0.375, -0.375, 0.125];
const FIXED_ONE = 1 << 12;

/** Millimetres outside a side; negative is inside. */
interface Span {
  from: number;
  to: number;
}

/** The photo along one side, straightened. A sample's index is `slice * rows + row`, and rows run outwards. */
export interface Band {
  channels: Channels;
  rows: number;
  rowMm: number;
  firstRowMm: number;
  sliceMm: number;
  pointAt: (slice: number, row: number) => Point;
}

function sampleBand(
  photo: Photo,
  pointAt: Band['pointAt'],
  rows: number,
): Channels {
  const {pixels, width, height} = photo;
  const redAndBlue = new Int32Array(ALL_SLICES * rows);
  const green = new Int32Array(ALL_SLICES * rows);
  const outer = RED_AND_BLUE;
  const middle = GREEN;
  for (let pass = 0; pass < ALL_SLICES * PIXELS_A_SAMPLE; pass++) {
    const along = (pass + 0.5) / PIXELS_A_SAMPLE - 0.5;
    const offset = ROW_OFFSETS[pass % PIXELS_A_SAMPLE];
    const start = pointAt(along, offset);
    const stop = pointAt(along, offset + rows);
    // Whole numbers, because an interpreter is much slower with fractions.
    const stepX = Math.round(((stop.x - start.x) * FIXED_ONE) / rows) | 0;
    const stepY = Math.round(((stop.y - start.y) * FIXED_ONE) / rows) | 0;
    let fixedX = (start.x * FIXED_ONE) | 0;
    let fixedY = (start.y * FIXED_ONE) | 0;
    let pixel = 0;
    for (
      let at = Math.floor(pass / PIXELS_A_SAMPLE) * rows, end = at + rows;
      at < end;
      at++
    ) {
      const x = fixedX >> 12;
      const y = fixedY >> 12;
      // Past the photo's rim the last pixel repeats, so the rim is never an edge.
      if ((x | y) >= 0 && x < width && y < height) {
        pixel = pixels[y * width + x];
      }
      redAndBlue[at] += pixel & outer;
      green[at] += pixel & middle;
      fixedX += stepX;
      fixedY += stepY;
    }
  }
  return toChannels(photo, redAndBlue, green);
}

function bandAlong(
  photo: Photo,
  quad: Quad,
  sizeMm: Size,
  side: number,
  span: Span,
): Band {
  const plane = planeOf(startAt(quad, side));
  const lengthMm = side % 2 === 0 ? sizeMm.width : sizeMm.height;
  const depthMm = side % 2 === 0 ? sizeMm.height : sizeMm.width;
  const pixelsAMm = gap(plane(0.5, 0), plane(0.5, 1 / depthMm));
  const rowMm = Math.min(
    1,
    Math.max(FINEST_ROW_MM, FINEST_ROW_PIXELS / pixelsAMm),
  );
  const rows = Math.ceil((span.to - span.from) / rowMm);
  const pointAt = (slice: number, row: number) =>
    plane(
      0.5 + (slice - (ALL_SLICES - 1) / 2) / SLICES_CORNER_TO_CORNER,
      -(span.from + row * rowMm) / depthMm,
    );
  return {
    channels: sampleBand(photo, pointAt, rows),
    rows,
    rowMm,
    firstRowMm: span.from,
    sliceMm: lengthMm / SLICES_CORNER_TO_CORNER,
    pointAt,
  };
}

/** `sizeMm` is the size that the outline is taken to have, its first side being the width. */
export function bandsAround(
  photo: Photo,
  quad: Quad,
  sizeMm: Size,
  span: Span,
): Band[] {
  return quad.map((_, side) => bandAlong(photo, quad, sizeMm, side, span));
}
