import {Mutex} from 'async-mutex';
import type {GreyImage} from '../../../types/geometry';
import type {FrameJob} from './frameWorker.web';

// A VideoFrame only refers to the video's memory, whereas a bitmap copies it.
async function currentFrame(video: HTMLVideoElement) {
  return typeof VideoFrame === 'undefined'
    ? createImageBitmap(video)
    : new VideoFrame(video, {timestamp: 0});
}

/** Each reader has its own worker, so that samples flow while a photo encodes. */
function createReader<Result>(kind: FrameJob['kind']) {
  const oneAtATime = new Mutex();
  let worker: Worker | null = null;

  function ask(job: FrameJob) {
    return new Promise<Result>((resolve, reject) => {
      worker ??= new Worker(new URL('./frameWorker.web.ts', import.meta.url), {
        type: 'module',
      });
      worker.onmessage = event => resolve(event.data);
      worker.onerror = event => {
        worker?.terminate();
        worker = null;
        reject(new Error(event.message));
      };
      worker.postMessage(job, [job.frame]);
    });
  }

  return async (video: HTMLVideoElement, onHeld?: () => void) => {
    const size = {width: video.videoWidth, height: video.videoHeight};
    const frame = await currentFrame(video);
    onHeld?.();
    return oneAtATime.runExclusive(() => ask({kind, frame, size}));
  };
}

export const readSample = createReader<GreyImage>('sample');
export const readPhoto = createReader<Blob>('photo');
