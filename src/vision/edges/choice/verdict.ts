'worklet';

import {startAt} from '../../../rules/layout/quads';
import type {Quad} from '../../../types/geometry';
import {mismatch, nearestCorner} from '../geometry/lines';
import type {Candidate} from './candidates';

/** As shares of a diagonal: outlines that are averaged, as a card's and its sleeve's are... */
const SAME_CARD = 0.045;
/** ...and outlines that make much the same crop. */
const SAME_CROP = 0.025;
/** Candidates this far behind the best are too unlikely to matter. */
const MOST_LAG = 7;

export interface Verdict {
  quad: Quad;
  /** The chance that the outline is right, against its rivals and against there being none. */
  confidence: number;
}

interface Contender {
  quad: Quad;
  odds: number;
}

function totalOdds(contenders: Contender[]): number {
  return contenders.reduce((total, {odds}) => total + odds, 0);
}

function blend(contenders: Contender[]): Quad {
  const total = totalOdds(contenders);
  return [0, 1, 2, 3].map(corner => ({
    x:
      contenders.reduce((sum, {quad, odds}) => sum + quad[corner].x * odds, 0) /
      total,
    y:
      contenders.reduce((sum, {quad, odds}) => sum + quad[corner].y * odds, 0) /
      total,
  })) as Quad;
}

/** Takes candidates sorted best first. */
export function verdictOn(candidates: Candidate[]): Verdict | null {
  if (candidates.length === 0) {
    return null;
  }
  const best = candidates[0];
  const contenders = candidates
    .filter(({score}) => score > best.score - MOST_LAG)
    .map(({quad, score}) => ({
      quad: startAt(quad, nearestCorner(quad, best.quad[0])),
      odds: Math.exp(score - best.score),
    }));
  const quad = blend(
    contenders.filter(other => mismatch(best.quad, other.quad) < SAME_CARD),
  );
  const agreeing = contenders.filter(
    other => mismatch(quad, other.quad) < SAME_CROP,
  );
  return {
    quad,
    confidence:
      totalOdds(agreeing) / (totalOdds(contenders) + Math.exp(-best.score)),
  };
}
