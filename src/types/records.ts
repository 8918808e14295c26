import type {CardShape, Quad, Rect, Size} from './geometry';
import type {QuarterTurns, Style} from './recipe';

export type Mode = 'front' | 'frontBack';
export type Side = 'front' | 'back';
export type CropMethod = 'manual' | 'smartEdge';
export type Naming = 'letters' | 'digits' | 'running' | 'words';
export type SessionStatus =
  'capturing' | 'ready' | 'processing' | 'processed' | 'failed';
export type WhiteBalance =
  'auto' | 'tungsten' | 'fluorescent' | 'daylight' | 'cloudy';

export interface CameraSettings {
  /** 0 is nearest and 1 farthest. Null locks on the first card at rest. */
  focus: number | null;
  /** In EV, from -2 to 2. */
  exposureBias: number;
  /** `auto` locks on the first card at rest. */
  whiteBalance: WhiteBalance;
  zoom: number;
  torch: boolean;
}

export interface Calibration extends CameraSettings {
  id: string;
  name: string;
  createdAt: string;
}

export interface CropRegion extends Rect {
  ratioLocked: boolean;
}

/** A crop that holds from one moment of a sitting until the next change. */
export interface CropChange {
  /** It holds for photos whose id sorts at or after this. Empty for all. */
  fromId: string;
  region: CropRegion;
}

export interface StylePreset {
  id: string;
  name: string;
  style: Style;
}

/** What the app has seen in a photo. The size is the upright photo's. */
export interface Findings extends Size {
  outline: Quad | null;
  /** Shared by the session's photos that show the same picture. */
  lookId: string;
}

export interface Capture {
  /** Sorts by time and names the raw file. */
  id: string;
  trigger: 'auto' | 'manual' | 'import';
  takenAt: string;
  /** Null until the photo has been inspected. */
  findings: Findings | null;
  /** Corners set by the seller, which beat both the crop and the outline. */
  corners: Quad | null;
  /** Added to the session's turns. */
  turns: QuarterTurns;
  /** The raw file is missing or cannot be decoded. */
  broken: boolean;
}

/** A place in the order. Its index gives the seq, the card and the side. */
export interface Slot {
  id: string;
  capture: Capture | null;
}

export type EdgeStatus = 'n/a' | 'detected' | 'fallback';

export interface OutputFile {
  fileName: string;
  /** Names the photo and the recipe that made it. */
  imageKey: string;
  cardNumber: number;
  side: Side;
  edgeStatus: EdgeStatus;
}

/** One finished Process. Its files are current only while `processed`. */
export interface OutputRun {
  /** Names the folder. */
  id: string;
  files: OutputFile[];
}

export interface FileNaming {
  prefix: string;
  naming: Naming;
  startNumber: number;
}

export interface Session extends FileNaming {
  id: string;
  name: string;
  mode: Mode;
  cropMethod: CropMethod;
  shape: CardShape;
  status: SessionStatus;
  createdAt: string;
  updatedAt: string;
  /** The session's own copies: no edit elsewhere changes them. */
  calibration: CameraSettings | null;
  style: Style;
  /** Oldest first. In a smart edge session, the crop to fall back on. */
  crops: CropChange[];
  turns: Record<Side, QuarterTurns>;
  slots: Slot[];
  output: OutputRun | null;
  /** Keys of the images that are in the photo library. */
  savedImageKeys: string[];
  /** How many slots, from the first, have left the app under their names. */
  exportedSlots: number;
  /** Slots at which the seller said that a suspected slip is none. */
  dismissedSlips: string[];
}

export interface Settings {
  motionThreshold: number;
  stableMs: number;
  defaultMode: Mode;
  /** Hold shots back for an empty booth, a hand or the same card. */
  smartChecks: boolean;
  tones: boolean;
  naming: Naming;
}

export interface Records {
  /** Newest first. */
  sessions: Session[];
  /** New sessions take the first. */
  calibrations: Calibration[];
  presets: StylePreset[];
  lastCrop: CropRegion | null;
  /** The highest card number of deleted sessions, by prefix. */
  retiredNumbers: {prefix: string; lastNumber: number}[];
  settings: Settings;
}
