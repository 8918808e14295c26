// The driver and the phone's view together, over the camera's double.

import {render} from '@testing-library/react-native';
import fs from 'node:fs';
import sharp from 'sharp';
import {CameraView} from '../../../src/native/camera/CameraView';
import {createCameraDriver} from '../../../src/services/camera/cameraDriver';
import type {CameraPhase} from '../../../src/types/camera';
import type {GreyImage} from '../../../src/types/geometry';
import type {CameraSettings} from '../../../src/types/records';
import {phone} from '../../doubles/phone';
import {until} from '../../support/until';

export {until};

export const isIos = phone.platform === 'ios';
export const ON_CARD = {x: 0.25, y: 0.375};
export const AUTO: CameraSettings = {
  focus: null,
  exposureBias: 0,
  whiteBalance: 'auto',
  zoom: 1,
  torch: false,
};

/** Off centre both ways, so that no turn or mirror of it looks the same. */
export function cardOnMat(level: number): GreyImage {
  const grey = new Uint8Array(96 * 128).fill(60);
  for (let y = 12; y < 80; y++) {
    grey.fill(level, y * 96 + 8, y * 96 + 56);
  }
  return {width: 96, height: 128, grey};
}

export function meanDifference(a: GreyImage, b: GreyImage): number {
  const total = a.grey.reduce(
    (sum, level, at) => sum + Math.abs(level - b.grey[at]),
    0,
  );
  return total / a.grey.length;
}

/** As a decoder that heeds the EXIF rotation sees it, 128 px on its long side. */
export async function readPhoto(path: string): Promise<GreyImage> {
  const {data, info} = await sharp(fs.readFileSync(phone.path(path)))
    .autoOrient()
    .resize(128, 128, {fit: 'inside'})
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, grey: data};
}

export function mountCamera(settings?: CameraSettings) {
  phone.permissions.camera = 'granted';
  fs.mkdirSync(phone.path(), {recursive: true});
  const log: string[] = [];
  const samples: (GreyImage & {timeMs: number})[] = [];
  const driver = createCameraDriver({
    onSample(sample, timeMs) {
      log.push('sample');
      samples.push({...sample, timeMs});
    },
    onRestart: () => log.push('restart'),
  });
  if (settings) {
    driver.apply(settings);
  }
  const view = render(<CameraView key={0} events={driver.events} />);
  const state = driver.store.getState;

  return {
    driver,
    state,
    log,
    samples,
    unmount: view.unmount,
    renderWithKey: (key: number) =>
      view.rerender(<CameraView key={key} events={driver.events} />),
    reaches: (phase: CameraPhase) => until(() => state().phase === phase),
    async moreSamples(count: number) {
      const from = samples.length;
      await until(() => samples.length >= from + count);
      return samples.slice(from);
    },
    /** Resolves once the change is in force and samples flow again. */
    async change(action: () => unknown) {
      log.length = 0;
      await action();
      await until(() => log.includes('restart'));
    },
  };
}

export async function startCamera(settings?: CameraSettings) {
  const rig = mountCamera(settings);
  await rig.reaches('ready');
  return rig;
}
