import fc from 'fast-check';
import {
  cornersOf,
  firstOfClippedRun,
  WHOLE_FRAME,
  withCropFrom,
} from '../../src/rules/crops';
import {findDoubts} from '../../src/rules/doubts';
import {planImage} from '../../src/rules/recipes';
import {
  moved,
  scaled,
  startingCrop,
  withCornerMoved,
} from '../../src/screens/crop/cropGeometry';
import {sessionOf} from './sessions';

const CROP = {x: 0.2, y: 0.2, w: 0.6, h: 0.6, ratioLocked: false};
const cardAt = x => cornersOf({x, y: 0.25, w: 0.5, h: 0.5});

function withOutlines(outlines, fields?) {
  const session = sessionOf(outlines.length, {
    crops: [{fromId: '', region: CROP}],
    ...fields,
  });
  session.slots.forEach(({capture}, at) => {
    capture.findings = {
      width: 3,
      height: 4,
      outline: outlines[at],
      lookId: capture.id,
    };
  });
  return session;
}

const keysOf = session =>
  session.slots.map((_, at) => planImage(session, at).key);
const changed = (before, after) =>
  keysOf(before).map((key, at) => key !== keysOf(after)[at]);

test('a bumped mount flags every later photo, and a crop from there mends only those', () => {
  const session = withOutlines([
    cardAt(0.25),
    cardAt(0.35),
    null,
    cardAt(0.35),
  ]);
  expect(findDoubts(session)).toEqual([null, 'clipped', null, 'clipped']);

  const change = {
    fromId: firstOfClippedRun(session).id,
    region: {...CROP, x: 0.3},
  };
  const mended = {...session, crops: withCropFrom(session.crops, change)};
  expect(findDoubts(mended)).toEqual([null, null, null, null]);
  expect(changed(session, mended)).toEqual([false, true, true, true]);
});

test('without an edge, smart edge takes the last manual crop or else the whole frame', () => {
  const planWith = fields =>
    planImage(withOutlines([null], {cropMethod: 'smartEdge', ...fields}), 0);
  expect(planWith({})).toMatchObject({
    edgeStatus: 'fallback',
    recipe: {region: {crop: CROP}},
  });
  expect(planWith({crops: []}).recipe.region).toEqual({crop: WHOLE_FRAME});
});

test('turning the backs redraws only the backs', () => {
  const session = sessionOf(4);
  expect(changed(session, {...session, turns: {front: 0, back: 2}})).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('watermarks that differ only in their script are different images', () => {
  const session = sessionOf(1);
  const marked = watermarkText => ({
    ...session,
    style: {...session.style, watermarkType: 'text', watermarkText},
  });
  expect(changed(marked('1'), marked('б'))).toEqual([true]);
});

test('a locked crop stays inside the photo and at the card’s ratio however it is dragged', () => {
  const photo = {width: 3000, height: 4000};
  const share = fc.integer({min: -150, max: 150}).map(percent => percent / 100);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(5), fc.record({x: share, y: share}))),
      drags => {
        let crop = startingCrop(cardAt(0.45), null, 63 / 88, photo);
        for (const [handle, by] of drags) {
          const others =
            handle === 4 ? moved(crop, by) : scaled(crop, 2 ** by.x, 2 ** by.x);
          crop = handle < 4 ? withCornerMoved(crop, handle, by) : others;
        }
        expect((crop.w * photo.width) / (crop.h * photo.height)).toBeCloseTo(
          63 / 88,
        );
        expect(
          Math.min(crop.x, crop.y, 1 - crop.x - crop.w, 1 - crop.y - crop.h),
        ).toBeGreaterThan(-1e-9);
        expect(crop.w).toBeGreaterThan(0.05);
      },
    ),
    {seed: 4},
  );
});
