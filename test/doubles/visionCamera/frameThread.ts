// Stands in for react-native-vision-camera-worklets. As on a phone, a frame's
// worklet runs cut off from the app's modules.

import {types} from 'node:util';
import type {
  Frame,
  RuntimeThread,
  RuntimeThreadProvider,
} from 'react-native-vision-camera';
import {fault} from '../nativeCall';
import {BareRuntime} from '../workletsRuntime';

type Worklet = Function & {__closure?: object; __initData?: object};

function copyOut(value: unknown): unknown {
  if (types.isUint8Array(value)) {
    return new Uint8Array(value);
  }
  return typeof value === 'object' && value !== null
    ? mapValues(value, copyOut)
    : value;
}

function mapValues(source: object, change: (value: unknown) => unknown) {
  if (Array.isArray(source)) {
    return Array.from(source, change);
  }
  return Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, change(value)]),
  );
}

/** Lets `scheduleOnRN` and the function that it is given reach back out. */
function toRemote(captured: unknown) {
  if (typeof captured !== 'function' || '__initData' in captured) {
    return captured;
  }
  const call = (args: unknown[]) => captured(...args.map(copyOut));
  return Object.assign(() => {}, {
    __closure: {remote: {__box: true, call}},
    __initData: {
      code: '(function (...args) { this.__closure.remote.call(args); })',
    },
  });
}

function createRuntimeForThread() {
  const runtime = new BareRuntime();
  const thread: Partial<RuntimeThread> = {
    setOnFrameCallback(output, onFrame) {
      const {__closure = {}, __initData} = onFrame as Worklet;
      const worklet = Object.assign(() => {}, {
        __closure: mapValues(__closure, toRemote),
        __initData,
      });
      output.setOnFrameCallback((frame: Frame) => {
        try {
          runtime.call(worklet, [{...frame, __box: true}]);
        } catch (error) {
          fault(`The frame worklet threw ${error}`);
        }
        return true;
      });
    },
  };
  return thread as RuntimeThread;
}

export const provider: Partial<RuntimeThreadProvider> = {
  // The library checks that this key is there.
  createAsyncRunner: undefined,
  createRuntimeForThread,
};
