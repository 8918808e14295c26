// Stands in for @sayem314/react-native-keep-awake.

import type * as Library from '@sayem314/react-native-keep-awake';
import {phone} from './phone';

function setKeptAwake(on: boolean) {
  // In the background Android may have no activity to put the flag on.
  if (phone.platform === 'ios' || phone.appState === 'active') {
    phone.keptAwake = on;
  }
}

export const activateKeepAwake: typeof Library.activateKeepAwake = () =>
  setKeptAwake(true);

export const deactivateKeepAwake: typeof Library.deactivateKeepAwake = () =>
  setKeptAwake(false);
