'worklet';

import type {Point, Quad} from '../../../types/geometry';

/** A point on the line and a unit step along it. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

/** Running sums over points: enough to fit a line, and two sets simply add. */
export interface Moments {
  count: number;
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
}

export function gap(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y));
}

export function lineThrough(from: Point, to: Point): Line {
  const length = gap(from, to);
  return {
    x: from.x,
    y: from.y,
    dx: (to.x - from.x) / length,
    dy: (to.y - from.y) / length,
  };
}

export function gapToLine(point: Point, line: Line): number {
  return Math.abs((point.x - line.x) * line.dy - (point.y - line.y) * line.dx);
}

export function crossing(a: Line, b: Line): Point {
  const along =
    ((b.x - a.x) * b.dy - (b.y - a.y) * b.dx) / (a.dx * b.dy - a.dy * b.dx);
  return {x: a.x + along * a.dx, y: a.y + along * a.dy};
}

export function addMoments(a: Moments, b: Moments): Moments {
  return {
    count: a.count + b.count,
    x: a.x + b.x,
    y: a.y + b.y,
    xx: a.xx + b.xx,
    xy: a.xy + b.xy,
    yy: a.yy + b.yy,
  };
}

/** The line along which the points spread most. */
export function mainAxis(sums: Moments): Line {
  const x = sums.x / sums.count;
  const y = sums.y / sums.count;
  const angle =
    Math.atan2(
      2 * (sums.xy - x * sums.y),
      sums.xx - x * sums.x - (sums.yy - y * sums.y),
    ) / 2;
  return {x, y, dx: Math.cos(angle), dy: Math.sin(angle)};
}

/** Positive when the points run clockwise on screen. */
export function triangleArea(a: Point, b: Point, c: Point): number {
  return ((b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x)) / 2;
}

export function quadArea(quad: Quad): number {
  return (
    triangleArea(quad[0], quad[1], quad[2]) +
    triangleArea(quad[2], quad[3], quad[0])
  );
}

export function nearestCorner(quad: Quad, point: Point): number {
  let nearest = 0;
  let least = Infinity;
  for (let corner = 0; corner < 4; corner++) {
    const away = gap(quad[corner], point);
    if (away < least) {
      least = away;
      nearest = corner;
    }
  }
  return nearest;
}

/** The widest gap between matching corners, as a share of the first outline's diagonal. */
export function mismatch(a: Quad, b: Quad): number {
  const first = nearestCorner(b, a[0]);
  let widest = 0;
  for (let corner = 0; corner < 4; corner++) {
    widest = Math.max(widest, gap(a[corner], b[(first + corner) % 4]));
  }
  return widest / gap(a[0], a[2]);
}
