import {renderImage, shrinkPhoto} from '../../imaging/images';
import {UnreadableImage} from '../../imaging/UnreadableImage';
import type {ImagePlan} from '../../rules/recipes';
import {getSession, updateCaptures} from '../../store/sessionRecords';
import type {Recipe} from '../../types/recipe';
import {imagePath} from '../storage/paths';
import {discard, exists, writeWhole} from '../storage/safeFiles';
import {shared} from './workQueue';

// Each of these gives the path of a cached image, drawing it if it is missing.

export type PhotoRef = Pick<ImagePlan, 'sessionId' | 'captureId'>;

const THUMBNAIL_SIZE = 420;

function isUnreadable(error: unknown, path: string): boolean {
  return error instanceof UnreadableImage && error.path === path;
}

function cached(
  kind: 'small' | 'thumbs' | 'finals',
  sessionId: string,
  stem: string,
  draw: (draft: string) => Promise<unknown>,
): Promise<string> {
  const path = imagePath(kind, sessionId, stem);
  return shared(path, async () => {
    if (!(await exists(path))) {
      await writeWhole(path, async draft => {
        await draw(draft);
        // Throws if the session went meanwhile, so its folders stay gone.
        getSession(sessionId);
      });
    }
    return path;
  });
}

/** Works on the raw photo, and flags it if it turns out to be broken. */
export async function withRawPhoto<T>(
  {sessionId, captureId}: PhotoRef,
  work: (path: string) => Promise<T>,
): Promise<T> {
  const path = imagePath('photos', sessionId, captureId);
  try {
    return await work(path);
  } catch (error) {
    if (isUnreadable(error, path)) {
      await updateCaptures(sessionId, [captureId], () => ({broken: true}));
    }
    throw error;
  }
}

function smallCopy(photo: PhotoRef): Promise<string> {
  return cached('small', photo.sessionId, photo.captureId, draft =>
    withRawPhoto(photo, raw => shrinkPhoto(raw, draft)),
  );
}

/** Works on the photo's small copy, which is made again if it is damaged. */
export async function withSmallCopy<T>(
  photo: PhotoRef,
  work: (path: string) => Promise<T>,
): Promise<T> {
  const path = await smallCopy(photo);
  try {
    return await work(path);
  } catch (error) {
    if (!isUnreadable(error, path)) {
      throw error;
    }
    await discard(path);
    return work(await smallCopy(photo));
  }
}

export function resized(recipe: Recipe, outputSize: number): Recipe {
  return {...recipe, style: {...recipe.style, outputSize}};
}

export function thumbnail(plan: ImagePlan): Promise<string> {
  return cached('thumbs', plan.sessionId, plan.key, draft =>
    withSmallCopy(plan, small =>
      renderImage(small, resized(plan.recipe, THUMBNAIL_SIZE), draft),
    ),
  );
}

export function finalImage(plan: ImagePlan): Promise<string> {
  return cached('finals', plan.sessionId, plan.key, draft =>
    withRawPhoto(plan, raw => renderImage(raw, plan.recipe, draft)),
  );
}
