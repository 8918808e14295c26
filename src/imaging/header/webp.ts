import type {Size} from '../../types/geometry';
import {type ByteReader, MalformedFile} from './ByteReader';
import {isDisplayP3Profile} from './colorProfile';
import {EXIF_LABEL, findOrientationTag, hiddenFromSkia} from './exif';
import type {ImageHeader} from './ImageHeader';

const FIRST_CHUNK = 12;
/** A still picture has at most six. */
const MOST_CHUNKS = 16;
const FOURTEEN_BITS = 0x3fff;

async function readSize(file: ByteReader): Promise<Size> {
  const body = FIRST_CHUNK + 8;
  switch (await file.text(FIRST_CHUNK, 4)) {
    case 'VP8X':
      return {
        width: (await file.littleEndian(body + 4, 3)) + 1,
        height: (await file.littleEndian(body + 7, 3)) + 1,
      };
    case 'VP8L': {
      const bits = await file.littleEndian(body + 1, 4);
      return {
        width: (bits & FOURTEEN_BITS) + 1,
        height: ((bits >> 14) & FOURTEEN_BITS) + 1,
      };
    }
    case 'VP8 ':
      return {
        width: (await file.littleEndian(body + 6, 2)) & FOURTEEN_BITS,
        height: (await file.littleEndian(body + 8, 2)) & FOURTEEN_BITS,
      };
    default:
      throw new MalformedFile('The WebP has no picture.');
  }
}

/** Some encoders put a JPEG's label before the EXIF data. */
async function readOrientation(file: ByteReader, body: number, end: number) {
  return (await file.text(body, EXIF_LABEL.length)) === EXIF_LABEL
    ? hiddenFromSkia(
        await findOrientationTag(file, body + EXIF_LABEL.length, end),
      )
    : findOrientationTag(file, body, end);
}

export async function readWebpHeader(file: ByteReader): Promise<ImageHeader> {
  const fileEnd = (await file.littleEndian(4, 4)) + 8;
  if (fileEnd > file.size) {
    throw new MalformedFile('The WebP is cut short.');
  }
  const header: ImageHeader = {
    storedSize: await readSize(file),
    isDisplayP3: false,
  };

  let chunk = FIRST_CHUNK;
  for (let count = 0; count < MOST_CHUNKS && chunk + 8 <= fileEnd; count++) {
    const type = await file.text(chunk, 4);
    const body = chunk + 8;
    const end = body + (await file.littleEndian(chunk + 4, 4));
    if (type === 'EXIF') {
      header.orientationTag = await readOrientation(file, body, end);
    } else if (type === 'ICCP') {
      header.isDisplayP3 = await isDisplayP3Profile(file, body, end);
    }
    chunk = end + (end % 2);
  }
  return header;
}
