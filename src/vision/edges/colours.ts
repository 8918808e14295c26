'worklet';

import type {ColorImage, Size} from '../../types/geometry';

/** How many pixels are added up for one sample. */
export const PIXELS_A_SAMPLE = 4;
/** Red and blue sit 16 bits apart in a pixel, so one addition sums both. */
export const RED_AND_BLUE = 0xff00ff;
export const GREEN = 0xff00;

/** About the gap between two samples of one plain surface. */
export const COLOUR_NOISE = 10;

export interface Photo extends Size {
  /** One number a pixel, with red in the lowest byte. */
  pixels: Int32Array;
  /** From a sample's sum in one channel to its level. */
  levels: Int16Array;
}

/** Brightness and two colour differences. A shadow mostly moves the first. */
export interface Channels {
  luma: Int16Array;
  rose: Int16Array;
  azure: Int16Array;
}

export type Colour = [luma: number, rose: number, azure: number];

/** Steep among the darks, where a black border differs from a dark mat by a few values. */
function levelCurve(): Int16Array {
  const levels = new Int16Array(256 * PIXELS_A_SAMPLE);
  for (let total = 0; total < levels.length; total++) {
    levels[total] = 1200 * ((total / PIXELS_A_SAMPLE + 5) / 260) ** 0.55;
  }
  return levels;
}

export function openPhoto({rgba, width, height}: ColorImage): Photo {
  const aligned = rgba.byteOffset % 4 === 0 ? rgba : new Uint8Array(rgba);
  const pixels = new Int32Array(
    aligned.buffer,
    aligned.byteOffset,
    width * height,
  );
  return {pixels, levels: levelCurve(), width, height};
}

export function toChannels(
  {levels}: Photo,
  redAndBlueSums: Int32Array,
  greenSums: Int32Array,
): Channels {
  const count = greenSums.length;
  const luma = new Int16Array(count);
  const rose = new Int16Array(count);
  const azure = new Int16Array(count);
  for (let at = 0; at < count; at++) {
    const both = redAndBlueSums[at];
    const red = levels[both & 0xffff];
    const green = levels[greenSums[at] >> 8];
    const blue = levels[both >> 16];
    luma[at] = (red + green + green + blue) >> 2;
    rose[at] = (red - green) >> 1;
    azure[at] = (blue + blue - red - green) >> 2;
  }
  return {luma, rose, azure};
}

/** How unlike two samples of the same channels are. */
export function sampleGap(
  {luma, rose, azure}: Channels,
  a: number,
  b: number,
): number {
  const l = luma[a] - luma[b];
  const r = rose[a] - rose[b];
  const z = azure[a] - azure[b];
  return (l < 0 ? -l : l) + (r < 0 ? -r : r) + (z < 0 ? -z : z);
}

export function colourGap(a: Colour, b: Colour): number {
  return Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) + Math.abs(a[2] - b[2]);
}

/** What is left of the gap between two colours once the brighter is dimmed to match. */
export function hueGap(a: Colour, b: Colour): number {
  const gain = (a[0] + 50) / (b[0] + 50);
  return (
    (Math.abs(a[1] - b[1] * gain) + Math.abs(a[2] - b[2] * gain)) /
    Math.max(1, gain)
  );
}

export function colourAt(
  {pixels, levels, width, height}: Photo,
  x: number,
  y: number,
): Colour {
  const row = Math.max(0, Math.min(height - 1, y | 0));
  const pixel = pixels[row * width + Math.max(0, Math.min(width - 1, x | 0))];
  const red = levels[(pixel & 255) * PIXELS_A_SAMPLE];
  const green = levels[((pixel >> 8) & 255) * PIXELS_A_SAMPLE];
  const blue = levels[((pixel >> 16) & 255) * PIXELS_A_SAMPLE];
  return [
    (red + green + green + blue) >> 2,
    (red - green) >> 1,
    (blue + blue - red - green) >> 2,
  ];
}
