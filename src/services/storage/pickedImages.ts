import {measureImage} from '../../imaging/images';
import {UnreadableImage} from '../../imaging/UnreadableImage';
import {MAX_PICTURE_MB, MAX_PICTURE_MEGAPIXELS} from '../../rules/limits';
import type {PickedImage} from '../../types/device';
import {writeWhole} from './safeFiles';

/** A picture that the app will not take. The message names it and says why. */
export class RefusedPicture extends Error {}

/** Stores a picture from outside. Its limits are checked before any decoding. */
export async function storePicked(
  picked: PickedImage,
  path: string,
): Promise<void> {
  const refuse = (why: string) =>
    new RefusedPicture(`“${picked.name}” ${why}.`);
  if (picked.bytes > MAX_PICTURE_MB * 1e6) {
    throw refuse(`is over ${MAX_PICTURE_MB} MB`);
  }
  await writeWhole(path, async draft => {
    await picked.storeAt(draft);
    const {width, height} = await measureImage(draft).catch(error => {
      throw error instanceof UnreadableImage
        ? refuse('is damaged, or is not a JPEG, PNG or WebP picture')
        : error;
    });
    if (width * height > MAX_PICTURE_MEGAPIXELS * 1e6) {
      throw refuse(`is over ${MAX_PICTURE_MEGAPIXELS} megapixels`);
    }
  });
}
