'worklet';

import type {Point, Quad, Size} from '../../../types/geometry';
import {triangleArea} from './lines';

/** Focal lengths in picture lengths, from a phone's main lens to a zoomed one. */
const FOCAL_LENGTHS = [0.7, 0.85, 1.1, 1.6];

/** An outline as it would look from straight above. */
interface TrueShape {
  /** The first side's length over the second's. */
  aspect: number;
  /** The cosine of the angle between the sides: 0 for a rectangle. */
  shear: number;
}

/**
 * Each corner's distance from the camera, up to scale. A rectangle's diagonals
 * halve each other, so that distance goes with the triangle opposite the corner.
 */
function cornerDistances(quad: Quad): number[] {
  return [
    triangleArea(quad[1], quad[2], quad[3]),
    triangleArea(quad[0], quad[2], quad[3]),
    triangleArea(quad[0], quad[1], quad[3]),
    triangleArea(quad[0], quad[1], quad[2]),
  ];
}

/** The farthest corner's distance over the nearest's; Infinity if no rectangle looks like this. */
export function slantOf(quad: Quad): number {
  const far = cornerDistances(quad);
  const nearest = Math.min(far[0], far[1], far[2], far[3]);
  return nearest > 0
    ? Math.max(far[0], far[1], far[2], far[3]) / nearest
    : Infinity;
}

/** Maps the outline's own plane to the picture: `u` runs 0 to 1 along the first side, `v` towards the third. */
export function planeOf(quad: Quad): (u: number, v: number) => Point {
  const far = cornerDistances(quad);
  return (u, v) => {
    const origin = (1 - u - v) * far[0];
    const across = u * far[1];
    const down = v * far[3];
    const total = origin + across + down;
    return {
      x: (origin * quad[0].x + across * quad[1].x + down * quad[3].x) / total,
      y: (origin * quad[0].y + across * quad[1].y + down * quad[3].y) / total,
    };
  };
}

/** The `v` of `planeOf` at which a point of the picture lies. */
export function depthInto(quad: Quad, point: Point): number {
  const far = cornerDistances(quad);
  const origin = triangleArea(point, quad[1], quad[3]) / far[0];
  const across = triangleArea(quad[0], point, quad[3]) / far[1];
  const down = triangleArea(quad[0], quad[1], point) / far[3];
  return down / (origin + across + down);
}

/** The lens is unknown, so this takes the one that makes the corners squarest. */
export function trueShape(quad: Quad, picture: Size): TrueShape {
  const far = cornerDistances(quad);
  const midX = picture.width / 2;
  const midY = picture.height / 2;
  const originX = (quad[0].x - midX) * far[0];
  const originY = (quad[0].y - midY) * far[0];
  const ux = (quad[1].x - midX) * far[1] - originX;
  const uy = (quad[1].y - midY) * far[1] - originY;
  const vx = (quad[3].x - midX) * far[3] - originX;
  const vy = (quad[3].y - midY) * far[3] - originY;
  const longSide = Math.max(picture.width, picture.height);
  let aspect = 1;
  let shear = Infinity;
  for (let lens = 0; lens < FOCAL_LENGTHS.length; lens++) {
    const uz = FOCAL_LENGTHS[lens] * longSide * (far[1] - far[0]);
    const vz = FOCAL_LENGTHS[lens] * longSide * (far[3] - far[0]);
    const first = Math.sqrt(ux * ux + uy * uy + uz * uz);
    const second = Math.sqrt(vx * vx + vy * vy + vz * vz);
    const cosine = Math.abs(ux * vx + uy * vy + uz * vz) / (first * second);
    if (cosine < shear) {
      shear = cosine;
      aspect = first / second;
    }
  }
  return {aspect, shear};
}

/** Roughly the share by which a shape's proportions miss a ratio, whichever way it lies. */
export function ratioError({aspect}: TrueShape, ratio: number): number {
  return Math.abs(Math.log((aspect < 1 ? aspect : 1 / aspect) / ratio));
}
