import type {GreyImage} from '../../../../src/types/geometry';
import {createRandom, greyOf, paint} from './pixels';

const CARD = {width: 63, height: 88};
const MAT = {width: 128, height: 128};

function blotches(seed: number, width: number, height: number): GreyImage {
  const random = createRandom(seed);
  return paint({width, height}, () => random(0, 255));
}

const onBorder = (x: number, y: number) => x < 3 || x > 60 || y < 3 || y > 85;

/** Fronts share their border, frame and lines of text. Only the art differs. */
export function front(seed: number): GreyImage {
  const art = blotches(seed, 9, 12);
  return paint(CARD, (x, y) => {
    if (onBorder(x, y)) {
      return 20;
    }
    if (x < 6 || x > 57 || y < 10 || y > 81 || (y > 48 && y < 54)) {
      return 150;
    }
    const text = y % 5 < 2 && x > 9 && x < 50 ? 90 : 215;
    return y < 48 ? greyOf(art, x / CARD.width, y / CARD.height) : text;
  });
}

const swirl = blotches(1000, 8, 11);

export const BACK = paint(CARD, (x, y) => {
  const ground = Math.hypot((x - 31.5) / 22, (y - 44) / 33) < 1 ? 110 : 40;
  const title = Math.abs(y - 30) < 4 && Math.abs(x - 31.5) < 15 && x % 6 < 4;
  const print = title
    ? 230
    : ground + 0.3 * greyOf(swirl, x / CARD.width, y / CARD.height);
  return onBorder(x, y) ? 20 : print;
});

export const BLANK = paint(CARD, () => 235);

export const plainMat = (grey: number): GreyImage => paint(MAT, () => grey);

const overMat = (pattern: GreyImage, strength: number) =>
  paint(
    MAT,
    (x, y) =>
      120 + strength * (greyOf(pattern, x / MAT.width, y / MAT.height) - 128),
  );

export const WOOD = overMat(blotches(2000, 50, 4), 0.35);
export const PLAYMAT = overMat(blotches(3000, 23, 29), 0.4);

export const darken = (print: GreyImage): GreyImage => ({
  ...print,
  grey: print.grey.map(grey => 14 + grey * 0.3),
});
