// The library's own mock, which runs everything in one runtime, except that
// work sent to a background runtime really is cut off from the app's modules.

import type * as Worklets from 'react-native-worklets';
import {BareRuntime} from './workletsRuntime';

const background: Pick<
  typeof Worklets,
  'createWorkletRuntime' | 'runOnRuntimeAsync'
> = {
  createWorkletRuntime: () =>
    new BareRuntime() as unknown as Worklets.WorkletRuntime,

  async runOnRuntimeAsync(runtime, worklet, ...args) {
    await Promise.resolve();
    const result = (runtime as unknown as BareRuntime).call(worklet, args);
    return result as ReturnType<typeof worklet>;
  },
};

module.exports = {...require('react-native-worklets/src/mock'), ...background};
