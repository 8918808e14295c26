// Paths are relative to the app's folder, and a target's folder must exist.
// Whatever reads an image rejects with UnreadableImage if it is missing or bad.
import type {GreyImage, Size} from '../types/geometry';
import type {Recipe, Region} from '../types/recipe';
import {threads} from './threads/threads';

/** How many calls run at once. Further ones wait their turn. */
export {THREAD_COUNT} from './threads/startThread';

/** Starts the first thread before it is needed. */
export function warmUp(): void {
  threads.warmUp();
}

/** The upright size of a whole JPEG, PNG or WebP, without decoding it. */
export function measureImage(path: string): Promise<Size> {
  return threads.run(tasks => tasks.measure(path));
}

/** Writes a photo's small copy, and gives the photo's own upright size. */
export function shrinkPhoto(path: string, target: string): Promise<Size> {
  return threads.run(tasks => tasks.shrink(path, target));
}

/** Writes an output from a photo, or a thumbnail from its small copy. */
export function renderImage(
  path: string,
  recipe: Recipe,
  target: string,
): Promise<void> {
  return threads.run(tasks => tasks.render(path, recipe, target));
}

/** A region stretched to `size`. An outline has no margin and stands portrait. */
export function readGrey(
  path: string,
  region: Region,
  size: Size,
): Promise<GreyImage> {
  return threads.run(tasks => tasks.readGrey(path, region, size));
}

/** The index of the first known face that shows the same picture, or -1. */
export function findSamePicture(
  face: GreyImage,
  known: GreyImage[],
): Promise<number> {
  // A phone remembers each array that it has sent, and would miss later pushes.
  const knownNow = [...known];
  return threads.run(tasks => tasks.match(face, knownNow));
}

/** The characters of NFC text that a watermark cannot show properly. */
export function undrawableCharacters(text: string): Promise<string[]> {
  return threads.run(tasks => tasks.findUndrawable(text));
}
