import type {GreyImage} from '../../types/geometry';
import type {Box} from '../likeness/patch';
import {boundsOf} from './boxes';

export interface Edge {
  /** In pixels from the middle of the frame. */
  x: number;
  y: number;
  /** The way in which the picture gets brighter, in radians. */
  direction: number;
  /** Up to 1, so that one glaring edge cannot outvote a long faint one. */
  weight: number;
}

/** An edge is a step of this many grey levels plus this share of the brightness. */
const MIN_STEP = 3;
const MIN_SHARE = 0.03;
const FULL_WEIGHT = 5;
const BINS_A_QUARTER = 30;

/** The pixels of an upright area at which the brightness changes fastest. */
export function findEdges(frame: GreyImage, area: Box): Edge[] {
  const {grey, width, height} = frame;
  const {left, top, right, bottom} = boundsOf(area, frame, 2);
  const edges: Edge[] = [];

  function scan(start: number, end: number, forward: number, sideways: number) {
    for (let at = start; at < end; at += forward) {
      const step = grey[at + forward] - grey[at - forward];
      if (step <= MIN_STEP && step >= -MIN_STEP) {
        continue;
      }
      const here = grey[at];
      const squared = step * step;
      if (
        squared <= step * (here - grey[at - 2 * forward]) ||
        squared < step * (grey[at + 2 * forward] - here)
      ) {
        continue;
      }
      const sideStep = grey[at + sideways] - grey[at - sideways];
      const least = MIN_STEP + MIN_SHARE * here;
      if (squared > least * least && 2 * squared > sideStep * sideStep) {
        edges.push({
          x: (at % width) + 0.5 - width / 2,
          y: ((at / width) | 0) + 0.5 - height / 2,
          direction:
            forward === 1
              ? Math.atan2(sideStep, step)
              : Math.atan2(step, sideStep),
          weight: Math.min(1, Math.abs(step) / (FULL_WEIGHT * least)),
        });
      }
    }
  }

  // Every other row and column is enough to trace a straight side.
  for (let y = top; y < bottom; y += 2) {
    scan(y * width + left, y * width + right, 1, width);
  }
  for (let x = left; x < right; x += 2) {
    scan(top * width + x, bottom * width + x, width, 1);
  }
  return edges;
}

/** The tilt, within 45 degrees, at which most edges meet others at right angles. */
export function commonTilt(edges: Edge[]): number {
  const bins = 2 * BINS_A_QUARTER;
  const binAngle = Math.PI / bins;
  const votes = new Float32Array(bins);
  for (const {direction, weight} of edges) {
    votes[Math.round(direction / binAngle + bins) % bins] += weight;
  }
  const at = (bin: number) => votes[(bin + bins) % bins];
  const around = (bin: number) => at(bin - 1) + at(bin) + at(bin + 1);
  let best = {score: 0, tilt: 0};
  for (let bin = -BINS_A_QUARTER / 2; bin < BINS_A_QUARTER / 2; bin++) {
    const square = bin + BINS_A_QUARTER;
    const score = around(bin) * around(square);
    if (score > best.score) {
      const lean = at(bin + 1) + at(square + 1) - at(bin - 1) - at(square - 1);
      best = {
        score,
        tilt: (bin + lean / (around(bin) + around(square))) * binAngle,
      };
    }
  }
  return best.tilt;
}
