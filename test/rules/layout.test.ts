import {describe, expect, test} from '@jest/globals';
import fc from 'fast-check';
import {faceCutout, pictureCutout} from '../../src/rules/layout/cutout';
import {
  layOutOutput,
  placeWatermark,
} from '../../src/rules/layout/outputLayout';
import {
  between,
  hasPerspective,
  project,
} from '../../src/rules/layout/projection';
import {cornersOf, startAt} from '../../src/rules/layout/quads';
import type {Point, Quad} from '../../src/types/geometry';
import {outlineOf, PHOTO, type View} from './layoutCamera';

const CARD = {width: 63, height: 88};
const TARGET = cornersOf({x: 227, y: 80, width: 1146, height: 1440});

const range = (min: number, max: number) => fc.double({min, max, noNaN: true});
const closeTo = (points: Point[]) =>
  points.map(({x, y}) => ({x: expect.closeTo(x, 3), y: expect.closeTo(y, 3)}));

describe('a projection', () => {
  test('takes each corner to its place', () => {
    const outline = outlineOf(CARD, {turn: 10, side: 20, forward: -15});
    const projection = between(outline, TARGET);
    expect(outline.map(corner => project(corner, projection))).toEqual(
      closeTo(TARGET),
    );
  });

  test('has no trace of perspective for any crop', () => {
    const crop = fc.record({
      x: range(0, 2000),
      y: range(0, 2000),
      width: range(10, 2000),
      height: range(10, 2000),
    });
    fc.assert(
      fc.property(crop, fc.nat(3), (box, turns) => {
        const projection = between(startAt(cornersOf(box), turns), TARGET);
        expect(hasPerspective(projection)).toBe(false);
        expect(projection[8]).toBe(1);
      }),
    );
  });
});

describe('an outline', () => {
  test.each<View>([
    {},
    {turn: 4, side: 10},
    {forward: 15},
    {side: 25, forward: 20},
    {turn: 30, forward: 35},
    {turn: -12, side: 20, forward: 25, lens: 1.3},
  ])('keeps the true proportions in view %j', view => {
    const {ratio} = faceCutout({outline: outlineOf(CARD, view)}, PHOTO);
    expect(Math.abs(ratio / (63 / 88) - 1)).toBeLessThan(0.01);
  });

  test.each([
    ['settles a steep view through a zoom', CARD, {forward: 35, lens: 1.2}],
    ['stretches no slab seen from above', {width: 83, height: 133}, {turn: 4}],
    [
      'stretches no slab at a slight slant',
      {width: 83, height: 133},
      {side: 8},
    ],
  ])('expecting 63:88 %s', (_, size, view) => {
    const region = {outline: outlineOf(size, view), expectedRatio: 63 / 88};
    const error = faceCutout(region, PHOTO).ratio / (size.width / size.height);
    expect(Math.abs(error - 1)).toBeLessThan(0.03);
  });

  test.each([CARD, {width: 88, height: 63}])(
    'of %j gets 3% of its short side all round',
    ({width, height}) => {
      const view = {turn: 20, side: 15, forward: 20};
      const region = {outline: outlineOf({width, height}, view)};
      const margins = 2 * 0.03 * 63;
      expect(pictureCutout({region, turns: 0}, PHOTO).corners).toEqual(
        closeTo(
          outlineOf({width: width + margins, height: height + margins}, view),
        ),
      );
    },
  );

  test.each([0, 1, 2, 3])(
    'stays the way it lay when listed from corner %i',
    first => {
      const outline = outlineOf(CARD, {turn: 40});
      expect(
        faceCutout({outline: startAt(outline, first)}, PHOTO).corners,
      ).toEqual(outline);
    },
  );

  test('is refused when its sides cross or it has no area', () => {
    const [a, b, c, d] = outlineOf(CARD, {});
    for (const outline of [
      [a, c, b, d],
      [a, a, a, a],
    ] as Quad[]) {
      expect(() => faceCutout({outline}, PHOTO)).toThrow(RangeError);
    }
  });
});

describe('any output', () => {
  const anyStyle = fc.record({
    outputSize: fc.integer({min: 300, max: 3000}),
    outputShape: fc.constantFrom('square', 'card'),
    paddingPct: fc.nat(30),
    watermarkPos: fc.constantFrom(
      'topLeft',
      'topRight',
      'center',
      'bottomLeft',
      'bottomRight',
    ),
    watermarkSizePct: fc.integer({min: 5, max: 40}),
  });

  test('has its size, with the picture centred and unstretched', () => {
    fc.assert(
      fc.property(range(0.2, 1), anyStyle, (ratio, style) => {
        const {output, picture} = layOutOutput(ratio, style);
        expect(output.height).toBe(style.outputSize);
        expect(picture.y).toBe(
          Math.round((style.outputSize * style.paddingPct) / 100),
        );
        expect(picture.height).toBe(output.height - 2 * picture.y);
        expect(Math.abs(picture.width - picture.height * ratio)).toBeLessThan(
          0.51,
        );
        expect([0, 1]).toContain(output.width - picture.width - 2 * picture.x);
      }),
    );
  });

  test('holds the whole of a watermark of any shape', () => {
    fc.assert(
      fc.property(
        range(0.2, 5),
        range(0.01, 100),
        anyStyle,
        (ratio, markRatio, style) => {
          const {output} = layOutOutput(ratio, style);
          const {x, y, width, height} = placeWatermark(
            {width: markRatio, height: 1},
            output,
            style,
          );
          expect(width / height).toBeCloseTo(markRatio);
          expect(
            Math.min(
              x,
              y,
              output.width - x - width,
              output.height - y - height,
            ),
          ).toBeGreaterThan(0);
        },
      ),
    );
  });
});
