'worklet';

import type {Size} from '../../../types/geometry';
import {GREEN, RED_AND_BLUE, toChannels} from '../colours';
import type {Channels, Photo} from '../colours';

const MINIATURE_AREA = 56000;

export interface Miniature extends Size, Channels {
  /** Photo pixels to one of these. */
  shrink: number;
}

/** For each cell of a row or column, the photo pixel that lies `share` of the way through it. */
function pixelsAt(share: number, cells: number, shrink: number): Int32Array {
  return new Int32Array(cells).map((_, cell) => (cell + share) * shrink);
}

/** Four pixels a cell, none sharing a row or column, smooth an edge nearly as well as all of them. */
export function miniatureOf(photo: Photo): Miniature {
  const {pixels} = photo;
  const shrink = Math.max(1, Math.sqrt(pixels.length / MINIATURE_AREA));
  const width = Math.floor(photo.width / shrink);
  const height = Math.floor(photo.height / shrink);
  const [xa, xb, xc, xd] = [3, 7, 1, 5].map(eighths =>
    pixelsAt(eighths / 8, width, shrink),
  );
  const [ya, yb, yc, yd] = [1, 3, 5, 7].map(eighths =>
    pixelsAt(eighths / 8, height, shrink),
  );
  const redAndBlue = new Int32Array(width * height);
  const green = new Int32Array(width * height);
  const outer = RED_AND_BLUE;
  const middle = GREEN;
  for (let y = 0, at = 0; y < height; y++) {
    const rowA = ya[y] * photo.width;
    const rowB = yb[y] * photo.width;
    const rowC = yc[y] * photo.width;
    const rowD = yd[y] * photo.width;
    for (let x = 0; x < width; x++, at++) {
      const a = pixels[rowA + xa[x]];
      const b = pixels[rowB + xb[x]];
      const c = pixels[rowC + xc[x]];
      const d = pixels[rowD + xd[x]];
      redAndBlue[at] = (a & outer) + (b & outer) + (c & outer) + (d & outer);
      green[at] = (a & middle) + (b & middle) + (c & middle) + (d & middle);
    }
  }
  const {luma, rose, azure} = toChannels(photo, redAndBlue, green);
  return {luma, rose, azure, width, height, shrink};
}
