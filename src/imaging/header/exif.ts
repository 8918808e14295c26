import type {ByteReader} from './ByteReader';
import type {OrientationTag} from './ImageHeader';

export const EXIF_LABEL = 'Exif\0\0';

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

/** Damaged EXIF data counts as none, because the picture may well be whole. */
export async function findOrientationTag(
  file: ByteReader,
  start: number,
  end: number,
): Promise<OrientationTag | undefined> {
  const isLittleEndian = (await file.text(start, 2)) === 'II';
  const read = (position: number, length: number) =>
    isLittleEndian
      ? file.littleEndian(position, length)
      : file.bigEndian(position, length);

  const entries = start + (await read(start + 4, 4)) + 2;
  if (entries > end) {
    return undefined;
  }
  const count = await read(entries - 2, 2);
  const last = Math.min(entries + count * ENTRY_BYTES, end) - ENTRY_BYTES;
  for (let entry = entries; entry <= last; entry += ENTRY_BYTES) {
    if ((await read(entry, 2)) === ORIENTATION_TAG) {
      return {
        value: await read(entry + 8, 2),
        position: entry + (isLittleEndian ? 8 : 9),
      };
    }
  }
  return undefined;
}

export function hiddenFromSkia(
  tag?: OrientationTag,
): OrientationTag | undefined {
  return tag && {...tag, isHiddenFromSkia: true};
}
