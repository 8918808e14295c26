import {expect, test} from '@jest/globals';
import {camera} from '../../doubles/visionCamera';
import {hardware} from '../../doubles/visionCamera/hardware';
import {AUTO, cardOnMat, isIos, ON_CARD, startCamera} from './rig';

const LOCKED = {exposure: 'locked', focus: 'locked', whiteBalance: 'locked'};

test('S14: a white, a dark and a black card share the look locked on the first', async () => {
  const rig = await startCamera();
  const cards = [cardOnMat(240), cardOnMat(70), cardOnMat(15)];
  expect(camera.lens.exposure).toBe('auto');

  for (const [index, card] of cards.entries()) {
    camera.show(card);
    // In all, longer than the five seconds that a lock lasts by default.
    await rig.moreSamples(index === 0 ? 1 : 22);
    await rig.driver.takePhoto(`${index}.jpg`, {lockAt: ON_CARD});
  }

  const [first] = camera.photos;
  expect(first).toMatchObject({...LOCKED, meteredAt: ON_CARD});
  expect(first.meteredOn).toBe(cards[0]);
  expect(camera.photos.map(lens => lens === first)).toEqual([true, true, true]);
  expect(rig.state().locked).toBe(true);
});

test('S14: a camera that cannot lock says so, and still shoots', async () => {
  camera.setDevice({
    supportsExposureMetering: false,
    supportsFocusMetering: false,
  });
  const {driver, state} = await startCamera();

  await driver.lockOn(ON_CARD);
  await driver.takePhoto('1.jpg', {lockAt: ON_CARD});

  expect(state()).toMatchObject({locked: false, abilities: {lock: false}});
  expect(camera.calls).not.toContain('focusTo');
  expect(camera.photos).toHaveLength(1);
});

test('S14: a lock that keeps failing says so, and delays only two shots', async () => {
  camera.refuse('focusTo');
  camera.refuse('lockCurrentExposure');
  const {driver, state} = await startCamera();

  for (const name of ['1.jpg', '2.jpg', '3.jpg']) {
    await driver.takePhoto(name, {lockAt: ON_CARD});
  }

  expect(camera.calls.filter(name => name === 'focusTo')).toHaveLength(2);
  expect(camera.photos).toHaveLength(3);
  expect(state()).toMatchObject({locked: false, abilities: {lock: false}});
  await expect(driver.lockOn(ON_CARD)).resolves.toBeUndefined();
});

test('a shot with no card at rest locks nothing', async () => {
  const {driver, state} = await startCamera();

  await driver.takePhoto('1.jpg');

  expect(camera.photos[0]).toMatchObject({exposure: 'auto', focus: 'auto'});
  expect(state().locked).toBe(false);
});

test('a lock leaves manual focus and white balance as they are', async () => {
  const {driver} = await startCamera({
    ...AUTO,
    focus: 0.4,
    whiteBalance: 'daylight',
  });

  await driver.lockOn(ON_CARD);

  expect(camera.lens).toMatchObject(
    isIos ? {exposure: 'locked', focus: 0.4, whiteBalance: 5500} : LOCKED,
  );
});

test('a card that needs no adjusting is locked on all the same', async () => {
  const {driver, state} = await startCamera();
  hardware().isAlreadyMetered = true;

  await driver.takePhoto('1.jpg', {lockAt: ON_CARD});

  expect(camera.photos[0]).toMatchObject(LOCKED);
  expect(state().locked).toBe(true);
});

test('a sample comes between the lock and the shutter, with no restart', async () => {
  const {driver, log} = await startCamera();
  driver.store.subscribe(({locked}) => locked && log.push('locked'));

  await driver.takePhoto('1.jpg', {
    lockAt: ON_CARD,
    onExposing: () => log.push('exposing'),
  });

  expect(log.slice(log.indexOf('locked')).slice(0, 3)).toEqual([
    'locked',
    'sample',
    'exposing',
  ]);
});

test('a tapped lock serves the next shot', async () => {
  const {driver} = await startCamera();
  const tapped = {x: 0.5, y: 0.75};

  await driver.lockOn(tapped);
  await driver.takePhoto('1.jpg', {lockAt: ON_CARD});

  expect(camera.photos[0]).toMatchObject({...LOCKED, meteredAt: tapped});
});

test.each(['unlock', 'a new exposure bias'])(
  'after %s the next card is locked on afresh',
  async cause => {
    const {driver, state, change} = await startCamera();
    await driver.takePhoto('1.jpg', {lockAt: ON_CARD});

    await change(() =>
      cause === 'unlock'
        ? driver.unlock()
        : driver.apply({...AUTO, exposureBias: 1}),
    );
    expect(state().locked).toBe(false);
    expect(camera.lens.exposure).toBe('auto');

    const card = cardOnMat(200);
    camera.show(card);
    await driver.takePhoto('2.jpg', {lockAt: ON_CARD});
    expect(camera.photos[1].meteredOn).toBe(card);
  },
);
