'worklet';
import type {SkImage} from '@shopify/react-native-skia';
import {pictureCutout} from '../../rules/layout/cutout';
import {layOutOutput} from '../../rules/layout/outputLayout';
import type {Recipe} from '../../types/recipe';
import {decode, type EncodedImage} from '../drawing/decode';
import type {Studio} from '../drawing/Studio';
import {makeImage} from '../drawing/surface';
import {drawPhoto} from '../drawing/drawPhoto';
import {planWarp} from '../drawing/warp';
import {planWatermark, type Watermark} from '../drawing/watermark';

interface OutputOrder {
  photo: EncodedImage;
  recipe: Recipe;
  watermark: Watermark | null;
}

/** Crops or straightens, fits, centres on the background and watermarks. */
export function drawOutput(
  studio: Studio,
  {photo, recipe, watermark}: OutputOrder,
): SkImage {
  const {style} = recipe;
  const source = decode(studio, photo);
  const {corners, ratio} = pictureCutout(recipe, source.size);
  const {output, picture} = layOutOutput(ratio, style);
  const warp = planWarp(studio, source, corners, picture);
  const drawWatermark =
    watermark && planWatermark(studio, watermark, {output, style});

  return makeImage(studio, output, style.bgColor, canvas => {
    drawPhoto(studio, canvas, warp);
    drawWatermark?.(canvas);
  });
}
