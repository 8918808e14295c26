'worklet';
import type {SkImage} from '@shopify/react-native-skia';
import {mapQuad, scaleQuad, sidesOf} from '../../rules/layout/quads';
import type {Quad, Size} from '../../types/geometry';
import {FILTER_NEAREST, MIPMAP_NEAREST} from './skia';
import type {Studio} from './Studio';
import {makeImage} from './surface';

/** Pixels kept around the part, for the filter to read at its edges. */
const APRON = 2;

export interface ImagePart {
  image: SkImage;
  /** In the image's pixels. */
  corners: Quad;
}

/** The most halvings that leave the part no smaller than its target. */
function mipmapScale(corners: Quad, target: Size): number {
  const ratios = sidesOf(corners).map(
    ({x, y}, side) =>
      Math.hypot(x, y) / (side % 2 ? target.height : target.width),
  );
  return 2 ** -Math.floor(Math.log2(Math.max(1, ...ratios)));
}

function span(
  values: number[],
  limit: number,
): [start: number, length: number] {
  const start = Math.max(0, Math.floor(Math.min(...values)) - APRON);
  const end = Math.min(
    Math.floor(limit),
    Math.ceil(Math.max(...values)) + APRON,
  );
  return [start, Math.max(1, end - start)];
}

/**
 * Skia uses no mipmaps under perspective, which turns a card's print into
 * moiré. This copies the part out of the right mipmap, pixel for pixel, so
 * that the warp which follows is still the only resampling.
 */
export function preshrink(
  studio: Studio,
  part: ImagePart,
  target: Size,
): ImagePart {
  const scale = mipmapScale(part.corners, target);
  if (scale === 1) {
    return part;
  }
  const corners = scaleQuad(part.corners, scale, scale);
  const [left, width] = span(
    corners.map(({x}) => x),
    part.image.width() * scale,
  );
  const [top, height] = span(
    corners.map(({y}) => y),
    part.image.height() * scale,
  );
  return {
    image: makeImage(studio, {width, height}, 'transparent', canvas => {
      canvas.translate(-left, -top);
      canvas.scale(scale, scale);
      canvas.drawImageOptions(part.image, 0, 0, FILTER_NEAREST, MIPMAP_NEAREST);
    }),
    corners: mapQuad(corners, ({x, y}) => ({x: x - left, y: y - top})),
  };
}
