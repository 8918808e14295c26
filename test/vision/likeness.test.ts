import type {GreyImage} from '../../src/types/geometry';
import {FACE_SIZE, samePicture} from '../../src/vision/likeness/samePicture';
import {createRandom} from './trigger/drawing/pixels';
import {BACK, BLANK, darken, front, plainMat} from './trigger/drawing/prints';
import {CALM, drawScene, type Pose, type Scene} from './trigger/drawing/scene';

const random = createRandom(1);

function cut(
  face: GreyImage,
  pose: Partial<Pose> = {},
  scene: Partial<Scene> = {},
) {
  const cards = [{face, x: 0, y: 0, angle: 0, ...pose}];
  return drawScene(
    {
      ...CALM,
      size: FACE_SIZE,
      pixelsPerMm: FACE_SIZE.height / 88,
      mat: plainMat(110),
      cards,
      ...scene,
    },
    random,
  );
}

test.each<[string, Partial<Pose>, Partial<Scene>]>([
  ['as it was', {}, {}],
  ['upside down', {angle: Math.PI, x: 2}, {}],
  ['shifted and turned', {x: -4, y: 5, angle: 0.08}, {}],
  ['in dim, uneven light', {}, {light: 0.5, lightSlope: 0.5}],
  ['under glare', {}, {glare: 100}],
  ['cut with a margin', {}, {pixelsPerMm: FACE_SIZE.height / 94}],
])('a back is the same picture %s', (_, pose, scene) => {
  const [first, second] = [cut(BACK), cut(BACK, pose, scene)];
  expect(samePicture(first, second)).toBe(true);
  expect(samePicture(second, first)).toBe(true);
});

test.each([
  ['bright', (face: GreyImage) => face],
  ['dark', darken],
])(
  '%s fronts that share a layout differ from each other and from the back',
  (_, tone) => {
    const faces = [BACK, ...[1, 2, 3, 4, 5, 6, 7].map(front)].map(face =>
      cut(tone(face)),
    );
    const matches = faces.map(a => faces.filter(b => samePicture(a, b)).length);
    expect(matches).toEqual(faces.map(() => 1));
  },
);

test('a blank face matches no print', () => {
  expect(samePicture(cut(BLANK), cut(BACK))).toBe(false);
  expect(samePicture(cut(BACK), cut(BLANK))).toBe(false);
});
