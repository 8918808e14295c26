import {makeZip} from 'client-zip';
import type {Archive} from '../types/device';
import {files} from './files.web';
import {openFile, readFile} from './opfs.web';

const BYTES_PER_WRITE = 4_000_000;

// Each write is a trip to another process, and a ZIP comes in tiny pieces.
function batchWrites() {
  let pieces: Uint8Array<ArrayBuffer>[] = [];
  let bytes = 0;
  const flush = (output: TransformStreamDefaultController<Blob>) => {
    output.enqueue(new Blob(pieces));
    pieces = [];
    bytes = 0;
  };
  return new TransformStream({
    transform(piece, output) {
      pieces.push(piece);
      bytes += piece.length;
      if (bytes >= BYTES_PER_WRITE) {
        flush(output);
      }
    },
    flush,
  });
}

export const archive: Archive = {
  async zip(paths, target) {
    try {
      const sources = await Promise.all(paths.map(readFile));
      const zipFile = await openFile(target, {create: true});
      await makeZip(sources)
        .pipeThrough(batchWrites())
        .pipeTo(await zipFile.createWritable());
    } catch (error) {
      await files.remove(target);
      throw error;
    }
  },
};
