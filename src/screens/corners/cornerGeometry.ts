import {clamp} from '../../rules/clamp';
import {cornersOf, cropFor} from '../../rules/crops';
import type {Point, Quad} from '../../types/geometry';
import type {Capture, Session} from '../../types/records';

/** Twice the area of the smallest triangle that three corners may make. */
const LEAST_TURN = 0.002;
const UNGUIDED = {x: 0.2, y: 0.2, w: 0.6, h: 0.6};

function turnsClockwiseThroughout(quad: Quad): boolean {
  return quad.every((a, index) => {
    const [b, c] = [quad[(index + 1) % 4], quad[(index + 2) % 4]];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > LEAST_TURN;
  });
}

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
  return turnsClockwiseThroughout(next) ? next : null;
}

export function startingCorners({crops}: Session, capture: Capture): Quad {
  return (
    capture.corners ??
    capture.findings?.outline ??
    cornersOf(cropFor(crops, capture.id) ?? UNGUIDED)
  );
}
