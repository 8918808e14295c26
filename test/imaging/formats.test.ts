import {describe, expect, test} from '@jest/globals';
import {Skia} from '@shopify/react-native-skia';
import {crc32} from 'node:zlib';
import sharp, {type Sharp} from 'sharp';
import {openBytes} from '../../src/imaging/canvasKit';
import {FORMAT_JPEG, JPEG_QUALITY} from '../../src/imaging/drawing/skia';
import {inStudio} from '../../src/imaging/drawing/Studio';
import {measureImage, shrinkPhoto} from '../../src/imaging/images';
import {drawOutput} from '../../src/imaging/jobs/drawOutput';
import {
  BLUE,
  bytesOf,
  type Choices,
  drawing,
  expectColors,
  GREEN,
  look,
  plain,
  quarters,
  recipeWith,
  RED,
  render,
  store,
  WHITE,
  YELLOW,
} from './pictures';

const SIZE = {width: 400, height: 300};
const QUARTERS = [RED, GREEN, BLUE, YELLOW];
const VIVID_RED = [230, 30, 40];

async function asOnPhone(image: Sharp | Buffer, choices?: Choices) {
  return render(await store('photo.jpg', image), choices);
}

async function asInBrowser(image: Sharp | Buffer, choices?: Choices) {
  const photo = await openBytes(Skia, 'photo.jpg', await bytesOf(image));
  const order = {photo, recipe: recipeWith(choices), watermark: null};
  return look(
    inStudio(Skia, studio =>
      drawOutput(studio, order).encodeToBytes(FORMAT_JPEG, JPEG_QUALITY),
    ),
  );
}

const ORIENTED = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map(orientation => ({
    format: 'jpeg' as const,
    orientation,
  })),
  {format: 'webp' as const, orientation: 6},
  {format: 'png' as const, orientation: 8},
];

const oriented = ({format, orientation}: (typeof ORIENTED)[number]) =>
  quarters(SIZE).withMetadata({orientation}).toFormat(format);

describe.each([
  {name: 'a phone', draw: asOnPhone},
  {name: 'a browser', draw: asInBrowser},
])('opened as $name does', ({draw}) => {
  test.each(ORIENTED)(
    'a $format of orientation $orientation is cropped upright',
    async kind => {
      const upright = await look(
        await sharp(await oriented(kind).toBuffer())
          .autoOrient()
          .png()
          .toBuffer(),
      );
      const whole = await draw(oriented(kind));
      expect(whole).toMatchObject({
        width: upright.width,
        height: upright.height,
      });
      expectColors(whole.corners(), upright.corners());

      const topRight = await draw(oriented(kind), {
        region: {crop: {x: 0.6, y: 0.1, w: 0.3, h: 0.3}},
      });
      expectColors(topRight.corners(), Array(4).fill(upright.corners()[1]));
    },
  );

  test('a WebP whose EXIF data has no label is turned once', async () => {
    const webp = await oriented({format: 'webp', orientation: 6}).toBuffer();
    const label = webp.indexOf('Exif\0\0');
    const output = await draw(webp.copyWithin(label, label + 6));
    expectColors(output.corners(), [YELLOW, RED, GREEN, BLUE]);
  });

  test.each([
    ['p3', 'jpeg'],
    ['p3', 'webp'],
    ['srgb', 'jpeg'],
  ] as const)(
    'colours of a %s %s arrive right in sRGB',
    async (profile, format) => {
      const output = await draw(
        plain(SIZE, VIVID_RED).withIccProfile(profile).toFormat(format),
      );
      expectColors([output.at(200, 150)], [VIVID_RED], 5);
    },
  );

  test('colours of a PNG that names Display P3 arrive right in sRGB', async () => {
    const png = await plain(SIZE, VIVID_RED)
      .withIccProfile('p3')
      .png()
      .toBuffer();
    const type = png.indexOf('iCCP');
    const end = type + 4 + png.readUInt32BE(type - 4);
    png.write('DP3', type + 4);
    png.writeUInt32BE(crc32(png.subarray(type, end)), end);
    expectColors([(await draw(png)).at(200, 150)], [VIVID_RED], 5);
  });
});

test.each(ORIENTED)(
  'a $format of orientation $orientation is measured upright',
  async kind => {
    const upright = kind.orientation < 5 ? SIZE : {width: 300, height: 400};
    await store('photo.jpg', oriented(kind));
    expect(await measureImage('photo.jpg')).toEqual(upright);
    expect(await shrinkPhoto('photo.jpg', 'small.jpg')).toEqual(upright);
    expect(await look('small.jpg')).toMatchObject(upright);
  },
);

test('big-endian EXIF data, as from an iPhone, is read too', async () => {
  const jpeg = await quarters(SIZE).jpeg().toBuffer();
  const exif = Buffer.from(
    '\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0',
    'latin1',
  );
  const output = await asInBrowser(
    Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]),
  );
  expectColors(output.corners(), [YELLOW, RED, GREEN, BLUE]);
});

test.each<[string, (image: Sharp) => Sharp]>([
  ['progressive.jpg', image => image.jpeg({progressive: true})],
  ['jpeg.PNG', image => image.jpeg()],
  ['png.jpg', image => image.png()],
  ['lossy.webp', image => image.removeAlpha().webp()],
  ['lossless.webp', image => image.webp({lossless: true})],
])('%s is measured and drawn', async (path, encode) => {
  await store(path, encode(quarters(SIZE)));
  expect(await measureImage(path)).toEqual(SIZE);
  expectColors((await render(path)).corners(), QUARTERS);
});

test('a greyscale JPEG keeps its greys', async () => {
  await store('photo.jpg', quarters(SIZE).toColourspace('b-w').jpeg());
  expectColors(
    (await render('photo.jpg')).corners(),
    (await look('photo.jpg')).corners(),
    2,
  );
});

test('a motion photo, with its video behind the picture, is whole', async () => {
  const jpeg = await quarters(SIZE).jpeg().toBuffer();
  // The first length puts the end marker across two reads.
  for (const videoBytes of [4095, 700_000]) {
    await store(
      'photo.jpg',
      Buffer.concat([jpeg, Buffer.alloc(videoBytes, 'ftypmp42')]),
    );
    expectColors((await render('photo.jpg')).corners(), QUARTERS);
  }
});

test('transparency is white in the output and in the thumbnail', async () => {
  await store(
    'photo.png',
    drawing(SIZE, `<rect width="50%" height="100%" fill="rgb(${RED})"/>`).png(),
  );
  await shrinkPhoto('photo.png', 'small.jpg');
  for (const path of ['photo.png', 'small.jpg']) {
    expectColors((await render(path)).corners(), [RED, WHITE, WHITE, RED]);
  }
});

test('the thumbnail of a Display P3 photo is converted once', async () => {
  await store('photo.jpg', plain(SIZE, VIVID_RED).withIccProfile('p3').jpeg());
  await shrinkPhoto('photo.jpg', 'small.jpg');
  expectColors([(await render('small.jpg')).at(200, 150)], [VIVID_RED], 5);
});
