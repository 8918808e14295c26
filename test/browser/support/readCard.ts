import sharp from 'sharp';
import {decodeMark, GEM_COUNT} from '../../../dev/booth/cards/mark';
import type {Face} from '../../../dev/booth/types';

interface Pixel {
  x: number;
  y: number;
}

/** How far a gem's channels stand apart, at least, after JPEG has dulled them. */
const VIVID = 70;
const STEEPEST_UPRIGHT = Math.tan((10 * Math.PI) / 180);

function gemOf(red: number, green: number, blue: number) {
  if (Math.min(red, blue) - green > VIVID) {
    return '1';
  }
  return blue - red > VIVID ? '0' : '?';
}

function centreOf(pixels: Pixel[]): Pixel {
  const mean = (axis: keyof Pixel) =>
    pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  return {x: mean('x'), y: mean('y')};
}

function spanOf(pixels: Pixel[], axis: keyof Pixel) {
  const values = pixels.map(pixel => pixel[axis]).sort((a, b) => a - b);
  return {from: values[0], length: values[values.length - 1] - values[0]};
}

/** The centres of the first and last gems, or null unless the row is level. */
function endsOfRow(magenta: Pixel[]): [Pixel, Pixel] | null {
  const {from, length} = spanOf(magenta, 'x');
  const gem = (0.8 * length) / GEM_COUNT;
  const first = centreOf(magenta.filter(({x}) => x <= from + gem));
  const last = centreOf(magenta.filter(({x}) => x >= from + length - gem));
  const rise = spanOf(magenta, 'y').length - gem;
  return rise < STEEPEST_UPRIGHT * length ? [first, last] : null;
}

/**
 * Which practice card and side a picture shows, from its bytes or its path.
 * Rejects unless there is one card, upright and at least 300 px high.
 */
export async function readCard(picture: Uint8Array | string): Promise<Face> {
  const {data, info} = await sharp(picture)
    .raw()
    .toBuffer({resolveWithObject: true});
  const gemAt = (x: number, y: number) => {
    const at = (Math.round(y) * info.width + Math.round(x)) * info.channels;
    return gemOf(data[at], data[at + 1], data[at + 2]);
  };

  const magenta: Pixel[] = [];
  for (let y = 0; y < info.height; y++) {
    for (let x = 0; x < info.width; x++) {
      if (gemAt(x, y) === '1') {
        magenta.push({x, y});
      }
    }
  }
  if (!magenta.length) {
    throw new Error('The picture shows no practice card.');
  }
  const ends = endsOfRow(magenta);
  if (!ends) {
    throw new Error('The card is not upright: it is tilted or on its side.');
  }

  const [first, last] = ends;
  const gems = Array.from({length: GEM_COUNT}, (_, index) => {
    const share = index / (GEM_COUNT - 1);
    return gemAt(
      first.x + (last.x - first.x) * share,
      first.y + (last.y - first.y) * share,
    );
  }).join('');
  if (gems.includes('?')) {
    throw new Error(`The card's mark is covered or too small: ${gems}`);
  }
  const face = decodeMark(gems);
  if (!face) {
    throw new Error('The card is not upright: it is upside down or mirrored.');
  }
  return face;
}
