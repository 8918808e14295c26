import sharp from 'sharp';
import {phone} from '../doubles/phone';
import {filesUnder, launch, pickSwatches, UNWATCHED} from '../support/app';
import {swatch} from '../support/swatches';

test('pictures join in the picker’s order, as a new card', async () => {
  const app = await launch();
  const id = await app.sitting([1]);
  await pickSwatches([9, 3, 7]);
  expect(await app.importPhotos(id, UNWATCHED)).toEqual({
    added: 3,
    refusals: [],
  });
  expect(await app.photos(id)).toEqual([1, null, 9, 3, 7]);
});

async function claimingSize(width, height) {
  const bytes = await swatch(1);
  const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameHeader + 5);
  bytes.writeUInt16BE(width, frameHeader + 7);
  return bytes;
}

test.each([
  ['is over 64 megapixels', () => claimingSize(9000, 8000)],
  [
    'is over 64 MB',
    async () => Buffer.concat([await swatch(1), Buffer.alloc(65e6)]),
  ],
  ['is damaged', async () => (await swatch(1)).subarray(0, 200)],
])(
  'a picture that %s is refused, and its slot keeps the rest paired',
  async (why, make) => {
    const app = await launch();
    const id = await app.sitting([]);
    await pickSwatches([1, 2, 3, 4]);
    phone.pickerAnswer[1].bytes = await make();
    const {refusals} = await app.importPhotos(id, UNWATCHED);
    expect(refusals).toEqual([expect.stringContaining(why)]);
    expect(await app.photos(id)).toEqual([1, null, 3, 4]);
    expect(filesUnder('temporary')).toEqual([]);
  },
);

test('a PNG or a WebP is processed whatever its name says', async () => {
  const app = await launch();
  const id = await app.sitting([]);
  phone.pickerAnswer = [
    {
      name: 'A.JPG',
      bytes: await sharp(await swatch(1))
        .png()
        .toBuffer(),
    },
    {
      name: 'b.png',
      bytes: await sharp(await swatch(2))
        .webp({lossless: true})
        .toBuffer(),
    },
  ];
  await app.importPhotos(id, UNWATCHED);
  expect(await app.processed(id)).toEqual({
    'box_0001_F.jpg': 1,
    'box_0001_B.jpg': 2,
  });
});

test('an import that is cancelled adds nothing and leaves nothing', async () => {
  const app = await launch();
  const id = await app.sitting([]);
  await pickSwatches([1, 2, 3]);
  const stopper = new AbortController();
  await app.importPhotos(id, {
    signal: stopper.signal,
    onProgress: done => done === 1 && stopper.abort(),
  });
  expect(await app.photos(id)).toEqual([]);
  expect(['temporary', 'photos'].flatMap(filesUnder)).toEqual([]);
});
