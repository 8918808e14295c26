import {expect, test} from '@jest/globals';
import {createHash} from 'node:crypto';
import sharp from 'sharp';
import {readGrey} from '../../src/imaging/images';
import type {Region} from '../../src/types/recipe';
import {drawing, render, store, WHOLE_FRAME} from './pictures';

const SIDE = 2048;
const SIZE = {width: SIDE, height: SIDE};

const slanted = (inset: number): Region => ({
  outline: [
    {x: inset + 0.04, y: inset},
    {x: 0.97 - inset, y: inset + 0.02},
    {x: 1 - inset, y: 1 - inset},
    {x: inset, y: 0.99 - inset},
  ],
});

const REGIONS = Object.entries<Region>({
  'the whole frame': WHOLE_FRAME,
  'a crop just short of a halving': {crop: {x: 0.1, y: 0.1, w: 0.75, h: 0.75}},
  'an outline in perspective': slanted(0.05),
  'an outline just short of a halving': slanted(0.15),
});

function storeNoise() {
  const random = createHash('shake256', {outputLength: SIDE * SIDE}).digest();
  const pixels = random.map(byte => (byte < 128 ? 0 : 255));
  return store(
    'noise.png',
    sharp(pixels, {raw: {...SIZE, channels: 1}})
      .toColourspace('b-w')
      .png({compressionLevel: 0}),
  );
}

function deviation(values: number[]) {
  const meanOf = (list: number[]) =>
    list.reduce((sum, value) => sum + value) / list.length;
  const mean = meanOf(values);
  return Math.sqrt(meanOf(values.map(value => (value - mean) ** 2)));
}

test.each(REGIONS)(
  'black and white noise in %s shrinks to an even grey',
  async (_, region) => {
    const {width, height, at} = await render(await storeNoise(), {
      region,
      outputSize: 200,
    });
    const greys = Array.from(
      {length: width * height},
      (__, index) => at(index % width, index / width)[0],
    );
    expect(deviation(greys)).toBeLessThanOrEqual(15);
  },
);

test.each(REGIONS)(
  'an edge in %s stays within two pixels',
  async (_, region) => {
    await store(
      'edge.png',
      drawing(SIZE, '<rect width="1003" height="100%"/>').png(),
    );
    const {width, at} = await render('edge.png', {region, outputSize: 200});
    const row = Array.from({length: width}, (__, x) => at(x, 100)[0]);
    expect([row[0], row[width - 1]]).toEqual([0, 255]);
    expect(
      row.filter(grey => grey > 25 && grey < 230).length,
    ).toBeLessThanOrEqual(2);
  },
);

test('a face keeps next to nothing of the noise', async () => {
  const {grey} = await readGrey(await storeNoise(), slanted(0.1), {
    width: 40,
    height: 56,
  });
  expect(deviation([...grey])).toBeLessThan(4);
});
