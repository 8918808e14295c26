import {withDeadline} from '../../native/camera/withDeadline';
import type {CameraControls, ShotOptions} from '../../types/camera';

const SHOT_DEADLINE_MS = 10_000;

const failWith = (message: string) => (cause: unknown) => {
  throw new Error(message, {cause});
};

/** A photo that arrives after its deadline never reaches `path`. */
export async function shoot(
  camera: CameraControls,
  path: string,
  shot: ShotOptions,
): Promise<void> {
  let isExposing = true;
  function endExposure() {
    if (isExposing) {
      isExposing = false;
      shot.onExposed?.();
    }
  }

  shot.onExposing?.();
  try {
    const photo = await withDeadline(
      camera.shoot(endExposure),
      SHOT_DEADLINE_MS,
    ).catch(failWith('The camera could not take the photo.'));
    endExposure();
    await photo.storeAt(path).catch(failWith('The photo could not be saved.'));
  } finally {
    isExposing = false;
  }
}
