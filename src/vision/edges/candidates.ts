'worklet';

import type {Point, Quad} from '../../types/geometry';
import type {Band} from './band';
import type {Evidence} from './evidence';
import {crossing} from './lines';
import type {Trace} from './traces';

const EDGES_A_SIDE = 5;
const MOST_CANDIDATES = 120;

export interface Edge {
  trace: Trace;
  band: Band;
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

export interface Judges<E extends Edge> {
  corner: (arriving: E, leaving: E, point: Point) => Evidence;
  outline: (quad: Quad, edges: E[]) => Evidence;
}

interface Corner<E> {
  point: Point;
  leaving: E;
  evidence: Evidence;
  /** With the leaving edge's own, so that four corners cover a whole outline. */
  score: number;
}

/** `corners[side][a][b]` joins edge `a` of the side before to edge `b` of this one. */
function bestRings<E>(
  corners: Corner<E>[][][],
): {ring: Corner<E>[]; score: number}[] {
  const rings: {ring: Corner<E>[]; score: number}[] = [];
  corners[0].forEach((fromLeft, left) =>
    fromLeft.forEach((first, top) =>
      corners[1][top].forEach((second, right) =>
        corners[2][right].forEach((third, bottom) => {
          const fourth = corners[3][bottom][left];
          rings.push({
            ring: [first, second, third, fourth],
            score: first.score + second.score + third.score + fourth.score,
          });
        }),
      ),
    ),
  );
  return rings.sort((a, b) => b.score - a.score).slice(0, MOST_CANDIDATES);
}

/** Sides are chosen together, since an edge that looks best alone may not close with the others. */
export function combineEdges<E extends Edge>(
  sides: E[][],
  judges: Judges<E>,
): Candidate[] {
  const shortlists = sides.map(edges =>
    edges
      .slice()
      .sort((a, b) => b.evidence.score - a.evidence.score)
      .slice(0, EDGES_A_SIDE),
  );
  const corners = shortlists.map((edges, side) =>
    shortlists[(side + 3) % 4].map(arriving =>
      edges.map(leaving => {
        const point = crossing(arriving.trace.line, leaving.trace.line);
        const evidence = judges.corner(arriving, leaving, point);
        return {
          point,
          leaving,
          evidence,
          score: evidence.score + leaving.evidence.score,
        };
      }),
    ),
  );
  return bestRings(corners).map(({ring, score}) => {
    const quad = ring.map(corner => corner.point) as Quad;
    const whole = judges.outline(
      quad,
      ring.map(corner => corner.leaving),
    );
    const evidence = [whole];
    ring.forEach(corner =>
      evidence.push(corner.evidence, corner.leaving.evidence),
    );
    return {quad, score: score + whole.score, evidence};
  });
}
