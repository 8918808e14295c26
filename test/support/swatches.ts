// Tiny photos of one colour each, which say their number after any processing.

import sharp from 'sharp';

const LEVELS = 12;
const STEP = 20;

export function swatch(number: number): Promise<Buffer> {
  const [r, g, b] = [1, LEVELS, LEVELS ** 2].map(
    unit => STEP + (Math.floor(number / unit) % LEVELS) * STEP,
  );
  return sharp({
    create: {width: 24, height: 32, channels: 3, background: {r, g, b}},
  })
    .jpeg({quality: 95})
    .toBuffer();
}

export async function numberOf(picture: Uint8Array): Promise<number> {
  const {data, info} = await sharp(picture)
    .raw()
    .toBuffer({resolveWithObject: true});
  const middle =
    ((info.height >> 1) * info.width + (info.width >> 1)) * info.channels;
  return [0, 1, 2].reduce(
    (number, channel) =>
      number +
      Math.round(data[middle + channel] / STEP - 1) * LEVELS ** channel,
    0,
  );
}

export const upTo = (count: number) =>
  Array.from({length: count}, (_, at) => at + 1);
