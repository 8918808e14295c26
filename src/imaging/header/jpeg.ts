import type {Size} from '../../types/geometry';
import {type ByteReader, MalformedFile} from './ByteReader';
import {isDisplayP3Profile} from './colorProfile';
import {EXIF_LABEL, findOrientationTag} from './exif';
import type {ImageHeader, OrientationTag} from './ImageHeader';

/** Baseline, extended and progressive. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = [0xff, 0xd9];
const EXIF = {marker: 0xffe1, label: EXIF_LABEL};
/** The first part of the profile. A byte with the number of parts follows. */
const PROFILE = {marker: 0xffe2, label: 'ICC_PROFILE\0\x01'};
const MOST_STRAY_BYTES = 1024;

interface Segment {
  marker: number;
  body: number;
  end: number;
}

/** Skips padding before the marker, as decoders do. */
async function readSegment(file: ByteReader, from: number): Promise<Segment> {
  for (let at = from; at < from + MOST_STRAY_BYTES; at++) {
    const marker = await file.bigEndian(at, 2);
    if (marker > 0xff00 && marker < 0xffff) {
      const length = await file.bigEndian(at + 2, 2);
      return {marker, body: at + 4, end: at + 2 + length};
    }
  }
  throw new MalformedFile('A JPEG segment is missing.');
}

export async function readJpegHeader(file: ByteReader): Promise<ImageHeader> {
  let storedSize: Size | undefined;
  let orientationTag: OrientationTag | undefined;
  let isDisplayP3 = false;

  let segment = await readSegment(file, 2);
  while (segment.marker !== START_OF_SCAN) {
    const {marker, body, end} = segment;
    const is = async (kind: typeof EXIF) =>
      marker === kind.marker &&
      (await file.text(body, kind.label.length)) === kind.label;

    if (FRAMES.includes(marker)) {
      storedSize = {
        height: await file.bigEndian(body + 1, 2),
        width: await file.bigEndian(body + 3, 2),
      };
    } else if (await is(EXIF)) {
      const start = body + EXIF.label.length;
      orientationTag ??= await findOrientationTag(file, start, end);
    } else if (await is(PROFILE)) {
      const start = body + PROFILE.label.length + 1;
      isDisplayP3 = await isDisplayP3Profile(file, start, end);
    }
    segment = await readSegment(file, end);
  }

  if (!storedSize) {
    throw new MalformedFile('The JPEG has no frame.');
  }
  await file.requireEndMarker(END_OF_IMAGE, segment.end);
  return {storedSize, orientationTag, isDisplayP3};
}
