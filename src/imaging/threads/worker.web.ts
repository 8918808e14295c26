import fontUrl from '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf?url';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {expose} from 'comlink';
import {readFile, writeFile} from '../../native/opfs.web';
import {loadSkia, openBytes} from '../canvasKit';
import {FORMAT_JPEG, JPEG_QUALITY} from '../drawing/skia';
import {inStudio} from '../drawing/Studio';
import {readHeader} from '../header/readHeader';
import {UnreadableImage} from '../UnreadableImage';
import type {Host} from './Host';
import {createTasks} from './tasks';

// Not awaited here: a message that came before `expose` would be lost.
const skia = loadSkia({locateFile: () => wasmUrl});

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

async function withFile<T>(path: string, read: (file: File) => Promise<T>) {
  try {
    return await read(await readFile(path));
  } catch (error) {
    const isMissing = error instanceof Error && error.name === 'NotFoundError';
    throw isMissing ? new UnreadableImage(path) : error;
  }
}

async function open(path: string) {
  const bytes = await withFile(path, bytesOf);
  return openBytes(await skia, path, bytes);
}

const host: Host = {
  readHeader: path =>
    withFile(path, file =>
      readHeader(path, {
        size: file.size,
        read: (position, length) =>
          bytesOf(file.slice(position, position + length)),
      }),
    ),

  withImages: async (paths, work) => work(await Promise.all(paths.map(open))),

  async loadTypeface() {
    const {Data, Typeface} = await skia;
    return Typeface.MakeFreeTypeFaceFromData(await Data.fromURI(fontUrl));
  },

  run: async (job, order) => inStudio(await skia, studio => job(studio, order)),

  async runToJpeg(job, order, target) {
    const jpeg = inStudio(await skia, studio =>
      job(studio, order).encodeToBytes(FORMAT_JPEG, JPEG_QUALITY),
    );
    await writeFile(target, jpeg as Uint8Array<ArrayBuffer>);
  },
};

expose(createTasks(host));
