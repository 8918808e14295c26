'worklet';
import type {SkCanvas} from '@shopify/react-native-skia';
import {boxOf} from '../../rules/layout/boxes';
import {unreadableInJob} from '../UnreadableImage';
import {ALPHA_OPAQUE} from './skia';
import {paintOf, type Studio} from './Studio';
import {readRgba, within} from './surface';
import {drawWarp, type Warp} from './warp';

/** Shows through a transparent photo, in its small copy and its output alike. */
export const PAPER = 'white';

function drawOnPaper(studio: Studio, canvas: SkCanvas, warp: Warp): void {
  const sheet = boxOf({width: warp.image.width(), height: warp.image.height()});
  within(canvas, warp.box, () => {
    canvas.concat(warp.projection);
    canvas.drawRect(sheet, paintOf(studio, PAPER));
  });
  drawWarp(canvas, warp);
}

/**
 * A phone decodes only as it draws, and on failure silently draws nothing. So
 * the photo has to fill a pinhole left in the middle of its box.
 */
function drawOpaque({skia}: Studio, canvas: SkCanvas, warp: Warp): void {
  const {x, y, width, height} = warp.box;
  const pinhole = {
    x: x + Math.floor(width / 2),
    y: y + Math.floor(height / 2),
    width: 1,
    height: 1,
  };
  within(canvas, pinhole, () => canvas.clear(skia.Color('transparent')));
  drawWarp(canvas, warp);
  const [, , , alpha] = readRgba(canvas, pinhole);
  if (alpha === 0) {
    throw unreadableInJob(warp.source.path);
  }
}

export function drawPhoto(studio: Studio, canvas: SkCanvas, warp: Warp): void {
  if (warp.source.image.getImageInfo().alphaType === ALPHA_OPAQUE) {
    drawOpaque(studio, canvas, warp);
  } else {
    drawOnPaper(studio, canvas, warp);
  }
}
