'worklet';
import type {Point, Quad} from '../../types/geometry';

/** A 3 × 3 perspective transform, row by row. */
export type Projection = number[];

/** Applies `first`, then `second`. */
function compose(first: Projection, second: Projection): Projection {
  return first.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return (
      second[row] * first[column] +
      second[row + 1] * first[column + 3] +
      second[row + 2] * first[column + 6]
    );
  });
}

function invert([a, b, c, d, e, f, g, h, i]: Projection): Projection {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = g * adjugate[2] + h * adjugate[5] + i * adjugate[8];
  return adjugate.map(value => value / determinant);
}

export function project({x, y}: Point, m: Projection): Point {
  const depth = m[6] * x + m[7] * y + m[8];
  return {
    x: (m[0] * x + m[1] * y + m[2]) / depth,
    y: (m[3] * x + m[4] * y + m[5]) / depth,
  };
}

/** Takes the unit square to a quad, with no perspective at all for a crop. */
export function fromUnitSquare([p0, p1, p2, p3]: Quad): Projection {
  const taperX = p0.x - p1.x + (p2.x - p3.x);
  const taperY = p0.y - p1.y + (p2.y - p3.y);
  const right = {x: p1.x - p2.x, y: p1.y - p2.y};
  const bottom = {x: p3.x - p2.x, y: p3.y - p2.y};
  const area = right.x * bottom.y - bottom.x * right.y;
  const g = (taperX * bottom.y - bottom.x * taperY) / area;
  const h = (right.x * taperY - taperX * right.y) / area;
  return [
    [p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x],
    [p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y],
    [g, h, 1],
  ].flat();
}

export function between(from: Quad, to: Quad): Projection {
  return compose(invert(fromUnitSquare(from)), fromUnitSquare(to));
}

export function hasPerspective(projection: Projection): boolean {
  return projection[6] !== 0 || projection[7] !== 0;
}
