import {UnreadableImage} from '../UnreadableImage';
import {ByteReader, type ByteSource, MalformedFile} from './ByteReader';
import type {ImageHeader} from './ImageHeader';
import {readJpegHeader} from './jpeg';
import {readPngHeader} from './png';
import {readWebpHeader} from './webp';

const FORMATS = [
  {signature: '\xff\xd8\xff', at: 0, read: readJpegHeader},
  {signature: '\x89PNG', at: 0, read: readPngHeader},
  {signature: 'WEBP', at: 8, read: readWebpHeader},
];

/**
 * Learns what Skia does not tell: whether a file is whole (half a JPEG decodes
 * without complaint), its colours, and its size before it fills the memory.
 */
export async function readHeader(
  path: string,
  source: ByteSource,
): Promise<ImageHeader> {
  try {
    const file = new ByteReader(source);
    const start = await file.text(0, 12);
    const format = FORMATS.find(({signature, at}) =>
      start.startsWith(signature, at),
    );
    const header = await format?.read(file);
    if (!header?.storedSize.width || !header.storedSize.height) {
      throw new MalformedFile('The file holds no picture of a known format.');
    }
    return header;
  } catch (error) {
    throw error instanceof MalformedFile ? new UnreadableImage(path) : error;
  }
}
