import font from '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf';
import {loadData, Skia, type SkTypeface} from '@shopify/react-native-skia';
import {Semaphore} from 'async-mutex';
import {toFileUri} from '../../native/appFolder';
import {readBytes} from '../../native/fileBytes';
import {files} from '../../native/files';
import {UPRIGHT} from '../../rules/layout/orientation';
import type {EncodedImage} from '../drawing/decode';
import type {ImageHeader} from '../header/ImageHeader';
import {readHeader} from '../header/readHeader';
import {UnreadableImage} from '../UnreadableImage';
import {withDeadline} from '../../native/withDeadline';

/** On Android, Skia never answers when it cannot read a file. */
const READ_DEADLINE_SECONDS = 20;

/** Room for three camera photos. A huge import takes it all, and runs alone. */
const MEGAPIXELS_AT_ONCE = 40;
const memory = new Semaphore(MEGAPIXELS_AT_ONCE);

async function requireSize(path: string): Promise<number> {
  const size = await files.size(path);
  if (size === null) {
    throw new UnreadableImage(path);
  }
  return size;
}

/** Tells a file that was deleted in mid-read from a read that failed. */
async function whileItExists<T>(path: string, reading: Promise<T>): Promise<T> {
  try {
    return await reading;
  } catch (error) {
    await requireSize(path);
    throw error;
  }
}

export async function readFileHeader(path: string): Promise<ImageHeader> {
  const header = readHeader(path, {
    size: await requireSize(path),
    read: (position, length) => readBytes(path, position, length),
  });
  return whileItExists(path, header);
}

/** The bytes never pass through JavaScript, so Skia turns what it can. */
async function open(
  path: string,
  {orientationTag: tag, isDisplayP3}: ImageHeader,
): Promise<EncodedImage> {
  const reading = withDeadline(
    Skia.Data.fromURI(toFileUri(path)),
    READ_DEADLINE_SECONDS,
  );
  return {
    path,
    data: await whileItExists(path, reading),
    orientation: tag?.isHiddenFromSkia ? tag.value : UPRIGHT,
    needsP3Conversion: isDisplayP3,
  };
}

function shareOfMemory(headers: ImageHeader[]): number {
  const pixels = headers.reduce(
    (sum, {storedSize}) => sum + storedSize.width * storedSize.height,
    0,
  );
  return Math.min(Math.ceil(pixels / 1e6), MEGAPIXELS_AT_ONCE);
}

export async function withImages<T>(
  paths: string[],
  work: (images: EncodedImage[]) => Promise<T>,
): Promise<T> {
  const headers = await Promise.all(paths.map(readFileHeader));
  return memory.runExclusive(async () => {
    const images: EncodedImage[] = [];
    try {
      for (const [index, path] of paths.entries()) {
        images.push(await open(path, headers[index]));
      }
      return await work(images);
    } finally {
      images.forEach(image => image.data.dispose());
    }
  }, shareOfMemory(headers));
}

export function loadTypeface(): Promise<SkTypeface | null> {
  const loading = loadData(font, data => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    data.dispose();
    return typeface;
  });
  return withDeadline(loading, READ_DEADLINE_SECONDS);
}
