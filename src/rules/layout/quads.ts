'worklet';
import type {Point, Quad} from '../../types/geometry';
import type {Box} from './boxes';

export function mapQuad(
  quad: Quad,
  move: (corner: Point, index: number) => Point,
): Quad {
  return quad.map(move) as Quad;
}

export function cornersOf({x, y, width, height}: Box): Quad {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

export function scaleQuad(quad: Quad, across: number, down: number): Quad {
  return mapQuad(quad, ({x, y}) => ({x: x * across, y: y * down}));
}

/** The same corners, counted from another one. */
export function startAt(quad: Quad, corner: number): Quad {
  return mapQuad(quad, (_, index) => quad[(index + corner) % 4]);
}

/** Each side as the step from its corner to the next. */
export function sidesOf(quad: Quad): Point[] {
  return startAt(quad, 1).map(({x, y}, index) => ({
    x: x - quad[index].x,
    y: y - quad[index].y,
  }));
}

/** Whether a card could look like this: clockwise, with no dent or crossing. */
export function isConvex(quad: Quad): boolean {
  return sidesOf(quad).every((side, index, sides) => {
    const next = sides[(index + 1) % 4];
    return side.x * next.y - side.y * next.x > 0;
  });
}
