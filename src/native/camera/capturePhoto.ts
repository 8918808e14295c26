import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import type {CameraPhotoOutput} from 'react-native-vision-camera';
import type {TakenPhoto} from '../../types/camera';
import {absolutePath} from '../appFolder';

// Android reports the start of an exposure on time, but its end only once the
// file is written. No exposure in a lit booth lasts longer than this.
const LONGEST_EXPOSURE_MS = 200;

export async function capturePhoto(
  output: CameraPhotoOutput,
  onExposed: () => void,
): Promise<TakenPhoto> {
  let exposure: ReturnType<typeof setTimeout> | undefined;
  try {
    const {filePath} = await output.capturePhotoToFile(
      // The app has tones of its own, which the seller can switch off.
      {flashMode: 'off', enableShutterSound: false},
      {
        onWillCapturePhoto() {
          exposure = setTimeout(onExposed, LONGEST_EXPOSURE_MS);
        },
        onDidCapturePhoto: onExposed,
      },
    );
    return {
      storeAt: path => moveFile(filePath, absolutePath(path)),
      discard: () => unlink(filePath),
    };
  } finally {
    clearTimeout(exposure);
  }
}
