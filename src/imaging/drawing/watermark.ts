'worklet';
import type {SkCanvas, SkTypeface} from '@shopify/react-native-skia';
import {placeWatermark} from '../../rules/layout/outputLayout';
import type {Size} from '../../types/geometry';
import type {Style} from '../../types/recipe';
import {decode, type EncodedImage} from './decode';
import {JOIN_ROUND, PAINT_STROKE} from './skia';
import {paintOf, type Studio} from './Studio';
import {within} from './surface';
import {drawWarp, planWarp, WHOLE_IMAGE} from './warp';

/** Text is set at one size and scaled, so a thumbnail matches its output. */
const FONT_SIZE = 200;
/** A dark rim around white letters keeps them legible on any background. */
const RIM = FONT_SIZE * 0.045;

export type Watermark =
  {text: string; typeface: SkTypeface} | {logo: EncodedImage};

interface Page {
  canvas: SkCanvas;
  output: Size;
  style: Style;
}

function drawText(
  studio: Studio,
  {canvas, output, style}: Page,
  text: string,
  typeface: SkTypeface,
): void {
  const font = studio.own(studio.skia.Font(typeface, FONT_SIZE));
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const ink = font.measureText(text);
  if (ink.width === 0) {
    return;
  }
  const mark = {width: ink.width + 2 * RIM, height: ink.height + 2 * RIM};
  const box = placeWatermark(mark, output, style);

  const rim = paintOf(studio, '#212121');
  rim.setStyle(PAINT_STROKE);
  rim.setStrokeJoin(JOIN_ROUND);
  rim.setStrokeWidth(2 * RIM);
  // Faded as one layer, or the rim would show through the letters.
  const fade = paintOf(studio, 'black');
  fade.setAlphaf(style.watermarkOpacity / 100);

  within(canvas, box, () => {
    canvas.saveLayer(fade);
    canvas.translate(box.x, box.y);
    canvas.scale(box.width / mark.width, box.height / mark.height);
    for (const paint of [rim, paintOf(studio, 'white')]) {
      canvas.drawText(text, RIM - ink.x, RIM - ink.y, paint, font);
    }
  });
}

function drawLogo(
  studio: Studio,
  {canvas, output, style}: Page,
  encoded: EncodedImage,
): void {
  const logo = decode(studio, encoded);
  const box = placeWatermark(logo.size, output, style);
  const warp = planWarp(studio, logo, WHOLE_IMAGE, box);
  warp.paint.setAlphaf(style.watermarkOpacity / 100);
  drawWarp(canvas, warp);
}

export function drawWatermark(
  studio: Studio,
  page: Page,
  watermark: Watermark,
): void {
  if ('logo' in watermark) {
    drawLogo(studio, page, watermark.logo);
  } else {
    drawText(studio, page, watermark.text, watermark.typeface);
  }
}
