import {beforeEach, expect, test} from '@jest/globals';
import fs from 'node:fs';
import sharp from 'sharp';
import {shrinkPhoto} from '../../src/imaging/images';
import {phone} from '../doubles/phone';
import {
  BLUE,
  expectColors,
  GREEN,
  type Color,
  look,
  luma,
  quarters,
  RED,
  render,
  store,
  YELLOW,
} from './pictures';

const PHOTO = 'photo.jpg';
const isLit = (color: Color) => luma(color) > 35;

beforeEach(() =>
  store(
    PHOTO,
    quarters({width: 1200, height: 1600})
      .withExif({IFD0: {Artist: 'A seller'}})
      .jpeg(),
  ),
);

test('a picture is fitted inside the padding and centred on a square', async () => {
  const output = await render(PHOTO, {
    outputShape: 'square',
    outputSize: 800,
    paddingPct: 10,
  });
  expect(output).toMatchObject({width: 800, height: 800});
  expect(output.boundsOf(isLit)).toEqual({
    x: 160,
    y: 80,
    width: 480,
    height: 640,
  });
});

test('the background has the colour of the style', async () => {
  const output = await render(PHOTO, {bgColor: '#8040c0', paddingPct: 10});
  expectColors(output.corners(), Array(4).fill([0x80, 0x40, 0xc0]), 2);
});

test('a card-shaped output has equal padding all round', async () => {
  const output = await render(PHOTO, {outputSize: 800, paddingPct: 10});
  expect(output).toMatchObject({width: 640, height: 800});
  expect(output.boundsOf(isLit)).toEqual({
    x: 80,
    y: 80,
    width: 480,
    height: 640,
  });
});

test.each([333, 421, 801, 1999])(
  'with no padding a card-shaped output of %i px has no border',
  async outputSize => {
    await store(PHOTO, quarters({width: 1203, height: 1599}).jpeg());
    const output = await render(PHOTO, {outputSize});
    expect(output.height).toBe(outputSize);
    expectColors(output.corners(), [RED, GREEN, BLUE, YELLOW]);
  },
);

test('a crop is kept exactly', async () => {
  const output = await render(PHOTO, {
    region: {crop: {x: 0.4, y: 0.2, w: 0.4, h: 0.4}},
  });
  expect(output).toMatchObject({width: 300, height: 400});
  const isYellow = (color: Color) => luma(color) > 165;
  expect(output.boundsOf(isYellow)).toEqual({
    x: 0,
    y: 300,
    width: 75,
    height: 100,
  });
});

test.each([
  {turns: 1, width: 400, corners: [YELLOW, RED, GREEN, BLUE]},
  {turns: 2, width: 300, corners: [BLUE, YELLOW, RED, GREEN]},
  {turns: 3, width: 400, corners: [GREEN, BLUE, YELLOW, RED]},
] as const)(
  '$turns quarter turns go clockwise',
  async ({turns, width, corners}) => {
    const output = await render(PHOTO, {turns});
    expect(output.width).toBe(width);
    expectColors(output.corners(), [...corners]);
  },
);

test('an output is a JPEG of quality 90 with no EXIF', async () => {
  const lumaTable = (jpeg: Buffer) => {
    const start = jpeg.indexOf(Buffer.of(0xff, 0xdb)) + 5;
    return [...jpeg.subarray(start, start + 64)];
  };
  await render(PHOTO);
  const output = fs.readFileSync(phone.path('output.jpg'));
  const reference = await sharp(output).jpeg({quality: 90}).toBuffer();

  expect(lumaTable(output)).toEqual(lumaTable(reference));
  expect(await sharp(output).metadata()).not.toHaveProperty('exif');
});

test('a small copy is 1024 px long', async () => {
  expect(await shrinkPhoto(PHOTO, 'small.jpg')).toEqual({
    width: 1200,
    height: 1600,
  });
  expect(await look('small.jpg')).toMatchObject({width: 768, height: 1024});
});

test('a small copy is never larger than its photo', async () => {
  await store(PHOTO, quarters({width: 320, height: 240}).jpeg());
  await shrinkPhoto(PHOTO, 'small.jpg');
  expect(await look('small.jpg')).toMatchObject({width: 320, height: 240});
});
