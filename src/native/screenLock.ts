import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState} from 'react-native';
import type {ScreenLock} from '../types/device';

let isWanted = false;

function apply() {
  if (isWanted) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}

// Android ignores a call made while the app has no activity.
AppState.addEventListener('change', state => {
  if (state === 'active') {
    apply();
  }
});

export const screenLock: ScreenLock = {
  keepAwake(on) {
    isWanted = on;
    apply();
  },
};
