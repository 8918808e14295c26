import type {GreyImage, Size} from '../../../types/geometry';
import {sampleSize, TAPS, toSample} from '../toSample';

export interface FrameJob {
  kind: 'sample' | 'photo';
  frame: VideoFrame | ImageBitmap;
  size: Size;
}

const JPEG_QUALITY = 0.95;

// One for all jobs: Safari caps canvas memory, and is slow to free it.
const canvas = new OffscreenCanvas(1, 1);

/** Closes the frame, since the camera has only a few to lend. */
function draw(frame: FrameJob['frame'], {width, height}: Size) {
  try {
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, {width, height});
    }
    const context = canvas.getContext('2d', {alpha: false});
    if (!context) {
      throw new Error(`No canvas of ${width} by ${height} pixels`);
    }
    context.drawImage(frame, 0, 0, width, height);
    return context;
  } finally {
    frame.close();
  }
}

function makeSample({frame, size}: FrameJob): GreyImage {
  const cells = sampleSize(size);
  const width = cells.width * TAPS;
  const height = cells.height * TAPS;
  const {data} = draw(frame, {width, height}).getImageData(0, 0, width, height);
  const luma = new Uint8Array(width * height);
  for (let pixel = 0; pixel < luma.length; pixel++) {
    const at = pixel * 4;
    luma[pixel] =
      (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2]) / 256;
  }
  return toSample({luma, width, height, bytesPerRow: width, turns: 0});
}

function makePhoto({frame, size}: FrameJob): Promise<Blob> {
  draw(frame, size);
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
}

self.onmessage = async ({data: job}: MessageEvent<FrameJob>) => {
  try {
    self.postMessage(
      job.kind === 'sample' ? makeSample(job) : await makePhoto(job),
    );
  } catch (error) {
    // Unlike a rejection, this reaches the page as the worker's error event.
    self.reportError(error);
  }
};
