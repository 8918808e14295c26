import type {ByteReader} from './ByteReader';
import {findOrientationTag, hiddenFromSkia} from './exif';
import type {ImageHeader, OrientationTag} from './ImageHeader';

/** `IEND` and its checksum. */
const LAST_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const P3_PRIMARIES = 12;
const LONGEST_PROFILE_NAME = 79;

export async function readPngHeader(file: ByteReader): Promise<ImageHeader> {
  const storedSize = {
    width: await file.bigEndian(16, 4),
    height: await file.bigEndian(20, 4),
  };

  let orientationTag: OrientationTag | undefined;
  let isDisplayP3 = false;
  let chunk = 8;
  let type = await file.text(chunk + 4, 4);
  while (type !== 'IDAT' && /^[a-z]{4}$/i.test(type)) {
    const length = await file.bigEndian(chunk, 4);
    const body = chunk + 8;
    if (type === 'eXIf') {
      orientationTag = hiddenFromSkia(
        await findOrientationTag(file, body, body + length),
      );
    } else if (type === 'cICP') {
      isDisplayP3 ||= (await file.bigEndian(body, 1)) === P3_PRIMARIES;
    } else if (type === 'iCCP') {
      // The profile itself is compressed, so its name has to do.
      const start = await file.text(
        body,
        Math.min(length, LONGEST_PROFILE_NAME),
      );
      isDisplayP3 ||= start.split('\0')[0].includes('P3');
    }
    chunk = body + length + 4;
    type = await file.text(chunk + 4, 4);
  }

  await file.requireEndMarker(LAST_CHUNK, chunk);
  return {storedSize, orientationTag, isDisplayP3};
}
