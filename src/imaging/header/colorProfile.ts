import type {ByteReader} from './ByteReader';

const TAG_TABLE = 132;
const TAG_BYTES = 12;
/** The X of Display P3's red. That of sRGB is 0.436, and Adobe RGB's 0.610. */
const P3_RED_X = 0.515;

/** Goes by the red of an ICC profile, since each maker names P3 differently. */
export async function isDisplayP3Profile(
  file: ByteReader,
  start: number,
  end: number,
): Promise<boolean> {
  for (let tag = start + TAG_TABLE; tag + TAG_BYTES <= end; tag += TAG_BYTES) {
    if ((await file.text(tag, 4)) === 'rXYZ') {
      const redX = start + (await file.bigEndian(tag + 4, 4)) + 8;
      return (
        redX + 4 <= end &&
        Math.abs((await file.bigEndian(redX, 4)) / 0x10000 - P3_RED_X) < 0.01
      );
    }
  }
  return false;
}
