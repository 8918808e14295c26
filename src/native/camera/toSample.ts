import type {GreyImage, Size} from '../../types/geometry';
import type {QuarterTurns} from '../../types/recipe';

export const SAMPLE_INTERVAL_MS = 125;
/** A cell averages this many pixels across by this many down. */
export const TAPS = 3;
const LONG_SIDE = 128;

export interface LumaPlane extends Size {
  luma: Uint8Array;
  bytesPerRow: number;
  /** Clockwise, to stand the picture upright. */
  turns: QuarterTurns;
}

export function sampleSize({width, height}: Size): Size {
  'worklet';
  const scale = LONG_SIDE / Math.max(width, height);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

export function uprightSize({width, height, turns}: LumaPlane): Size {
  'worklet';
  return turns % 2 === 0 ? {width, height} : {width: height, height: width};
}

/** The byte offsets of taps spread evenly along one side of the picture. */
function tapOffsets(cells: number, pixels: number, bytesPerStep: number) {
  'worklet';
  const count = cells * TAPS;
  return Array.from(
    {length: count},
    (_, tap) => Math.floor(((tap + 0.5) * pixels) / count) * bytesPerStep,
  );
}

/** The whole frame, upright and small, at a cost that no frame size changes. */
export function toSample(plane: LumaPlane): GreyImage {
  'worklet';
  const {luma, bytesPerRow, turns} = plane;
  const upright = uprightSize(plane);
  const {width, height} = sampleSize(upright);
  const sideways = turns % 2 === 1;
  const across = tapOffsets(width, upright.width, sideways ? bytesPerRow : 1);
  const down = tapOffsets(height, upright.height, sideways ? 1 : bytesPerRow);
  if (turns === 1 || turns === 2) {
    across.reverse();
  }
  if (turns === 2 || turns === 3) {
    down.reverse();
  }

  const grey = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let row = y * TAPS; row < (y + 1) * TAPS; row++) {
        for (let column = x * TAPS; column < (x + 1) * TAPS; column++) {
          sum += luma[down[row] + across[column]];
        }
      }
      grey[y * width + x] = sum / (TAPS * TAPS) + 0.5;
    }
  }
  return {width, height, grey};
}
