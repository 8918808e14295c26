'worklet';

import type {GreyImage} from '../../types/geometry';

/** A rectangle in pixels, turned by `angle` radians about its centre (x, y). */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

/** The grey levels in a box of any size, as COLUMNS by ROWS cells. */
export type Patch = Uint8Array;

export const COLUMNS = 24;
export const ROWS = 32;

export function wholeBox({width, height}: GreyImage): Box {
  return {x: width / 2, y: height / 2, width, height, angle: 0};
}

export function scaleBox(box: Box, factor: number): Box {
  return {...box, width: box.width * factor, height: box.height * factor};
}

/** Moves a box along its own sides, by pixels. */
export function shiftBox(box: Box, across: number, down: number): Box {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  return {
    ...box,
    x: box.x + across * cos - down * sin,
    y: box.y + across * sin + down * cos,
  };
}

/**
 * Reads a box, with `margin` more cells on every side. Positions are counted in
 * 256ths of a pixel, since whole numbers are much faster without a JIT.
 */
export function readPatch(image: GreyImage, box: Box, margin = 0): Patch {
  const {grey, width, height} = image;
  const columns = COLUMNS + 2 * margin;
  const rows = ROWS + 2 * margin;
  const cellWidth = box.width / COLUMNS;
  const cellHeight = box.height / ROWS;
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const stepX = Math.round(256 * cellWidth * cos) | 0;
  const stepY = Math.round(256 * cellWidth * sin) | 0;
  const lastX = 256 * (width - 1) - 1;
  const lastY = 256 * (height - 1) - 1;
  const across = ((1 - columns) / 2) * cellWidth;
  const patch = new Uint8Array(columns * rows);
  for (let row = 0, cell = 0; row < rows; row++) {
    const down = (row + (1 - rows) / 2) * cellHeight;
    let x = (256 * (box.x - 0.5 + across * cos - down * sin)) | 0;
    let y = (256 * (box.y - 0.5 + across * sin + down * cos)) | 0;
    for (const end = cell + columns; cell < end; x += stepX, y += stepY) {
      const inX = x < 0 ? 0 : x > lastX ? lastX : x;
      const inY = y < 0 ? 0 : y > lastY ? lastY : y;
      const at = (inY >> 8) * width + (inX >> 8);
      const right = inX & 255;
      const left = 256 - right;
      const upper = grey[at] * left + grey[at + 1] * right;
      const lower = grey[at + width] * left + grey[at + width + 1] * right;
      patch[cell++] =
        (upper + (((lower - upper) * (inY & 255)) >> 8) + 128) >> 8;
    }
  }
  return patch;
}
