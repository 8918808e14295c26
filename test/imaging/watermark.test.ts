import {beforeEach, describe, expect, test} from '@jest/globals';
import {undrawableCharacters} from '../../src/imaging/images';
import {
  BLACK,
  type Choices,
  type Color,
  drawing,
  expectColors,
  expectWithin,
  GREY,
  isNear,
  plain,
  render,
  store,
  WHITE,
} from './pictures';

const SQUARE = {width: 400, height: 400};
const TEXT: Choices = {watermarkType: 'text', watermarkText: 'SAMPLE'};
const LOGO: Choices = {watermarkType: 'image', watermarkImagePath: 'logo.png'};

const markOn = async (ground: Color, choices: Choices) =>
  (await render('photo.png', choices)).boundsOf(
    color => !isNear(color, ground, 40),
  );

beforeEach(async () => {
  await store('photo.png', plain(SQUARE, GREY).png());
  await store('logo.png', plain({width: 380, height: 190}, WHITE).png());
});

describe.each([TEXT, LOGO])('a watermark of type $watermarkType', watermark => {
  test.each([
    ['topLeft', 0, 0],
    ['topRight', 1, 0],
    ['center', 0.5, 0.5],
    ['bottomLeft', 0, 1],
    ['bottomRight', 1, 1],
  ] as const)(
    'sits at %s, inset, as wide as asked',
    async (watermarkPos, across, down) => {
      const {x, y, width, height} = await markOn(GREY, {
        ...watermark,
        watermarkPos,
      });
      expectWithin(width, 100, 2);
      expectWithin(x, 12 + across * (376 - width), 1.5);
      expectWithin(y, 12 + down * (376 - height), 1.5);
    },
  );

  test('has the opacity asked for', async () => {
    await store('photo.png', plain(SQUARE, BLACK).png());
    const output = await render('photo.png', {
      ...watermark,
      outputSize: 800,
      watermarkSizePct: 40,
      watermarkOpacity: 40,
    });
    const middleRow = Array.from({length: 800}, (_, x) => output.at(x, 400)[0]);
    expectWithin(Math.max(...middleRow), 0.4 * 255, 9);
  });

  test('takes the same place in a thumbnail and in an output', async () => {
    const small = await markOn(GREY, {...watermark, outputSize: 300});
    const large = await markOn(GREY, {...watermark, outputSize: 900});
    for (const measure of ['x', 'y', 'width', 'height'] as const) {
      expectWithin(small[measure], large[measure] / 3, 1.5);
    }
  });
});

test.each([{ground: WHITE}, {ground: BLACK}])(
  'text shows on $ground',
  async ({ground}) => {
    await store('photo.png', plain(SQUARE, ground).png());
    expectWithin((await markOn(ground, TEXT)).width, 100, 4);
  },
);

test.each([{...TEXT, watermarkText: 'l'}, LOGO])(
  'a tall $watermarkType stays inside the output',
  async watermark => {
    await store('logo.png', plain({width: 40, height: 900}, WHITE).png());
    const {y, height} = await markOn(GREY, {
      ...watermark,
      watermarkPos: 'bottomRight',
      watermarkSizePct: 40,
    });
    expectWithin(y, 12, 3);
    expectWithin(y + height, 388, 3);
  },
);

test('the photo shows through a transparent logo', async () => {
  await store(
    'logo.png',
    drawing(SQUARE, '<rect width="50%" height="100%" fill="white"/>').png(),
  );
  const output = await render('photo.png', LOGO);
  expectColors([output.at(175, 200), output.at(225, 200)], [WHITE, GREY]);
});

test.each<Choices>([
  {...TEXT, watermarkImagePath: 'gone.png', watermarkType: 'none'},
  {...TEXT, watermarkText: '  '},
])(
  'type $watermarkType with text "$watermarkText" draws nothing',
  async choices => {
    expect((await markOn(GREY, choices)).width).toBe(0);
  },
);

test.each([
  ['© Zoë’s Łódź cards № 1 €', []],
  ['Карты Κάρτες Thẻ bài', []],
  ['日本 cards 日 🃏', ['日', '本', '🃏']],
  ['का', ['क', 'ा']],
  ['q\u0301\n\u202e', ['\u0301', '\n', '\u202e']],
])('names the undrawable characters of text %#', async (text, characters) => {
  expect(await undrawableCharacters(text)).toEqual(characters);
});
