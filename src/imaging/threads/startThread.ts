import {Skia, type SkImage} from '@shopify/react-native-skia';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';
import {writeBase64} from '../../native/fileBytes';
import {FORMAT_JPEG, JPEG_QUALITY} from '../drawing/skia';
import {inStudio} from '../drawing/Studio';
import type {Job} from './Host';
import {loadTypeface, readFileHeader, withImages} from './phoneFiles';
import type {StartThread} from './pool';
import {createTasks} from './tasks';

/** Leaves a four-core phone one core for the interface and the camera. */
export const THREAD_COUNT: number = 3;

function runJob<Order, Result>(job: Job<Order, Result>, order: Order): Result {
  'worklet';
  return inStudio(Skia, studio => job(studio, order));
}

/** Base 64 is made in C++ and is what the file library takes. */
function runJobToBase64<Order>(
  job: Job<Order, SkImage>,
  order: Order,
): string | null {
  'worklet';
  return inStudio(Skia, studio =>
    job(studio, order).encodeToBase64(FORMAT_JPEG, JPEG_QUALITY),
  );
}

/** Files are read and written from here. Only the jobs run on the runtime. */
export const startThread: StartThread = () => {
  const runtime = createWorkletRuntime({
    name: 'imaging',
    enableNetworking: false,
  });
  return {
    tasks: createTasks({
      readHeader: readFileHeader,
      withImages,
      loadTypeface,
      run: (job, order) => runOnRuntimeAsync(runtime, runJob, job, order),
      async runToJpeg(job, order, target) {
        const jpeg = await runOnRuntimeAsync(
          runtime,
          runJobToBase64,
          job,
          order,
        );
        if (!jpeg) {
          throw new Error('The picture could not be encoded.');
        }
        await writeBase64(target, jpeg);
      },
    }),
  };
};
