import {afterAll, afterEach, beforeEach, expect, jest} from '@jest/globals';
import {eraseDisk, phone, resetPhone} from '../doubles/phone';

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('../doubles/reactNative').AppState,
  __esModule: true,
}));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  default: require('../doubles/reactNative').Linking,
  __esModule: true,
}));
jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  default: require('../doubles/reactNative').NativeModules,
  __esModule: true,
}));
// The preset leaves out the commands behind Android's ripple.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  ...require('@react-native/jest-preset/jest/mocks/ViewNativeComponent'),
  Commands: {hotspotUpdate() {}, setPressed() {}},
  __esModule: true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A relaunch loads the app afresh, but not the phone that it runs on, nor the
// renderer that a test file has already imported.
for (const name of [
  '../doubles/phone',
  'react',
  '@testing-library/react-native',
]) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

beforeEach(resetPhone);

afterEach(() => {
  expect(phone.faults).toEqual([]);
});

afterAll(eraseDisk);
