// A pinhole camera over a table, to see flat things as a phone would.

import type {Point, Quad, Size} from '../../src/types/geometry';

export const PHOTO: Size = {width: 1200, height: 1600};

export interface View {
  /** The card's turn on the table, in degrees. */
  turn?: number;
  /** How far the camera leans to one side and forwards, in degrees. */
  side?: number;
  forward?: number;
  /** The focal length, in photo diagonals. */
  lens?: number;
}

function rotate(a: number, b: number, degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return [
    a * Math.cos(angle) - b * Math.sin(angle),
    a * Math.sin(angle) + b * Math.cos(angle),
  ];
}

/** From millimetres around the card's centre to 0 to 1 over the photo. */
export function see(
  point: Point,
  {turn = 0, side = 0, forward = 0, lens = 0.62}: View,
): Point {
  const [turnedX, turnedY] = rotate(point.x, point.y, turn);
  const [x, raised] = rotate(turnedX, 0, side);
  const [y, z] = rotate(turnedY, raised, forward);
  const scale =
    (lens * Math.hypot(PHOTO.width, PHOTO.height)) / (220 * lens + z);
  return {
    x: 0.5 + (x * scale) / PHOTO.width,
    y: 0.5 + (y * scale) / PHOTO.height,
  };
}

/** In millimetres, centred `down` below the card's centre. */
export function rectangle({width, height}: Size, down = 0): Quad {
  return [
    {x: -width / 2, y: down - height / 2},
    {x: width / 2, y: down - height / 2},
    {x: width / 2, y: down + height / 2},
    {x: -width / 2, y: down + height / 2},
  ];
}

export function outlineOf(size: Size, view: View): Quad {
  return rectangle(size).map(corner => see(corner, view)) as Quad;
}
