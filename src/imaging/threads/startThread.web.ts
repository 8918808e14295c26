import {wrap} from 'comlink';
import type {StartThread} from './pool';
import type {Tasks} from './tasks';

const MOST_THREADS = 6;

/** In gigabytes. Only Chromium tells. */
const {deviceMemory = 4} = navigator as {deviceMemory?: number};

/** A worker grows to about 200 MB, so there is at most one for each gigabyte. */
export const THREAD_COUNT: number = Math.max(
  1,
  Math.min(
    navigator.hardwareConcurrency,
    Math.floor(deviceMemory),
    MOST_THREADS,
  ),
);

export const startThread: StartThread = onCrash => {
  const worker = new Worker(new URL('./worker.web.ts', import.meta.url), {
    type: 'module',
  });
  worker.onerror = worker.onmessageerror = () =>
    onCrash(new Error('The thread that draws images stopped.'));
  return {
    tasks: wrap<Tasks>(worker),
    stop() {
      worker.onerror = worker.onmessageerror = null;
      worker.terminate();
    },
  };
};
