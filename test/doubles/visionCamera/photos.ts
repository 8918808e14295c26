import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {
  CameraOrientation,
  CameraPhotoOutput,
  PhotoOutputOptions,
} from 'react-native-vision-camera';
import sharp from 'sharp';
import {fault, neverSettles} from '../nativeCall';
import {currentLaunch, phone} from '../phone';
import {hardware, isIos, promptPhoto} from './hardware';

const EXIF_ROTATION: Record<CameraOrientation, number> = {
  up: 6,
  left: 1,
  down: 8,
  right: 3,
};
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

function uprightPicture() {
  const {picture, scene} = hardware();
  if (picture === null) {
    const {width, height, grey} = scene;
    return sharp(Buffer.from(grey), {raw: {width, height, channels: 1}});
  }
  if ('rgba' in picture) {
    const {width, height, rgba} = picture;
    return sharp(Buffer.from(rgba), {raw: {width, height, channels: 4}});
  }
  return sharp(Buffer.from(picture));
}

/** The sensor's landscape pixels, with a tag that says how to turn them. */
function encode(orientation: CameraOrientation) {
  const {picture, scene} = hardware();
  const landscape = uprightPicture().rotate(270);
  return (picture ? landscape : landscape.resize(scene.height * 4))
    .withMetadata({orientation: EXIF_ROTATION[orientation]})
    .jpeg({quality: 90})
    .toBuffer();
}

export function createPhotoOutput({containerFormat}: PhotoOutputOptions) {
  const launch = currentLaunch();
  const output: Partial<CameraPhotoOutput> = {
    outputOrientation: 'up',

    async capturePhotoToFile(_settings, callbacks) {
      const camera = hardware();
      const {nextPhoto, bound, lens} = camera;
      camera.nextPhoto = promptPhoto();
      if (!bound?.isLive) {
        throw fault('A photo was taken while the camera was stopped.');
      }
      if (nextPhoto.fails) {
        await sleep(1);
        throw new Error('Capture failed with code -11800.');
      }

      const isHeic = isIos && containerFormat !== 'jpeg';
      const encoding = isHeic ? HEIC : encode(output.outputOrientation!);
      await sleep(1);
      callbacks.onWillCapturePhoto?.();
      if (isIos) {
        callbacks.onDidCapturePhoto?.();
      }
      const [bytes] = await Promise.all([encoding, nextPhoto.delay()]);
      if (!launch.isRunning) {
        return neverSettles();
      }
      if (!bound.isLive) {
        throw new Error('Camera is closed.');
      }
      if (bytes.length > phone.freeBytes) {
        throw new Error('No space left on device.');
      }

      const filePath = path.join(phone.temporaryFolder, `${randomUUID()}.jpg`);
      fs.writeFileSync(filePath, bytes);
      phone.freeBytes -= bytes.length;
      camera.photos.push(lens);
      if (!isIos) {
        callbacks.onDidCapturePhoto?.();
      }
      return {filePath};
    },
  };
  return output as CameraPhotoOutput;
}
