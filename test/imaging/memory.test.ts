import {expect, jest, test} from '@jest/globals';
import {edgeDetector} from '../../src/imaging/edgeDetector';
import {
  measureImage,
  readGrey,
  shrinkPhoto,
  THREAD_COUNT,
} from '../../src/imaging/images';
import type {Size} from '../../src/types/geometry';
import {phone} from '../doubles/phone';
import {liveSkiaObjects} from '../doubles/skiaObjects';
import {outlineOf, PHOTO} from '../rules/layoutCamera';
import {quarters, render, store} from './pictures';

/** A small JPEG whose header claims this size. */
async function storeClaiming({width, height}: Size) {
  const jpeg = await quarters({width: 16, height: 16}).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return store('photo.jpg', jpeg);
}

test('a thread keeps only its surface and its font, however its jobs end', async () => {
  await store('photo.jpg', quarters(PHOTO).withIccProfile('p3').jpeg());
  await store('logo.png', quarters({width: 80, height: 80}).png());
  const region = {outline: outlineOf({width: 63, height: 88}, {side: 10})};
  const logo = {
    watermarkType: 'image',
    watermarkImagePath: 'logo.png',
  } as const;

  await render('photo.jpg', {
    region,
    watermarkType: 'text',
    watermarkText: 'A',
  });
  await render('photo.jpg', logo);
  await shrinkPhoto('photo.jpg', 'small.jpg');
  await readGrey('small.jpg', region, {width: 40, height: 56});
  await edgeDetector.detect('small.jpg', 'standard');

  await expect(
    render('photo.jpg', {...logo, watermarkImagePath: 'gone.png'}),
  ).rejects.toThrow();
  await expect(
    render('photo.jpg', {region: {crop: {x: 0, y: 0, w: 0, h: 0}}}),
  ).rejects.toThrow();
  phone.freeBytes = 0;
  await expect(shrinkPhoto('photo.jpg', 'other.jpg')).rejects.toThrow();

  expect(liveSkiaObjects()).toEqual({Surface: 1, Typeface: 1});
});

test('an image far too large to decode is still measured', async () => {
  const size = {width: 60_000, height: 50_000};
  expect(await measureImage(await storeClaiming(size))).toEqual(size);
});

test.each([
  {width: 4032, height: 3024, atOnce: THREAD_COUNT},
  {width: 8000, height: 8000, atOnce: 1},
])(
  'photos of $width × $height are decoded $atOnce at a time',
  async ({atOnce, ...size}) => {
    const path = await storeClaiming(size);
    const open: number[] = [];
    const runtimes = jest
      .spyOn(require('react-native-worklets'), 'runOnRuntimeAsync')
      .mockImplementation(async () => {
        await new Promise(resolve => setTimeout(resolve));
        open.push(liveSkiaObjects().Data);
      });

    await Promise.all(
      Array.from({length: 8}, () => edgeDetector.detect(path, 'standard')),
    );
    runtimes.mockRestore();

    expect(open).toHaveLength(8);
    expect(Math.max(...open)).toBe(atOnce);
  },
);
