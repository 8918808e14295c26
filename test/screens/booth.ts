// What the phone's camera sees: drawn cards, laid on a mat.

import sharp from 'sharp';
import {camera} from '../doubles/visionCamera';
import {drawing} from '../imaging/pictures';
import {createRandom} from '../vision/trigger/drawing/pixels';

export const BACK = 0;
const SIZE = {width: 480, height: 640};
const SEAL_STEP = 20;

/** A face is a seeded patchwork, with a seal whose red gives its number. */
function cardShapes(face: number, shift: number): string {
  const random = createRandom(face);
  const patches = Array.from({length: 80}, (_, at) => {
    const [x, y] = [12 + (at % 8) * 32, 12 + (at >> 3) * 36.7];
    const grey = Math.round(random(20, 250));
    return `<rect x="${x}" y="${y}" width="32" height="36.7" fill="rgb(${grey},${grey},${grey})"/>`;
  });
  return `<g transform="translate(${100 + shift} 124)">
    <rect width="280" height="391" rx="12" fill="#111"/>${patches.join('')}
    <circle cx="140" cy="195" r="56" fill="rgb(${(face + 1) * SEAL_STEP},90,160)"/>
  </g>`;
}

function boothPhoto(face: number | null, shift = 0): Promise<Buffer> {
  const card = face === null ? '' : cardShapes(face, shift);
  return drawing(
    SIZE,
    `<rect width="100%" height="100%" fill="#c8c4bc"/>${card}`,
  )
    .jpeg({quality: 92})
    .toBuffer();
}

/** Null empties the booth. `shift` is in pixels, of which 4.4 make a millimetre. */
export async function show(face: number | null, shift = 0): Promise<void> {
  const photo = await boothPhoto(face, shift);
  const grey = await sharp(photo).resize(96, 128).greyscale().raw().toBuffer();
  camera.show({width: 96, height: 128, grey}, photo);
}

export async function faceIn(output: Uint8Array): Promise<number> {
  const {data, info} = await sharp(output)
    .raw()
    .toBuffer({resolveWithObject: true});
  const red = data[((info.height >> 1) * info.width + (info.width >> 1)) * 3];
  return Math.round(red / SEAL_STEP) - 1;
}
