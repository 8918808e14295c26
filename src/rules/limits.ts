const MB = 1_000_000;

export interface Range {
  min: number;
  max: number;
  step: number;
}

export const RANGES = {
  focus: {min: 0, max: 1, step: 0.01},
  exposureBias: {min: -2, max: 2, step: 0.1},
  zoom: {min: 1, max: 5, step: 0.1},
  outputSize: {min: 800, max: 3000, step: 1},
  paddingPct: {min: 0, max: 30, step: 1},
  watermarkOpacity: {min: 10, max: 100, step: 5},
  watermarkSizePct: {min: 5, max: 40, step: 1},
  motionThreshold: {min: 0.02, max: 0.3, step: 0.01},
  stableMs: {min: 300, max: 2000, step: 50},
  startNumber: {min: 1, max: 999_999, step: 1},
} satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 40;
export const MAX_PREFIX_LENGTH = 20;

export const MAX_PICTURE_MB = 64;
export const MAX_PICTURE_MEGAPIXELS = 64;

export const MAX_FILES_PER_SHARE = 100;
export const MAX_ZIP_BYTES = 2000 * MB;

/** Capture stops below this much free space. */
export const RESERVED_BYTES = 200 * MB;
export const DRAW_AHEAD_FREE_BYTES = 1000 * MB;

const TYPICAL_PHOTO_BYTES = 3 * MB;
/** A photo's small copy, thumbnail and finished image. */
const DERIVED_BYTES = 0.8 * MB;

export function photosThatFit(
  freeBytes: number,
  photoBytes = TYPICAL_PHOTO_BYTES,
): number {
  const room = Math.max(0, freeBytes - RESERVED_BYTES);
  return Math.floor(room / (photoBytes + DERIVED_BYTES));
}
