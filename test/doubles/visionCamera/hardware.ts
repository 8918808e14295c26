// The camera that the doubles in this folder share.

import type {
  CameraDevice,
  CameraOrientation,
  InterruptionReason,
} from 'react-native-vision-camera';
import type {ColorImage, GreyImage, Point} from '../../../src/types/geometry';
import {phone} from '../phone';

export const isIos = phone.platform === 'ios';

/** The settings in force. A number is a manual value. */
export interface Lens {
  zoom: number;
  torch: boolean;
  /** In EV on iOS, and in sixths of one on Android. */
  exposureBias: number;
  exposure: 'auto' | 'locked';
  focus: 'auto' | 'locked' | number;
  /** In kelvin. */
  whiteBalance: 'auto' | 'locked' | number;
  /** From 0 to 1 over the preview. */
  meteredAt: Point | null;
  /** What was in view when the exposure was locked. */
  meteredOn: GreyImage | null;
}

export interface BoundSession {
  readonly isLive: boolean;
  /** False once the app that bound it has been killed. */
  readonly isOwned: boolean;
  unbind(): void;
  interrupt(reason: InterruptionReason): void;
  resume(): void;
  fail(): void;
}

export const automaticLens = (): Lens => ({
  zoom: 1,
  torch: false,
  exposureBias: 0,
  exposure: 'auto',
  focus: 'auto',
  whiteBalance: 'auto',
  meteredAt: null,
  meteredOn: null,
});

const REAR_CAMERA: Partial<CameraDevice> = {
  id: 'rear',
  position: 'back',
  hasTorch: true,
  maxZoom: isIos ? 123 : 4,
  supportsExposureBias: true,
  minExposureBias: isIos ? -8 : -12,
  maxExposureBias: isIos ? 8 : 12,
  supportsExposureMetering: true,
  supportsFocusMetering: true,
  supportsWhiteBalanceMetering: true,
  supportsExposureLocking: isIos,
  supportsFocusLocking: isIos,
  supportsWhiteBalanceLocking: isIos,
  maxWhiteBalanceGain: isIos ? 4 : 0,
};

export const rearCamera = (changes?: Partial<CameraDevice>) =>
  ({...REAR_CAMERA, ...changes}) as CameraDevice;

export const promptPhoto = () => ({fails: false, delay: async () => {}});

const freshHardware = () => ({
  device: rearCamera() as CameraDevice | null,
  lens: automaticLens(),
  bound: null as BoundSession | null,
  scene: {
    width: 96,
    height: 128,
    grey: new Uint8Array(96 * 128).fill(60),
  } as GreyImage,
  picture: null as Uint8Array | ColorImage | null,
  /** How frames lie when their output is in portrait. */
  sensor: 'left' as CameraOrientation,
  tilt: 'up' as CameraOrientation,
  tiltListeners: new Set<(tilt: CameraOrientation) => void>(),
  /** Frames since the camera started or the torch was switched. */
  framesInThisLight: 0,
  /** Frames since the camera started. */
  frames: 0,
  sendsFrames: true,
  isAlreadyMetered: false,
  nextSessionMs: 0,
  nextPhoto: promptPhoto(),
  refusedCalls: new Set<string>(),
  calls: [] as string[],
  photos: [] as Lens[],
});

// `phone.faults` is a new array in each test, and outlives a relaunch. So does
// a global, unlike this module.
const shared = globalThis as {
  cameraByTest?: WeakMap<object, ReturnType<typeof freshHardware>>;
};
const cameraByTest = (shared.cameraByTest ??= new WeakMap());

export function hardware(): ReturnType<typeof freshHardware> {
  if (!cameraByTest.has(phone.faults)) {
    cameraByTest.set(phone.faults, freshHardware());
  }
  return cameraByTest.get(phone.faults)!;
}
