'worklet';

import {COLOUR_NOISE, sampleGap} from '../colours';
import type {Colour} from '../colours';
import {middleOf} from '../geometry/numbers';
import {END_SLICES, SIDE_SLICES} from './band';
import type {Band} from './band';
import {rowAt} from './jumps';
import type {Trace} from './traces';

/** The samples, in every other slice, that lie a set distance outside a trace. */
export function flank(band: Band, {course}: Trace, outMm: number): Int32Array {
  const {rows} = band;
  const samples = new Int32Array(SIDE_SLICES / 2);
  let row = rowAt(course, END_SLICES + 1) + outMm / band.rowMm + 0.5;
  let first = (END_SLICES + 1) * rows;
  for (let index = 0, count = samples.length; index < count; index++) {
    samples[index] = first + (row < 0 ? 0 : row >= rows ? rows - 1 : row | 0);
    row += 2 * course.rowsASlice;
    first += 2 * rows;
  }
  return samples;
}

/** How unlike two flanks typically are, slice by slice. */
export function flankGap(
  {channels}: Band,
  a: Int32Array,
  b: Int32Array,
): number {
  return middleOf(
    a.map((sample, index) => sampleGap(channels, sample, b[index])),
  );
}

/** How much a flank's colour changes along the side. It is never under the noise, so it can divide. */
export function patchiness({channels}: Band, samples: Int32Array): number {
  let total = 0;
  for (let index = 1; index < samples.length; index++) {
    total += sampleGap(channels, samples[index - 1], samples[index]);
  }
  return COLOUR_NOISE + total / (samples.length - 1);
}

export function flankColour({channels}: Band, samples: Int32Array): Colour {
  const {luma, rose, azure} = channels;
  return [
    middleOf(samples.map(at => luma[at])),
    middleOf(samples.map(at => rose[at])),
    middleOf(samples.map(at => azure[at])),
  ];
}
