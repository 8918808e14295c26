import {afterEach, expect, jest, test} from '@jest/globals';
import {act} from '@testing-library/react-native';
import fs from 'node:fs';
import sharp from 'sharp';
import {phone} from '../../doubles/phone';
import {camera} from '../../doubles/visionCamera';
import {ORIENTATIONS} from '../../doubles/visionCamera/frames';
import {
  AUTO,
  cardOnMat,
  meanDifference,
  mountCamera,
  ON_CARD,
  readPhoto,
  startCamera,
  until,
} from './rig';

const stored = () => fs.readdirSync(phone.path());
const leftOver = () => fs.readdirSync(phone.temporaryFolder);

afterEach(() => {
  jest.useRealTimers();
});

test('S15: samples and photos agree whichever way a flat phone says it is tilted', async () => {
  const scene = cardOnMat(220);
  camera.show(scene);
  const rig = await startCamera();

  for (const orientation of ORIENTATIONS) {
    act(() => camera.tilt(orientation));
    const [sample] = await rig.moreSamples(1);
    await rig.driver.takePhoto(`${orientation}.jpg`);

    const photo = await readPhoto(`${orientation}.jpg`);
    expect([photo.width, photo.height]).toEqual([96, 128]);
    expect(meanDifference(photo, scene)).toBeLessThan(2);
    expect(meanDifference(photo, sample)).toBeLessThan(2);
  }
  expect(leftOver()).toEqual([]);
});

test('a photo is a JPEG of the picture at full size', async () => {
  const picture = sharp({
    create: {width: 600, height: 800, channels: 3, background: 'red'},
  });
  camera.show(cardOnMat(200), await picture.png().toBuffer());
  const {driver} = await startCamera();

  await driver.takePhoto('1.jpg');

  const photo = sharp(fs.readFileSync(phone.path('1.jpg')));
  expect(await photo.metadata()).toMatchObject({
    format: 'jpeg',
    autoOrient: {width: 600, height: 800},
  });
});

test('the exposure is reported over once, before a slow file is written', async () => {
  const {driver} = await startCamera();
  const calls: string[] = [];
  const deliver = camera.holdNextPhoto();

  const shot = driver.takePhoto('1.jpg', {
    onExposing: () => calls.push('exposing'),
    onExposed: () => calls.push('exposed'),
  });
  await until(() => calls.includes('exposed'));
  expect(stored()).toEqual([]);
  deliver();
  await shot;

  expect(calls).toEqual(['exposing', 'exposed']);
  expect(stored()).toEqual(['1.jpg']);
});

test('a second shot waits for the first, while samples flow', async () => {
  const rig = await startCamera();
  const onExposing = jest.fn();
  const deliver = camera.holdNextPhoto();

  const shots = ['1.jpg', '2.jpg'].map(name =>
    rig.driver.takePhoto(name, {onExposing}),
  );
  await rig.moreSamples(2);
  expect(onExposing).toHaveBeenCalledTimes(1);
  deliver();
  await Promise.all(shots);

  expect(stored()).toEqual(['1.jpg', '2.jpg']);
});

test('a shot right after a change waits for it to settle', async () => {
  const {driver, log} = await startCamera();
  log.length = 0;

  driver.apply({...AUTO, zoom: 2});
  await driver.takePhoto('1.jpg', {onExposing: () => log.push('exposing')});

  expect(log.slice(0, 3)).toEqual(['restart', 'sample', 'exposing']);
  expect(camera.photos[0].zoom).toBe(2);
});

test('no shot is taken before the start', async () => {
  const {driver} = mountCamera();

  await expect(driver.takePhoto('1.jpg')).rejects.toThrow(
    'The camera is not ready.',
  );
});

test('an interruption during the lock cancels the shot', async () => {
  const {driver} = await startCamera();
  driver.store.subscribe(({locked}) => locked && camera.interrupt());

  await expect(driver.takePhoto('1.jpg', {lockAt: ON_CARD})).rejects.toThrow(
    'The camera is not ready.',
  );
});

test('a failed shot leaves no file, and the next works', async () => {
  const {driver} = await startCamera();
  camera.failNextPhoto();

  await expect(driver.takePhoto('1.jpg')).rejects.toThrow(
    'The camera could not take the photo.',
  );
  await driver.takePhoto('2.jpg');

  expect(stored()).toEqual(['2.jpg']);
});

test('a photo that cannot be stored says so, and takes up no space', async () => {
  const {driver} = await startCamera();
  phone.beforeFileOperation = ({name}) =>
    name === 'moveFile' ? 'fail' : undefined;

  await expect(driver.takePhoto('1.jpg')).rejects.toThrow(
    'The photo could not be saved.',
  );
  expect(leftOver()).toEqual([]);
});

test('a shot that never answers times out, and its late photo is dropped', async () => {
  const {driver} = await startCamera();
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']});
  const onExposing = jest.fn();
  const deliver = camera.holdNextPhoto();

  const shot = driver.takePhoto('1.jpg', {onExposing});
  await until(() => onExposing.mock.calls.length);
  jest.advanceTimersByTime(10_000);
  await expect(shot).rejects.toThrow('The camera could not take the photo.');

  deliver();
  await driver.takePhoto('2.jpg');
  await until(() => camera.photos.length === 2 && leftOver().length === 0);
  expect(stored()).toEqual(['2.jpg']);
});
