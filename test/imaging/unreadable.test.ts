import {afterEach, describe, expect, jest, test} from '@jest/globals';
import fs from 'node:fs';
import {edgeDetector} from '../../src/imaging/edgeDetector';
import {
  measureImage,
  readGrey,
  renderImage,
  shrinkPhoto,
} from '../../src/imaging/images';
import {UnreadableImage} from '../../src/imaging/UnreadableImage';
import {phone} from '../doubles/phone';
import {beforeNextSkiaRead} from '../doubles/skia';
import {quarters, recipeWith, render, store, WHOLE_FRAME} from './pictures';

const SIZE = {width: 400, height: 300};

async function expectUnreadable(work: Promise<unknown>, path: string) {
  await expect(work).rejects.toBeInstanceOf(UnreadableImage);
  await expect(work).rejects.toHaveProperty('path', path);
}

const cutShort = async (format: 'jpeg' | 'png' | 'webp') =>
  (await quarters(SIZE).toFormat(format).toBuffer()).subarray(0, -200);

/** An end marker before the picture, as in the thumbnail that a camera embeds. */
async function cutShortWithThumbnail() {
  const jpeg = await cutShort('jpeg');
  const segment = Buffer.of(0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

afterEach(() => {
  jest.useRealTimers();
});

describe.each<[string, () => Promise<Buffer | null>]>([
  ['a missing file', async () => null],
  ['an empty file', async () => Buffer.of()],
  ['a HEIC', async () => Buffer.from('\0\0\0\x18ftypheic'.padEnd(500, '\0'))],
  [
    'a JPEG of zeros',
    async () => Buffer.from('\xff\xd8\xff'.padEnd(9000, '\0'), 'latin1'),
  ],
  ['a JPEG cut short', () => cutShort('jpeg')],
  ['a JPEG cut short behind its thumbnail', cutShortWithThumbnail],
  ['a PNG cut short', () => cutShort('png')],
  ['a WebP cut short', () => cutShort('webp')],
])('%s', (_, makeBytes) => {
  test('is unreadable to every call, as a photo and as a watermark', async () => {
    const bytes = await makeBytes();
    await store('good.jpg', quarters(SIZE).jpeg());
    if (bytes) {
      await store('bad.jpg', bytes);
    }
    for (const call of [
      () => measureImage('bad.jpg'),
      () => shrinkPhoto('bad.jpg', 'output.jpg'),
      () => render('bad.jpg'),
      () =>
        render('good.jpg', {
          watermarkType: 'image',
          watermarkImagePath: 'bad.jpg',
        }),
      () => readGrey('bad.jpg', WHOLE_FRAME, SIZE),
      () => edgeDetector.detect('bad.jpg', 'standard'),
    ]) {
      await expectUnreadable(call(), 'bad.jpg');
    }
    expect(fs.existsSync(phone.path('output.jpg'))).toBe(false);
  });
});

test('a file that looks whole but that Skia refuses is unreadable', async () => {
  const png = await quarters(SIZE).png().toBuffer();
  const bitDepth = 24;
  await store('bad.png', png.fill(99, bitDepth, bitDepth + 1));
  await expectUnreadable(render('bad.png'), 'bad.png');
});

test('a photo that fails only as it is drawn is unreadable, not blank', async () => {
  await store('photo.jpg', quarters(SIZE).jpeg());
  const {Canvas} = globalThis.CanvasKit as any;
  jest
    .spyOn(Canvas.prototype, 'drawImageOptions')
    .mockImplementationOnce(() => {});
  await expectUnreadable(render('photo.jpg'), 'photo.jpg');
});

test('a photo deleted just before Skia reads it does not hang', async () => {
  await store('photo.jpg', quarters(SIZE).jpeg());
  jest.useFakeTimers();
  beforeNextSkiaRead(() => fs.rmSync(phone.path('photo.jpg')));
  await Promise.all([
    expectUnreadable(
      renderImage('photo.jpg', recipeWith(), 'output.jpg'),
      'photo.jpg',
    ),
    jest.advanceTimersByTimeAsync(30_000),
  ]);
});

test.each(['read', 'writeFile'])(
  'a failed %s does not blame the photo',
  async failing => {
    await store('photo.jpg', quarters(SIZE).jpeg());
    phone.beforeFileOperation = ({name}) =>
      name === failing ? 'fail' : undefined;
    await expect(render('photo.jpg')).rejects.not.toBeInstanceOf(
      UnreadableImage,
    );

    phone.beforeFileOperation = () => {};
    expect(await render('photo.jpg')).toMatchObject(SIZE);
  },
);
