import {expect, test} from '@jest/globals';
import {findSamePicture, readGrey} from '../../src/imaging/images';
import {cornersOf} from '../../src/rules/layout/quads';
import type {GreyImage} from '../../src/types/geometry';
import {FACE_SIZE} from '../../src/vision/likeness/samePicture';
import {
  BLUE,
  type Color,
  drawing,
  expectColors,
  GREEN,
  luma,
  quarters,
  RED,
  store,
  WHOLE_FRAME,
  YELLOW,
} from './pictures';

function expectCorners({grey, width}: GreyImage, colors: Color[]) {
  const corners = [0, width - 1, grey.length - 1, grey.length - width];
  expectColors(
    corners.map(index => [grey[index]]),
    colors.map(color => [luma(color)]),
  );
}

/** A card lying sideways in the middle of a white photo. */
const storeCard = () =>
  store(
    'photo.png',
    quarters({width: 640, height: 448})
      .extend({
        left: 320,
        right: 320,
        top: 224,
        bottom: 224,
        background: 'white',
      })
      .png(),
  );

async function spottedFace(pattern: number, brightness = 1) {
  const spots = Array.from({length: 40}, (_, index) => {
    const seed = (index + 3) ** 2 * pattern;
    return `<circle cx="${seed % 307}" cy="${seed % 419}" r="35" fill="hsl(0,0%,${seed % 83}%)"/>`;
  });
  const photo = drawing({width: 300, height: 420}, spots.join(''))
    .flatten({background: 'grey'})
    .linear(brightness);
  return readGrey(
    await store('photo.jpg', photo.jpeg()),
    WHOLE_FRAME,
    FACE_SIZE,
  );
}

test('the face of a crop is the crop as it lies', async () => {
  const crop = {x: 0.3, y: 0.3, w: 0.4, h: 0.4};
  const face = await readGrey(await storeCard(), {crop}, FACE_SIZE);
  expect(face).toMatchObject(FACE_SIZE);
  expectCorners(face, [RED, GREEN, BLUE, YELLOW]);
});

test('the face of an outline stands portrait, with no margin', async () => {
  const outline = cornersOf({x: 0.25, y: 0.25, width: 0.5, height: 0.5});
  const face = await readGrey(await storeCard(), {outline}, FACE_SIZE);
  expectCorners(face, [YELLOW, RED, GREEN, BLUE]);
});

test('a face is found at its first place among known ones, or not at all', async () => {
  const [one, other] = [await spottedFace(101), await spottedFace(577)];
  const darker = await spottedFace(101, 0.8);
  expect(await findSamePicture(darker, [other, one, one])).toBe(1);
  expect(await findSamePicture(darker, [other])).toBe(-1);
});
