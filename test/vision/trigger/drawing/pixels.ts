import type {GreyImage, Size} from '../../../../src/types/geometry';

export const clamp = (value: number, least: number, most: number): number =>
  value < least ? least : value > most ? most : value;

/** Repeatable numbers between two bounds. */
export type Random = (least: number, most: number) => number;

export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return (least, most) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return least + ((state >>> 0) / 0x100000000) * (most - least);
  };
}

export function paint(
  {width, height}: Size,
  greyAt: (x: number, y: number) => number,
): GreyImage {
  const grey = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      grey[y * width + x] = clamp(greyAt(x + 0.5, y + 0.5) + 0.5, 0, 255);
    }
  }
  return {grey, width, height};
}

/** The grey level between pixels; `u` and `v` run from 0 to 1. */
export function greyOf(
  {grey, width, height}: GreyImage,
  u: number,
  v: number,
): number {
  const x = clamp(u * width - 0.5, 0, width - 1.001);
  const y = clamp(v * height - 0.5, 0, height - 1.001);
  const at = (y | 0) * width + (x | 0);
  const right = x - (x | 0);
  const upper = grey[at] + (grey[at + 1] - grey[at]) * right;
  const lower =
    grey[at + width] + (grey[at + width + 1] - grey[at + width]) * right;
  return upper + (lower - upper) * (y - (y | 0));
}

export function defocus(image: GreyImage, pixels: number): GreyImage {
  const {width, height} = image;
  const offsets = [-pixels, 0, pixels];
  return paint(image, (x, y) => {
    let sum = 0;
    for (const down of offsets) {
      for (const across of offsets) {
        sum += greyOf(image, (x + across) / width, (y + down) / height);
      }
    }
    return sum / 9;
  });
}
