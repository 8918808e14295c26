'worklet';

import type {Quad} from '../../types/geometry';
import type {Candidate} from './candidates';
import {mismatch} from './lines';

/** Outlines nearer than this share of a diagonal make much the same crop. */
const SAME_CROP = 0.025;
/** Candidates this far behind the best are too unlikely to matter. */
const MOST_LAG = 7;

export interface Verdict {
  quad: Quad;
  /** The chance that the outline is right, against its rivals and against there being none. */
  confidence: number;
}

/** Takes candidates sorted best first. */
export function verdictOn(candidates: Candidate[]): Verdict | null {
  if (candidates.length === 0) {
    return null;
  }
  const best = candidates[0];
  let agreeing = 0;
  let all = Math.exp(-best.score);
  for (const {quad, score} of candidates) {
    if (score < best.score - MOST_LAG) {
      break;
    }
    const odds = Math.exp(score - best.score);
    all += odds;
    agreeing += mismatch(best.quad, quad) < SAME_CROP ? odds : 0;
  }
  return {quad: best.quad, confidence: agreeing / all};
}
