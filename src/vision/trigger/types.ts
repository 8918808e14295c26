import type {GreyImage, Rect} from '../../types/geometry';

export type TriggerState = 'waiting' | 'motion' | 'stabilizing' | 'captured';

/** Why a shot was held back. */
export type Hold = 'noCard' | 'sameCard' | 'hand';

export interface Reading {
  state: TriggerState;
  /** Take a photo now. The trigger already counts it as taken. */
  fire: boolean;
  /** Stays set until the next motion. */
  hold: Hold | null;
  /** A card lies at rest that was not shot, and will not be until it is touched. */
  unshotCard: boolean;
}

export interface TriggerOptions {
  /** Null in a smart edge session. */
  crop: Rect | null;
  motionThreshold: number;
  stableMs: number;
  /** False shoots after every motion, with no holds. */
  judge: boolean;
}

export interface Trigger {
  /** Takes the whole upright frame, 128 px on its long side, about 8 times a second. */
  see(sample: GreyImage, timeMs: number): Reading;
  /** The manual shutter: what lies there counts as shot. */
  shutterOpened(): void;
  /** Whether the card has moved or been covered since the last shot began. */
  movedSinceShutter(): boolean;
  /** The last shot failed or was deleted. Its card is shot again once touched. */
  forgetShot(): void;
  /** The last photo of a reopened session, shrunk like a sample. */
  rememberShot(photo: GreyImage): void;
  /** Keep the samples coming while paused. */
  setPaused(paused: boolean): void;
  /** Samples were withheld for a while. What was learnt and shot is kept. */
  restart(): void;
}
