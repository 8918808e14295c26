import {BACK, PLAYMAT, WOOD, darken, front, plainMat} from './drawing/prints';
import {handOn, lying, openBooth, type Setup} from './seller';

const [A, B] = [front(1), front(2)];

describe.each<[string, Setup]>([
  ['a crop', {}],
  ['no crop', {cropScale: null}],
])('with %s', (_, setup) => {
  test('acceptance 4: a card held still for 1 s is shot once, and 5 s more add nothing', () => {
    const seller = openBooth(setup);
    seller.place(A);
    expect(seller.shots).toEqual([A]);
    seller.wait(5000);
    expect(seller.shots).toEqual([A]);
    const states = seller.readings.map(({state}) => state);
    expect(states.filter((state, i) => state !== states[i - 1])).toEqual([
      'waiting',
      'motion',
      'stabilizing',
      'captured',
      'waiting',
    ]);
  });

  test('S1: the empty booth is not shot', () => {
    const seller = openBooth(setup);
    seller.place(A);
    expect(seller.remove(5000)).toMatchObject({
      state: 'waiting',
      hold: 'noCard',
    });
    expect(seller.place(B).hold).toBeNull();
    expect(seller.shots).toEqual([A, B]);
  });

  test('S2: a nudge and a passing hand add no shot', () => {
    const seller = openBooth(setup);
    seller.place(A);
    expect(seller.nudge().hold).toBe('sameCard');
    expect(seller.passOver().hold).toBe('sameCard');
    expect(seller.shots).toEqual([A]);
  });

  test('S3: every copy is shot', () => {
    const seller = openBooth(setup);
    for (const face of [A, A, A, B, A]) {
      seller.place(face);
      seller.remove();
    }
    expect(seller.shots).toEqual([A, A, A, B, A]);
  });

  test('S3: ten cards with one back give ten pairs', () => {
    const seller = openBooth(setup);
    const fronts = Array.from({length: 10}, (__, seed) => front(seed));
    for (const face of fronts) {
      seller.place(face);
      seller.handle({face: BACK});
      seller.remove();
    }
    expect(seller.shots).toEqual(fronts.flatMap(face => [face, BACK]));
  });

  test('a card laid exactly on one with the same layout is shot', () => {
    const seller = openBooth(setup);
    seller.place(A);
    seller.place(B);
    expect(seller.shots).toEqual([A, B]);
  });

  test('resting fingers hold the shot back until they leave', () => {
    const seller = openBooth(setup);
    seller.bringIn(A);
    expect(seller.wait(3000)).toMatchObject({
      state: 'stabilizing',
      hold: 'hand',
    });
    seller.letGo();
    expect(seller.shots).toEqual([A]);
  });

  test('light, glare, refocusing and a bumped mount add no shot and cost none', () => {
    const seller = openBooth({...setup, mat: WOOD});
    seller.place(A);
    for (const change of [
      {light: 0.6, lightSlope: 0.4},
      {glare: 100},
      {blur: 1.2},
      {blur: 0},
      {bump: 4},
    ]) {
      seller.show(change, 1000);
    }
    seller.remove(1000);
    seller.place(B);
    expect(seller.shots).toEqual([A, B]);
  });

  test.each<[string, Setup]>([
    ['a small card', {pixelsPerMm: 0.42}],
    ['a wide webcam', {size: {width: 128, height: 72}, pixelsPerMm: 0.6}],
    ['a printed mat', {mat: PLAYMAT}],
    [
      'a printed mat and a card at the start',
      {mat: PLAYMAT, cards: [lying(BACK)]},
    ],
    ['a hand at the start', {hand: handOn(lying(A))}],
    ['wood and a hand at the start', {mat: WOOD, hand: handOn(lying(A))}],
  ])('%s: one shot for each card', (__, booth) => {
    const seller = openBooth({...setup, ...booth});
    seller.show({cards: [], hand: null}, 1000);
    for (const face of [A, A, B]) {
      seller.place(face);
      seller.nudge();
      seller.remove(1000);
    }
    expect(seller.shots).toEqual([A, A, B]);
  });

  test('dark cards on a dark mat are shot', () => {
    const seller = openBooth({...setup, mat: plainMat(20)});
    const faces = [A, B].map(darken);
    for (const face of faces) {
      seller.place(face);
      seller.remove(1000);
    }
    expect(seller.shots).toEqual(faces);
  });

  test('a video that cuts between photos on different mats gets one shot for each', () => {
    const seller = openBooth(setup);
    seller.show({mat: WOOD, cards: [lying(A)]}, 1000);
    seller.show({mat: plainMat(220), cards: [lying(B)]}, 1000);
    seller.show({mat: PLAYMAT, cards: [lying(BACK)]}, 1000);
    expect(seller.shots).toEqual([A, B, BACK]);
  });
});

test.each([0.85, 1.5])(
  'a crop %d times the size of the card works',
  cropScale => {
    const seller = openBooth({cropScale});
    seller.place(A, {x: 5});
    seller.nudge();
    seller.remove(1000);
    seller.bringIn(B);
    seller.wait();
    seller.letGo();
    expect(seller.shots).toEqual([A, B]);
  },
);

test('with no crop, a card is found wherever it is laid, even beside another', () => {
  const seller = openBooth({
    cropScale: null,
    size: {width: 128, height: 96},
    pixelsPerMm: 0.55,
  });
  seller.place(A, {x: -60, angle: 0});
  seller.place(B, {x: 50, angle: 0});
  seller.remove(0);
  seller.remove(1000);
  seller.place(BACK, {angle: 0.6});
  expect(seller.shots).toEqual([A, B, BACK]);
});

test('something left lying beside the card delays one shot only', () => {
  const seller = openBooth();
  const clutter = lying(BACK, {y: 90, x: 20});
  expect(seller.show({cards: [clutter, lying(A)]}, 1000).hold).toBe('hand');
  seller.wait(6000);
  seller.handle({face: B});
  expect(seller.shots).toEqual([A, B]);
});

test('a card that creeps along is not shot until it stops', () => {
  const seller = openBooth();
  for (let step = 0; step < 24; step++) {
    seller.show({cards: [lying(A, {x: -3 + step * 0.2})]});
  }
  expect(seller.shots).toEqual([]);
  seller.wait();
  expect(seller.shots).toEqual([A]);
});
