/** From 0 to 1 across and down the upright photo, unless a name says pixels. */
export interface Point {
  x: number;
  y: number;
}

/** A card's corners, clockwise from the one nearest the photo's top left. */
export type Quad = [Point, Point, Point, Point];

/** From 0 to 1 over the upright photo. */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** In pixels, or in points on screen. */
export interface Size {
  width: number;
  height: number;
}

/** One byte a pixel, row by row. */
export interface GreyImage extends Size {
  grey: Uint8Array;
}

/** Four bytes a pixel, row by row. */
export interface ColorImage extends Size {
  rgba: Uint8Array;
}

export type CardShape = 'standard' | 'yugioh' | 'topLoader' | 'slab';
