'worklet';

import type {Size} from '../../../types/geometry';
import type {Miniature} from './miniature';

/** Slopes under this are sensor noise. */
const FAINTEST_SLOPE = 26;
/** Headings count 256 to the turn, so that a byte wraps as an angle does. */
export const HEADINGS_A_RADIAN = 128 / Math.PI;

export interface EdgeMap extends Size {
  /** How steeply the colour changes on the crest of an edge, and 0 elsewhere. */
  slope: Int16Array;
  /** Which way is uphill. */
  heading: Uint8Array;
  /** Every pixel that has a slope. */
  crests: number[];
}

interface Gradients {
  across: Int16Array;
  down: Int16Array;
  steepness: Int16Array;
}

/** A Sobel filter that overwrites only where this channel is the steepest so far. */
function keepSteepest(
  channel: Int16Array,
  width: number,
  {across, down, steepness}: Gradients,
): void {
  // The window slides, so each pixel reads just its right-hand column.
  let leftSum = 0;
  let midSum = 0;
  let leftRise = 0;
  let midRise = 0;
  const faintest = FAINTEST_SLOPE;
  for (let next = width, end = channel.length - width; next < end; next++) {
    const above = channel[next - width];
    const below = channel[next + width];
    const rightSum = above + below + (channel[next] << 1);
    const rightRise = below - above;
    const x = rightSum - leftSum;
    const y = leftRise + midRise + midRise + rightRise;
    const size = (x < 0 ? -x : x) + (y < 0 ? -y : y);
    if (size >= faintest && size > steepness[next - 1]) {
      steepness[next - 1] = size;
      across[next - 1] = x;
      down[next - 1] = y;
    }
    leftSum = midSum;
    midSum = rightSum;
    leftRise = midRise;
    midRise = rightRise;
  }
}

export function edgeMapOf({
  luma,
  rose,
  azure,
  width,
  height,
}: Miniature): EdgeMap {
  const across = new Int16Array(luma.length);
  const down = new Int16Array(luma.length);
  const steepness = new Int16Array(luma.length);
  for (const channel of [luma, rose, azure]) {
    keepSteepest(channel, width, {across, down, steepness});
  }

  const slope = new Int16Array(luma.length);
  const heading = new Uint8Array(luma.length);
  const crests: number[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let at = row * width + 1, end = at + width - 2; at < end; at++) {
      const size = steepness[at];
      if (size === 0) {
        continue;
      }
      const x = across[at];
      const y = down[at];
      const uphill = x * x > y * y ? 1 : width;
      if (size >= steepness[at - uphill] && size > steepness[at + uphill]) {
        slope[at] = size;
        heading[at] = Math.atan2(y, x) * HEADINGS_A_RADIAN + 256.5;
        crests.push(at);
      }
    }
  }
  return {slope, heading, crests, width, height};
}
