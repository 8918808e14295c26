import {edgeDetector} from '../../imaging/edgeDetector';
import {shrinkPhoto} from '../../imaging/images';
import type {CardShape, Quad, Size} from '../../types/geometry';
import type {CameraDriver} from '../camera/cameraDriver';
import {temporaryPath} from '../storage/paths';
import {discard} from '../storage/safeFiles';

/** A whole photo to draw a crop on. The size is the full photo's. */
export interface Frame extends Size {
  path: string;
  outline: Quad | null;
}

/** A photo that joins no session. The caller discards its file. */
export async function takeTestShot(camera: CameraDriver): Promise<string> {
  const path = temporaryPath();
  await camera.takePhoto(path);
  return path;
}

/** The caller discards the frame's file. */
export async function takeTestFrame(
  camera: CameraDriver,
  shape: CardShape,
): Promise<Frame> {
  const photo = await takeTestShot(camera);
  const path = temporaryPath();
  const size = await shrinkPhoto(photo, path).finally(() => discard(photo));
  return {...size, path, outline: await edgeDetector.detect(path, shape)};
}
