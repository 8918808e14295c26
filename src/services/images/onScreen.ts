import {renderImage} from '../../imaging/images';
import type {ImagePlan} from '../../rules/recipes';
import {getSession} from '../../store/sessionRecords';
import type {Style} from '../../types/recipe';
import {outputPath, temporaryPath} from '../storage/paths';
import {exists} from '../storage/safeFiles';
import {
  finalImage,
  resized,
  thumbnail,
  withSmallCopy,
  type PhotoRef,
} from './drawings';
import {inspect} from './inspection';
import {schedule} from './workQueue';

// What a screen is waiting for goes first. Each gives a path, or nothing once
// the signal says that the screen has moved on.

type Drawing = Promise<string | undefined>;

const STYLE_SAMPLE_SIZE = 560;

export function drawThumbnail(plan: ImagePlan, signal: AbortSignal): Drawing {
  return schedule('onScreen', signal, () => thumbnail(plan));
}

export async function drawFullSize(
  plan: ImagePlan,
  signal: AbortSignal,
): Drawing {
  const session = getSession(plan.sessionId);
  const made = session.output?.files.find(file => file.imageKey === plan.key);
  const path = made && outputPath(session, made.fileName);
  return path && (await exists(path))
    ? path
    : schedule('onScreen', signal, () => finalImage(plan));
}

export function drawWholePhoto(photo: PhotoRef, signal: AbortSignal): Drawing {
  return schedule('onScreen', signal, async () => {
    await inspect(photo);
    return withSmallCopy(photo, async path => path);
  });
}

/** A photo in a style that is not saved yet. The caller discards the file. */
export function drawStyleSample(
  plan: ImagePlan,
  style: Style,
  signal: AbortSignal,
): Drawing {
  const recipe = resized({...plan.recipe, style}, STYLE_SAMPLE_SIZE);
  return schedule('onScreen', signal, async () => {
    const path = temporaryPath();
    await withSmallCopy(plan, small => renderImage(small, recipe, path));
    return path;
  });
}
