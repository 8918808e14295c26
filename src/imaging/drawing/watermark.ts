'worklet';
import type {SkTypeface} from '@shopify/react-native-skia';
import {placeWatermark} from '../../rules/layout/outputLayout';
import type {Size} from '../../types/geometry';
import type {Style} from '../../types/recipe';
import {decode, type EncodedImage} from './decode';
import {JOIN_ROUND, PAINT_STROKE} from './skia';
import {paintOf, type Studio} from './Studio';
import {type Draw, within} from './surface';
import {drawWarp, planWarp, WHOLE_IMAGE} from './warp';

/** Text is set at one size and scaled, so a thumbnail matches its output. */
const FONT_SIZE = 200;
/** A dark rim around white letters keeps them legible on any background. */
const RIM = FONT_SIZE * 0.045;

interface Lettering {
  text: string;
  typeface: SkTypeface;
}

export type Watermark = Lettering | {logo: EncodedImage};

interface Page {
  output: Size;
  style: Style;
}

function planText(
  studio: Studio,
  {text, typeface}: Lettering,
  {output, style}: Page,
): Draw | null {
  const font = studio.own(studio.skia.Font(typeface, FONT_SIZE));
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const ink = font.measureText(text);
  if (ink.width === 0) {
    return null;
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

  return canvas =>
    within(canvas, box, () => {
      canvas.saveLayer(fade);
      canvas.translate(box.x, box.y);
      canvas.scale(box.width / mark.width, box.height / mark.height);
      for (const paint of [rim, paintOf(studio, 'white')]) {
        canvas.drawText(text, RIM - ink.x, RIM - ink.y, paint, font);
      }
    });
}

function planLogo(
  studio: Studio,
  encoded: EncodedImage,
  {output, style}: Page,
): Draw {
  const logo = decode(studio, encoded);
  const box = placeWatermark(logo.size, output, style);
  const warp = planWarp(studio, logo, WHOLE_IMAGE, box);
  warp.paint.setAlphaf(style.watermarkOpacity / 100);
  return canvas => drawWarp(canvas, warp);
}

/** Null for text that is all spaces. */
export function planWatermark(
  studio: Studio,
  watermark: Watermark,
  page: Page,
): Draw | null {
  return 'logo' in watermark
    ? planLogo(studio, watermark.logo, page)
    : planText(studio, watermark, page);
}
