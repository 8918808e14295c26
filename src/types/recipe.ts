import type {Quad, Rect} from './geometry';

/** Clockwise. */
export type QuarterTurns = 0 | 1 | 2 | 3;

export type WatermarkPosition =
  'topLeft' | 'topRight' | 'center' | 'bottomLeft' | 'bottomRight';

export interface Style {
  /** `#rrggbb`, in lower case. */
  bgColor: string;
  /** The longer side, in pixels. */
  outputSize: number;
  /** `card` takes the proportions of the picture and its padding. */
  outputShape: 'square' | 'card';
  /** On each side, as a share of the output size. */
  paddingPct: number;
  watermarkType: 'none' | 'text' | 'image';
  watermarkText: string | null;
  /** Relative to the app's folder. */
  watermarkImagePath: string | null;
  watermarkPos: WatermarkPosition;
  /** From 10 to 100. */
  watermarkOpacity: number;
  /** The watermark's width, as a share of the output's. */
  watermarkSizePct: number;
}

export interface CardRegion {
  outline: Quad;
  /** Short side over long. It settles only what a steep view leaves open. */
  expectedRatio?: number;
}

/** The part of a photo to keep: a crop as it is, or a card to straighten. */
export type Region = {crop: Rect} | CardRegion;

/** With the photo, all that an image depends on. */
export interface Recipe {
  region: Region;
  turns: QuarterTurns;
  style: Style;
}
