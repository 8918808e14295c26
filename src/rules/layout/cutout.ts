'worklet';
import type {Quad, Rect, Size} from '../../types/geometry';
import type {
  CardRegion,
  QuarterTurns,
  Recipe,
  Region,
} from '../../types/recipe';
import {fromUnitSquare, project} from './projection';
import {
  cornersOf,
  isConvex,
  mapQuad,
  scaleQuad,
  sidesOf,
  startAt,
} from './quads';
import {trueRatio} from './trueRatio';

/** Real photo kept around an outline, as a share of the card's short side. */
const CARD_MARGIN = 0.03;

/** The part of a photo that becomes a rectangular picture. */
interface Cutout {
  /** From 0 to 1 over the photo, clockwise from the picture's top left. */
  corners: Quad;
  /** The picture's width divided by its height. */
  ratio: number;
}

function fromCrop({x, y, w, h}: Rect, photo: Size): Cutout {
  return {
    corners: cornersOf({x, y, width: w, height: h}),
    ratio: (w * photo.width) / (h * photo.height),
  };
}

/** Straightens by the smallest turn, so the card stays the way it lay. */
function fromOutline(
  {outline, expectedRatio}: CardRegion,
  photo: Size,
): Cutout {
  const inPixels = scaleQuad(outline, photo.width, photo.height);
  const tilts = sidesOf(inPixels).map(({x, y}) => Math.abs(Math.atan2(y, x)));
  const topLeft = tilts.indexOf(Math.min(...tilts));
  return {
    corners: startAt(outline, topLeft),
    ratio: trueRatio(startAt(inPixels, topLeft), photo, expectedRatio),
  };
}

function fromRegion(region: Region, photo: Size): Cutout {
  const cutout =
    'crop' in region
      ? fromCrop(region.crop, photo)
      : fromOutline(region, photo);
  if (!isConvex(cutout.corners)) {
    throw new RangeError('These corners do not enclose a card.');
  }
  return cutout;
}

/** The margin is measured on the card's own plane, so it comes out even. */
function withMargin({corners, ratio}: Cutout): Cutout {
  const down = CARD_MARGIN * Math.min(ratio, 1);
  const across = down / ratio;
  const grown = {
    x: -across,
    y: -down,
    width: 1 + 2 * across,
    height: 1 + 2 * down,
  };
  const cardToPhoto = fromUnitSquare(corners);
  return {
    corners: mapQuad(cornersOf(grown), corner => project(corner, cardToPhoto)),
    ratio: (ratio * grown.width) / grown.height,
  };
}

function turn({corners, ratio}: Cutout, turns: QuarterTurns): Cutout {
  return {
    corners: startAt(corners, 4 - turns),
    ratio: turns % 2 === 0 ? ratio : 1 / ratio,
  };
}

/** What a listing shows: a crop as it is, or a card with a margin. */
export function pictureCutout(
  {region, turns}: Pick<Recipe, 'region' | 'turns'>,
  photo: Size,
): Cutout {
  const cutout = fromRegion(region, photo);
  return turn('crop' in region ? cutout : withMargin(cutout), turns);
}

/** What photos are compared by: a crop as it is, or a bare card stood up. */
export function faceCutout(region: Region, photo: Size): Cutout {
  const cutout = fromRegion(region, photo);
  return 'outline' in region && cutout.ratio > 1 ? turn(cutout, 1) : cutout;
}
