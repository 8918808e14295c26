'worklet';
import type {SkImage} from '@shopify/react-native-skia';
import type {Box} from '../../rules/layout/boxes';
import {between, hasPerspective} from '../../rules/layout/projection';
import {cornersOf, mapQuad, scaleQuad, sidesOf} from '../../rules/layout/quads';
import type {Quad} from '../../types/geometry';
import {FILTER_NEAREST, MIPMAP_NEAREST} from './skia';
import type {Studio} from './Studio';
import {makeImage} from './surface';

/** Beyond this, a linear filter skips so many pixels that fine print aliases. */
const MOST_LINEAR_REDUCTION = 1.8;

/** Pixels kept around the part, for the filter to read at its edges. */
const APRON = 2;

interface ImagePart {
  image: SkImage;
  /** In the image's pixels. */
  corners: Quad;
}

/** Of the part's pixels to one of the target's, where that is most. */
function reductionOf(corners: Quad, {width, height}: Box): number {
  const reductions = sidesOf(corners).map(
    ({x, y}, side) => Math.hypot(x, y) / (side % 2 ? height : width),
  );
  return Math.max(...reductions);
}

/** The scale of the largest mipmap that leaves less than `limit` to reduce. */
function mipmapScale(reduction: number, limit: number): number {
  return 2 ** -Math.max(0, Math.floor(Math.log2(reduction / limit)) + 1);
}

function span(
  values: number[],
  limit: number,
): [start: number, length: number] {
  const start = Math.max(0, Math.floor(Math.min(...values)) - APRON);
  const end = Math.min(limit, Math.ceil(Math.max(...values)) + APRON);
  return [start, Math.max(1, end - start)];
}

function copyFromMipmap(
  studio: Studio,
  {image, corners}: ImagePart,
  scale: number,
): ImagePart {
  // A mipmap's sides are rounded down, so its scale is not quite the same.
  const mipmapWidth = Math.max(1, Math.floor(image.width() * scale));
  const mipmapHeight = Math.max(1, Math.floor(image.height() * scale));
  const across = mipmapWidth / image.width();
  const down = mipmapHeight / image.height();
  const onMipmap = scaleQuad(corners, across, down);
  const [left, width] = span(
    onMipmap.map(({x}) => x),
    mipmapWidth,
  );
  const [top, height] = span(
    onMipmap.map(({y}) => y),
    mipmapHeight,
  );
  return {
    image: makeImage(studio, {width, height}, 'transparent', canvas => {
      canvas.translate(-left, -top);
      canvas.scale(across, down);
      canvas.drawImageOptions(image, 0, 0, FILTER_NEAREST, MIPMAP_NEAREST);
    }),
    corners: mapQuad(onMipmap, ({x, y}) => ({x: x - left, y: y - top})),
  };
}

/**
 * Keeps a card's print from turning into moiré. Skia takes a mipmap only at
 * each full halving, and none at all under perspective. Where it would choose
 * wrongly, this copies the part out of the right one, pixel for pixel.
 */
export function preshrink(
  studio: Studio,
  part: ImagePart,
  target: Box,
): ImagePart {
  const reduction = reductionOf(part.corners, target);
  const scale = mipmapScale(reduction, MOST_LINEAR_REDUCTION);
  const skiasOwnScale = hasPerspective(between(part.corners, cornersOf(target)))
    ? 1
    : mipmapScale(reduction, 2);
  return scale === skiasOwnScale ? part : copyFromMipmap(studio, part, scale);
}
