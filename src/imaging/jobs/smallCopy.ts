'worklet';
import type {SkImage} from '@shopify/react-native-skia';
import {boxOf, limitLongSide} from '../../rules/layout/boxes';
import type {ColorImage} from '../../types/geometry';
import {DETECTION_SIZE} from '../../vision/edges/findOutline';
import {decode, type EncodedImage} from '../drawing/decode';
import {drawPhoto, PAPER} from '../drawing/drawPhoto';
import type {Studio} from '../drawing/Studio';
import {makeImage, makePixels} from '../drawing/surface';
import {planWarp, type Warp, WHOLE_IMAGE} from '../drawing/warp';

function planSmallCopy(studio: Studio, photo: EncodedImage): Warp {
  const source = decode(studio, photo);
  const box = boxOf(limitLongSide(source.size, DETECTION_SIZE));
  return planWarp(studio, source, WHOLE_IMAGE, box);
}

/** The whole photo, upright and in sRGB, for thumbnails and edge finding. */
export function drawSmallCopy(studio: Studio, photo: EncodedImage): SkImage {
  const warp = planSmallCopy(studio, photo);
  return makeImage(studio, warp.box, PAPER, canvas =>
    drawPhoto(studio, canvas, warp),
  );
}

/** The same picture as pixels. */
export function readSmallCopy(studio: Studio, photo: EncodedImage): ColorImage {
  const warp = planSmallCopy(studio, photo);
  return makePixels(studio, warp.box, PAPER, canvas =>
    drawPhoto(studio, canvas, warp),
  );
}
