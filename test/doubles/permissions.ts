// Stands in for react-native-permissions.

import type * as Library from 'react-native-permissions';
import {phone} from './phone';

type Name = keyof typeof phone.permissions;

export const PERMISSIONS = {
  IOS: {
    CAMERA: 'ios.permission.CAMERA',
    PHOTO_LIBRARY: 'ios.permission.PHOTO_LIBRARY',
    PHOTO_LIBRARY_ADD_ONLY: 'ios.permission.PHOTO_LIBRARY_ADD_ONLY',
  } satisfies Partial<typeof Library.PERMISSIONS.IOS>,
  ANDROID: {
    CAMERA: 'android.permission.CAMERA',
    WRITE_EXTERNAL_STORAGE: 'android.permission.WRITE_EXTERNAL_STORAGE',
  } satisfies Partial<typeof Library.PERMISSIONS.ANDROID>,
};

export const RESULTS: typeof Library.RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  LIMITED: 'limited',
};

const NAMES: Partial<Record<Library.Permission, Name>> =
  phone.platform === 'ios'
    ? {
        [PERMISSIONS.IOS.CAMERA]: 'camera',
        [PERMISSIONS.IOS.PHOTO_LIBRARY]: 'fullPhotoLibrary',
        [PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY]: 'photoLibrary',
      }
    : {
        [PERMISSIONS.ANDROID.CAMERA]: 'camera',
        [PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE]: 'photoLibrary',
      };

const IOS_STATUSES = {
  notAsked: RESULTS.DENIED,
  granted: RESULTS.GRANTED,
  refused: RESULTS.BLOCKED,
  restricted: RESULTS.UNAVAILABLE,
};

function stateOf(name: Name) {
  if (name === 'photoLibrary') {
    // The manifest declares the storage permission only up to API 28.
    if (phone.platform === 'android' && phone.androidApi > 28) {
      return 'refused';
    }
    if (phone.permissions.fullPhotoLibrary === 'granted') {
      return 'granted';
    }
  }
  return phone.permissions[name];
}

function prompt(name: Name) {
  // iOS asks once, and Android twice.
  const isLastChance = phone.platform === 'ios' || phone.prompts.includes(name);
  phone.prompts.push(name);
  if (phone.answers[name] === 'allow') {
    phone.permissions[name] = 'granted';
  } else if (isLastChance) {
    phone.permissions[name] = 'refused';
  }
}

export const check: typeof Library.check = async permission => {
  const name = NAMES[permission];
  if (!name) {
    return RESULTS.UNAVAILABLE;
  }
  if (phone.platform === 'ios') {
    return IOS_STATUSES[stateOf(name)];
  }
  return stateOf(name) === 'granted' ? RESULTS.GRANTED : RESULTS.DENIED;
};

export const request: typeof Library.request = async permission => {
  const name = NAMES[permission];
  if (!name) {
    return RESULTS.UNAVAILABLE;
  }
  if (stateOf(name) === 'notAsked') {
    prompt(name);
  }
  const isFinal = ['refused', 'restricted'].includes(stateOf(name));
  return phone.platform === 'android' && isFinal
    ? RESULTS.BLOCKED
    : check(permission);
};
