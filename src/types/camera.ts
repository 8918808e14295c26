import type {GreyImage, Point} from './geometry';

export interface CameraAbilities {
  manualFocus: boolean;
  /** Can meter at a point and hold the result. */
  lock: boolean;
  exposureBias: boolean;
  whiteBalance: boolean;
  /** The camera's own limit, which is 1 without a zoom. */
  maxZoom: number;
  torch: boolean;
}

export type CameraPhase =
  'starting' | 'ready' | 'interrupted' | 'failed' | 'missing';

export interface CameraState {
  phase: CameraPhase;
  /** Why the camera is not running, in a seller's words. */
  message: string | null;
  /** The upright picture's width over its height. */
  aspect: number;
  /** A lock on a point is in force. A stop or a new setting ends it. */
  locked: boolean;
  /** Null until the camera has started once. */
  abilities: CameraAbilities | null;
}

export interface ShotOptions {
  /** Where a card lies at rest, to lock on if nothing is locked yet. */
  lockAt?: Point;
  /** Right before the shutter. A sample has shown the effect of any lock. */
  onExposing?(): void;
  /** Once, when the card may move again. */
  onExposed?(): void;
}

/** A JPEG that is not yet in the app's folder. */
export interface TakenPhoto {
  storeAt(path: string): Promise<void>;
  /** Removes its temporary file, where it has one. */
  discard?(): Promise<void>;
}

/** What a lock holds besides the exposure. */
export interface LockScope {
  focus: boolean;
  whiteBalance: boolean;
}

/** A running camera. Any call may reject, and some may never settle. */
export interface CameraControls {
  abilities: CameraAbilities;
  /** Returns focus, exposure and white balance to automatic. */
  release(): Promise<void>;
  setZoom(factor: number): Promise<void>;
  setTorch(on: boolean): Promise<void>;
  setExposureBias(ev: number): Promise<void>;
  setWhiteBalance(kelvin: number): Promise<void>;
  /** 0 is nearest and 1 farthest. */
  setFocus(position: number): Promise<void>;
  lockOn(point: Point, scope: LockScope): Promise<void>;
  /** May call `onExposed` more than once. */
  shoot(onExposed: () => void): Promise<TakenPhoto>;
}

export type StopReason =
  | 'closed'
  | 'paused'
  | 'borrowed'
  | 'overheated'
  | 'busy'
  | 'refused'
  | 'disconnected'
  | 'noPicture'
  | 'broken'
  | 'missing';

/** What a camera view reports. */
export interface CameraEvents {
  /** After every start and interruption, with nothing known to be set. */
  onStarted(controls: CameraControls): void;
  /** One stop can be reported several times, for different reasons. */
  onStopped(reason: StopReason): void;
  /** `aspect` is the upright frame's, before rounding to a sample's size. */
  onSample(sample: GreyImage, timeMs: number, aspect: number): void;
}
