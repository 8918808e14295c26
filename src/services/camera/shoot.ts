import {withDeadline} from '../../native/withDeadline';
import type {CameraControls, ShotOptions, TakenPhoto} from '../../types/camera';

const SHOT_DEADLINE_SECONDS = 10;

async function expose(camera: CameraControls, shot: ShotOptions) {
  let isExposing = true;
  function endExposure() {
    if (isExposing) {
      isExposing = false;
      shot.onExposed?.();
    }
  }

  shot.onExposing?.();
  const taking = camera.shoot(endExposure);
  const photo = await withDeadline(taking, SHOT_DEADLINE_SECONDS).catch(
    cause => {
      isExposing = false;
      discard(taking);
      throw new Error('The camera could not take the photo.', {cause});
    },
  );
  endExposure();
  return photo;
}

async function discard(photo: TakenPhoto | Promise<TakenPhoto>) {
  try {
    await (await photo).discard?.();
  } catch {
    // There is no photo, or the system will clear it away.
  }
}

/** A photo that arrives after its deadline never reaches `path`. */
export async function shoot(
  camera: CameraControls,
  path: string,
  shot: ShotOptions,
): Promise<void> {
  const photo = await expose(camera, shot);
  try {
    await photo.storeAt(path);
  } catch (cause) {
    await discard(photo);
    throw new Error('The photo could not be saved.', {cause});
  }
}
