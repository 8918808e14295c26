import type {Style} from '../types/recipe';
import type {
  CameraSettings,
  Capture,
  Records,
  Session,
  Settings,
} from '../types/records';
import {timeOfId} from './ids';

export const DEFAULT_CAMERA: CameraSettings = {
  focus: null,
  exposureBias: 0,
  whiteBalance: 'auto',
  zoom: 1,
  torch: false,
};

export const DEFAULT_STYLE: Style = {
  bgColor: '#ffffff',
  outputSize: 1600,
  outputShape: 'square',
  paddingPct: 5,
  watermarkType: 'none',
  watermarkText: null,
  watermarkImagePath: null,
  watermarkPos: 'bottomRight',
  watermarkOpacity: 60,
  watermarkSizePct: 20,
};

export const DEFAULT_SETTINGS: Settings = {
  motionThreshold: 0.08,
  stableMs: 700,
  defaultMode: 'front',
  smartChecks: true,
  tones: true,
  naming: 'letters',
};

export const FRESH_RECORDS: Records = {
  sessions: [],
  calibrations: [],
  presets: [
    {id: 'white', name: 'White', style: DEFAULT_STYLE},
    {id: 'black', name: 'Black', style: {...DEFAULT_STYLE, bgColor: '#000000'}},
  ],
  lastCrop: null,
  retiredNumbers: [],
  settings: DEFAULT_SETTINGS,
};

export function blankSession(id: string): Omit<Session, 'name' | 'prefix'> {
  const createdAt = timeOfId(id).toISOString();
  return {
    id,
    mode: DEFAULT_SETTINGS.defaultMode,
    cropMethod: 'manual',
    shape: 'standard',
    naming: DEFAULT_SETTINGS.naming,
    startNumber: 1,
    status: 'capturing',
    createdAt,
    updatedAt: createdAt,
    calibration: null,
    style: DEFAULT_STYLE,
    crops: [],
    turns: {front: 0, back: 0},
    slots: [],
    output: null,
    savedImageKeys: [],
    exportedSlots: 0,
    dismissedSlips: [],
  };
}

export function newCapture(id: string, trigger: Capture['trigger']): Capture {
  return {
    id,
    trigger,
    takenAt: timeOfId(id).toISOString(),
    findings: null,
    corners: null,
    turns: 0,
    broken: false,
  };
}
