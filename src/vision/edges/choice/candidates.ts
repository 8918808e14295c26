'worklet';

import type {Point, Quad} from '../../../types/geometry';
import {crossing} from '../geometry/lines';
import type {Trace} from '../sides/traces';
import {totalScore} from './evidence';
import type {Evidence} from './evidence';

const EDGES_A_SIDE = 5;
/** How many combinations are judged as whole outlines, which is the costly part. */
const MOST_CANDIDATES = 120;

export interface Edge {
  trace: Trace;
  evidence: Evidence;
}

/** One edge from each side. */
export interface Candidate {
  /** In photo pixels, with a short side first. */
  quad: Quad;
  /** Log-odds against there being nothing to find. */
  score: number;
  evidence: Evidence[];
}

interface Judges<E extends Edge> {
  corner: (arriving: E, leaving: E, point: Point) => Evidence;
  outline: (quad: Quad, edges: E[]) => Evidence;
}

interface Corner<E> {
  point: Point;
  leaving: E;
  evidence: Evidence;
}

interface Ring<E> {
  corners: Corner<E>[];
  evidence: Evidence[];
  score: number;
}

export function bestFirst<T extends {score: number}>(list: T[]): T[] {
  return list.sort((a, b) => b.score - a.score);
}

function shortlist<E extends Edge>(edges: E[]): E[] {
  const scored = edges.map(edge => ({
    edge,
    score: totalScore([edge.evidence]),
  }));
  return bestFirst(scored)
    .slice(0, EDGES_A_SIDE)
    .map(({edge}) => edge);
}

function ringOf<E extends Edge>(corners: Corner<E>[]): Ring<E> {
  const evidence: Evidence[] = [];
  for (let side = 0; side < 4; side++) {
    evidence.push(corners[side].evidence, corners[side].leaving.evidence);
  }
  return {corners, evidence, score: totalScore(evidence)};
}

/** `corners[side][a][b]` joins edge `a` of the side before to edge `b` of this one. */
function allRings<E extends Edge>(corners: Corner<E>[][][]): Ring<E>[] {
  const rings: Ring<E>[] = [];
  corners[0].forEach((fromLeft, left) =>
    fromLeft.forEach((first, top) =>
      corners[1][top].forEach((second, right) =>
        corners[2][right].forEach((third, bottom) =>
          rings.push(ringOf([first, second, third, corners[3][bottom][left]])),
        ),
      ),
    ),
  );
  return rings;
}

/** Sides are chosen together, since an edge that looks best alone may not close with the others. */
export function combineEdges<E extends Edge>(
  sides: E[][],
  judges: Judges<E>,
): Candidate[] {
  const shortlists = sides.map(shortlist);
  const corners = shortlists.map((edges, side) =>
    shortlists[(side + 3) % 4].map(arriving =>
      edges.map(leaving => {
        const point = crossing(arriving.trace.line, leaving.trace.line);
        return {
          point,
          leaving,
          evidence: judges.corner(arriving, leaving, point),
        };
      }),
    ),
  );
  return bestFirst(allRings(corners))
    .slice(0, MOST_CANDIDATES)
    .map(ring => {
      const quad = ring.corners.map(({point}) => point) as Quad;
      const edges = ring.corners.map(({leaving}) => leaving);
      const evidence = ring.evidence.concat(judges.outline(quad, edges));
      return {quad, score: totalScore(evidence), evidence};
    });
}
