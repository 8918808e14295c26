import {expect, test} from '@jest/globals';
import {edgeDetector} from '../../src/imaging/edgeDetector';
import {shrinkPhoto} from '../../src/imaging/images';
import {cornersOf} from '../../src/rules/layout/quads';
import type {CardShape, Point, Size} from '../../src/types/geometry';
import {
  outlineOf,
  PHOTO,
  rectangle,
  see,
  type View,
} from '../rules/layoutCamera';
import {
  BLACK,
  BLUE,
  type Color,
  drawing,
  expectColors,
  expectWithin,
  GREEN,
  isNear,
  luma,
  type Picture,
  quarters,
  RED,
  render,
  store,
  WHITE,
  YELLOW,
} from './pictures';

const CARD = {width: 63, height: 88};
const MAT = [40, 44, 48];
const VIEW = {turn: 4, side: 10};
const ARTWORK: Shape = [rectangle({width: 50, height: 34}, -17), GREEN];

type Shape = [corners: Point[], color: Color];

const isCard = (color: Color) => luma(color) > 120;

function storeScene(view: View, ...shapes: Shape[]) {
  const polygons = shapes.map(([corners, color]) => {
    const points = corners
      .map(corner => see(corner, view))
      .map(({x, y}) => [x * PHOTO.width, y * PHOTO.height]);
    return `<polygon points="${points.join(' ')}" fill="rgb(${color})"/>`;
  });
  return store(
    'photo.jpg',
    drawing(PHOTO, polygons.join(''))
      .flatten({background: `rgb(${MAT})`})
      .jpeg({quality: 95}),
  );
}

async function findAndRender(shape: CardShape) {
  await shrinkPhoto('photo.jpg', 'small.jpg');
  const outline = await edgeDetector.detect('small.jpg', shape);
  expect(outline).not.toBeNull();
  return render('photo.jpg', {region: {outline: outline!}, outputSize: 800});
}

/** Unstretched, with 3% of its width of real mat on every side. */
function expectFramed(output: Picture, size: Size) {
  const {x, y, width, height} = output.boundsOf(isCard);
  expectWithin(width / height / (size.width / size.height), 1, 0.02);
  for (const margin of [
    x,
    y,
    output.width - x - width,
    output.height - y - height,
  ]) {
    expectWithin(margin / width, 0.03, 0.006);
  }
  expectColors(output.corners(), Array(4).fill(MAT));
}

test('S11: a crooked card comes out upright and in proportion', async () => {
  await storeScene(VIEW, [rectangle(CARD), YELLOW], ARTWORK);
  const output = await findAndRender('standard');
  expectFramed(output, CARD);

  const edgeAlong = (colorAt: (step: number) => Color) =>
    Array.from({length: 100}, (_, step) => colorAt(step)).findIndex(isCard);
  const left = (y: number) => edgeAlong(x => output.at(x, y));
  const top = (x: number) => edgeAlong(y => output.at(x, y));
  const halfADegree = Math.tan(Math.PI / 360);
  expectWithin((left(750) - left(50)) / 700, 0, halfADegree);
  expectWithin((top(530) - top(50)) / 480, 0, halfADegree);
});

test('S12: a torn corner shows, and does not warp the card', async () => {
  const [torn, ...whole] = rectangle(CARD);
  const tear = [
    {...torn, y: torn.y + 5},
    {...torn, x: torn.x + 5},
  ];
  await storeScene(VIEW, [[...tear, ...whole], YELLOW], ARTWORK);
  const output = await findAndRender('standard');

  expectFramed(output, CARD);
  expectColors(output.corners(26), [MAT, YELLOW, YELLOW, YELLOW], 16);
});

test.each([
  {shape: 'topLoader', size: {width: 76, height: 102}},
  {shape: 'slab', size: {width: 83, height: 133}},
] as const)(
  'S13: the whole $shape shows in its own proportions',
  async ({shape, size}) => {
    const label = rectangle({width: 60, height: 4}, 5 - size.height / 2);
    const card = rectangle(CARD, (size.height - CARD.height) / 2 - 4);
    await storeScene(
      VIEW,
      [rectangle(size), [190, 195, 200]],
      [label, RED],
      [card, YELLOW],
    );
    const output = await findAndRender(shape);

    expectFramed(output, size);
    const labelWidth = output.boundsOf(color => isNear(color, RED, 40)).width;
    expectWithin(
      labelWidth / output.boundsOf(isCard).width,
      60 / size.width,
      0.01,
    );
  },
);

test('an empty booth has no outline', async () => {
  expect(
    await edgeDetector.detect(await storeScene(VIEW), 'standard'),
  ).toBeNull();
});

test('a card that lay sideways stays so until it is turned', async () => {
  const view = {turn: 84};
  await storeScene(view, [rectangle(CARD), WHITE], ARTWORK);
  const region = {outline: outlineOf(CARD, view)};

  const lying = await render('photo.jpg', {region});
  expectColors([lying.at(100, 145), lying.at(300, 145)], [WHITE, GREEN]);
  const standing = await render('photo.jpg', {region, turns: 3});
  expectColors([standing.at(145, 100), standing.at(145, 300)], [GREEN, WHITE]);
});

test.each(['jpeg', 'png'] as const)(
  'where the margin runs off a %s, the background shows',
  async format => {
    await store('photo', quarters(PHOTO).toFormat(format));
    const outline = cornersOf({x: 0, y: 0.1, width: 0.8, height: 0.8});
    const output = await render('photo', {region: {outline}, outputSize: 800});
    expectColors(output.corners(4), [BLACK, GREEN, BLUE, BLACK]);
  },
);
