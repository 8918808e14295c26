import {clamp} from 'es-toolkit/math';
import {cornersOf, cropFor} from '../../rules/crops';
import {isConvex, sidesOf} from '../../rules/layout/quads';
import type {Point, Quad} from '../../types/geometry';
import type {Capture, Session} from '../../types/records';

const SHORTEST_SIDE = 0.04;
const UNGUIDED = {x: 0.2, y: 0.2, w: 0.6, h: 0.6};

/** Null when the move would fold the shape, which cannot be straightened. */
export function withPointMoved(
  quad: Quad,
  corner: number,
  by: Point,
): Quad | null {
  const next: Quad = [...quad];
  next[corner] = {
    x: clamp(quad[corner].x + by.x, 0, 1),
    y: clamp(quad[corner].y + by.y, 0, 1),
  };
  const isOpen = sidesOf(next).every(
    ({x, y}) => Math.hypot(x, y) > SHORTEST_SIDE,
  );
  return isOpen && isConvex(next) ? next : null;
}

export function startingCorners({crops}: Session, capture: Capture): Quad {
  return (
    capture.corners ??
    capture.findings?.outline ??
    cornersOf(cropFor(crops, capture.id) ?? UNGUIDED)
  );
}
