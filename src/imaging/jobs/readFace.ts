'worklet';
import {boxOf} from '../../rules/layout/boxes';
import {faceCutout} from '../../rules/layout/cutout';
import type {ColorImage, GreyImage, Size} from '../../types/geometry';
import type {Region} from '../../types/recipe';
import {decode, type EncodedImage} from '../drawing/decode';
import {drawPhoto, PAPER} from '../drawing/drawPhoto';
import type {Studio} from '../drawing/Studio';
import {makePixels} from '../drawing/surface';
import {planWarp} from '../drawing/warp';

interface FaceOrder {
  photo: EncodedImage;
  region: Region;
  size: Size;
}

function halveToGrey(
  {rgba, width: fullWidth}: ColorImage,
  {width, height}: Size,
): GreyImage {
  const luma = (at: number) =>
    0.299 * rgba[at] + 0.587 * rgba[at + 1] + 0.114 * rgba[at + 2];
  const row = fullWidth * 4;
  const grey = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = 2 * y * row + 8 * x;
      const sum = luma(at) + luma(at + 4) + luma(at + row) + luma(at + row + 4);
      grey[y * width + x] = Math.round(sum / 4);
    }
  }
  return {width, height, grey};
}

/**
 * A region in grey, stretched to a size. It is drawn twice as large and
 * averaged, so that fine print comes out alike however the card lay.
 */
export function readFace(
  studio: Studio,
  {photo, region, size}: FaceOrder,
): GreyImage {
  const source = decode(studio, photo);
  const {corners} = faceCutout(region, source.size);
  const doubled = boxOf({width: 2 * size.width, height: 2 * size.height});
  const warp = planWarp(studio, source, corners, doubled);
  const pixels = makePixels(studio, doubled, PAPER, canvas =>
    drawPhoto(studio, canvas, warp),
  );
  return halveToGrey(pixels, size);
}
