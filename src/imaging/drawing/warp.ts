'worklet';
import type {SkCanvas, SkImage, SkPaint} from '@shopify/react-native-skia';
import type {Box} from '../../rules/layout/boxes';
import {toStored} from '../../rules/layout/orientation';
import {between, type Projection} from '../../rules/layout/projection';
import {cornersOf, scaleQuad} from '../../rules/layout/quads';
import type {Quad} from '../../types/geometry';
import type {DecodedImage} from './decode';
import {displayP3ToSrgb} from './displayP3';
import {preshrink} from './preshrink';
import {FILTER_LINEAR, MIPMAP_NEAREST} from './skia';
import type {Studio} from './Studio';
import {within} from './surface';

export const WHOLE_IMAGE = cornersOf({x: 0, y: 0, width: 1, height: 1});

/** A part of an image, ready to be cropped, straightened and scaled in one draw. */
export interface Warp {
  source: DecodedImage;
  image: SkImage;
  projection: Projection;
  paint: SkPaint;
  box: Box;
}

/**
 * Plans to fill `box` with what lies inside `corners`, from 0 to 1 over the
 * upright image. This may draw, so call it before `makeImage`.
 */
export function planWarp(
  studio: Studio,
  source: DecodedImage,
  corners: Quad,
  box: Box,
): Warp {
  const {image, orientation} = source;
  const fullSize = {
    image,
    corners: scaleQuad(
      toStored(corners, orientation),
      image.width(),
      image.height(),
    ),
  };
  const part = preshrink(studio, fullSize, box);

  const paint = studio.own(studio.skia.Paint());
  if (source.needsP3Conversion) {
    paint.setColorFilter(displayP3ToSrgb(studio));
  }
  const projection = between(part.corners, cornersOf(box));
  return {source, image: part.image, projection, paint, box};
}

export function drawWarp(
  canvas: SkCanvas,
  {image, projection, paint, box}: Warp,
): void {
  within(canvas, box, () => {
    canvas.concat(projection);
    // The calls that take a source rectangle turn mipmaps off.
    canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST, paint);
  });
}
