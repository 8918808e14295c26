// What a test does to the phone's camera, which is new for each test. The
// library's own JavaScript runs; this folder stands in for its native objects.

import {setTimeout as sleep} from 'node:timers/promises';
import type {
  CameraController,
  CameraDevice,
  CameraOrientation,
  InterruptionReason,
} from 'react-native-vision-camera';
import type {ColorImage, GreyImage} from '../../../src/types/geometry';
import {hardware, rearCamera, type Lens} from './hardware';

export type {Lens};

export const camera = {
  /**
   * Both upright, in any size. `picture` is an encoded image or pixels. Without
   * it, photos show the scene at four times its size.
   */
  show(scene: GreyImage, picture?: Uint8Array | ColorImage): void {
    Object.assign(hardware(), {scene, picture: picture ?? null});
  },

  /** The settings in force now. */
  get lens(): Lens {
    return hardware().lens;
  },

  /** The settings in force at each photo so far. */
  get photos(): Lens[] {
    return hardware().photos;
  },

  /** The controller's methods that were called, in order. */
  get calls(): string[] {
    return hardware().calls;
  },

  get isRunning(): boolean {
    return hardware().bound?.isLive ?? false;
  },

  failNextPhoto(): void {
    hardware().nextPhoto.fails = true;
  },

  /** The exposure is on time, and the file late. */
  slowNextPhoto(ms: number): void {
    hardware().nextPhoto.delay = () => sleep(ms);
  },

  /** The file comes only once the returned function is called. */
  holdNextPhoto(): () => void {
    let release = () => {};
    const held = new Promise<void>(resolve => (release = resolve));
    hardware().nextPhoto.delay = () => held;
    return release;
  },

  interrupt(
    reason: InterruptionReason = 'video-device-in-use-by-another-client',
  ): void {
    hardware().bound!.interrupt(reason);
  },

  resume: (): void => hardware().bound!.resume(),

  /** An error that the library does not recover from. */
  fail: (): void => hardware().bound!.fail(),

  /** The session stays up, and no frame comes. */
  freeze(): void {
    hardware().sendsFrames = false;
  },

  /** Before a start: no rear camera, or one with other abilities. */
  setDevice(changes: Partial<CameraDevice> | null): void {
    hardware().device = changes && rearCamera(changes);
  },

  /** Every call of this method rejects from now on. */
  refuse(method: keyof CameraController): void {
    hardware().refusedCalls.add(method);
  },

  /** What the accelerometer reports. The phone itself stays where it is. */
  tilt(orientation: CameraOrientation): void {
    hardware().tilt = orientation;
    hardware().tiltListeners.forEach(listener => listener(orientation));
  },
};
