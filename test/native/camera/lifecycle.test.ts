import {afterEach, expect, jest, test} from '@jest/globals';
import {phone} from '../../doubles/phone';
import {camera} from '../../doubles/visionCamera';
import {hardware} from '../../doubles/visionCamera/hardware';
import {
  AUTO,
  isIos,
  mountCamera,
  ON_CARD,
  startCamera,
  until,
} from '../../services/camera/rig';

const BOOTH = {...AUTO, zoom: 2, torch: true};

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['an interruption', () => camera.interrupt(), () => camera.resume()],
  [
    'the background',
    () => phone.setAppState('background'),
    () => phone.setAppState('active'),
  ],
])(
  'after %s the calibration is back, and the next card is locked on',
  async (_, leave, comeBack) => {
    const {driver, state, reaches} = await startCamera(BOOTH);
    await driver.takePhoto('1.jpg', {lockAt: ON_CARD});

    leave();
    expect(state()).toMatchObject({phase: 'interrupted', locked: false});
    await expect(driver.takePhoto('2.jpg')).rejects.toThrow('not ready');
    await until(() => !camera.isRunning);
    expect(camera.lens.zoom).toBe(1);

    comeBack();
    await reaches('ready');
    expect(state().message).toBeNull();
    expect(camera.lens).toMatchObject({zoom: 2, torch: true, exposure: 'auto'});
    await driver.takePhoto('2.jpg', {lockAt: ON_CARD});
    expect(camera.photos[1]).toEqual(camera.photos[0]);
  },
);

test('an interruption gives its reason where the system does', async () => {
  const {state} = await startCamera();

  camera.interrupt('video-device-not-available-due-to-system-pressure');

  expect(state().message).toMatch(isIos ? /too warm/ : /paused/);
});

test('neither a render nor a glance at Control Centre costs the lock', async () => {
  const rig = await startCamera();
  await rig.change(() => rig.driver.lockOn(ON_CARD));

  rig.renderWithKey(0);
  phone.setAppState('inactive');
  phone.setAppState('active');
  await rig.moreSamples(2);

  expect(rig.state()).toMatchObject({phase: 'ready', locked: true});
  expect(camera.lens.exposure).toBe('locked');
});

test('an error stays on screen until a remount starts the camera again', async () => {
  const rig = await startCamera(BOOTH);

  camera.fail();
  expect(rig.state()).toMatchObject({
    phase: 'failed',
    message: 'The camera stopped working.',
  });

  rig.renderWithKey(1);
  expect(rig.state()).toMatchObject({phase: 'starting', message: null});
  await rig.reaches('ready');
  expect(camera.lens.zoom).toBe(2);
});

test('a camera that replaces a running one in one commit keeps running', async () => {
  const rig = await startCamera();

  await rig.change(() => rig.renderWithKey(1));

  await rig.driver.takePhoto('1.jpg');
  expect(camera.photos).toHaveLength(1);
});

test('a camera that replaces one still opening outlives its teardown', async () => {
  hardware().nextSessionMs = 200;
  const rig = mountCamera();
  await until(() => hardware().nextSessionMs === 0);

  rig.renderWithKey(1);
  await until(() => rig.state().phase !== 'starting');

  expect(rig.state().phase).toBe('ready');
  expect(camera.isRunning).toBe(true);
});

test('unmounting frees the camera and ends the samples', async () => {
  const rig = await startCamera(BOOTH);

  rig.unmount();
  rig.log.length = 0;
  await until(() => hardware().bound === null);

  expect(camera.lens.torch).toBe(false);
  expect(rig.log).toEqual([]);
});

test('a device with no rear camera says so', async () => {
  camera.setDevice(null);
  const {state, reaches} = mountCamera();

  await reaches('missing');

  expect(state().message).toMatch(/No camera/);
});

test('a camera that cannot be configured fails, and blocks no later one', async () => {
  const rig = mountCamera();
  phone.permissions.camera = 'refused';
  await rig.reaches('failed');

  phone.permissions.camera = 'granted';
  await rig.change(() => rig.renderWithKey(1));

  expect(rig.state().phase).toBe('ready');
});

test('a camera that stops sending frames fails, as does the shot waiting for one', async () => {
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']});
  const {driver, state} = await startCamera();

  camera.freeze();
  const shot = driver.takePhoto('1.jpg', {lockAt: ON_CARD});
  await until(() => state().locked);
  jest.advanceTimersByTime(10_000);

  await expect(shot).rejects.toThrow('not ready');
  expect(state()).toMatchObject({
    phase: 'failed',
    message: 'The camera is sending no picture.',
  });
});
