// The parts of React Native's own Jest mocks that must follow the phone.

import type {AppStateStatus} from 'react-native';
import {appStateListeners, currentLaunch, phone} from './phone';

const presetLinking =
  require('@react-native/jest-preset/jest/mocks/Linking').default;
const presetModules =
  require('@react-native/jest-preset/jest/mocks/NativeModules').default;

const SCREEN = {width: 390, height: 844, scale: 3, fontScale: 1};

export const AppState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener(type: string, listener: (state: AppStateStatus) => void) {
    if (type === 'change') {
      appStateListeners.set(listener, currentLaunch());
    }
    return {remove: () => appStateListeners.delete(listener)};
  },
};

export const Linking = {
  ...presetLinking,
  async openSettings() {
    phone.settingsOpened = true;
  },
};

export const NativeModules = {
  ...presetModules,
  DeviceInfo: {
    getConstants: () => ({Dimensions: {window: SCREEN, screen: SCREEN}}),
  },
  PlatformConstants: {
    getConstants: () => ({
      reactNativeVersion:
        presetModules.PlatformConstants.getConstants().reactNativeVersion,
      osVersion: '18.0',
      get Version() {
        return phone.androidApi;
      },
    }),
  },
};
