import type {ColorImage, Point, Size} from '../../../../src/types/geometry';
import type {Layer, Plate, Rgb} from './brushes';
import {speckle} from './dice';

export interface Pose extends Size {
  /** The share of the frame, in its tighter direction, that the subject spans. */
  fill: number;
  turnDegrees: number;
  /** How far the camera leans to the side, and forwards. */
  leanDegrees: Point;
  /** Where in the spare room the subject lies, from -1 to 1. */
  offset: Point;
}

interface Camera extends Size {
  toPicture(x: number, y: number): Point;
  toTable(x: number, y: number): Point;
}

type Vector = [number, number, number];

function rotated(
  vector: Vector,
  from: number,
  to: number,
  degrees: number,
): Vector {
  const angle = (degrees * Math.PI) / 180;
  const result: Vector = [...vector];
  result[from] = vector[from] * Math.cos(angle) - vector[to] * Math.sin(angle);
  result[to] = vector[from] * Math.sin(angle) + vector[to] * Math.cos(angle);
  return result;
}

/** A pinhole camera with a phone's field of view. */
export function aimAt(
  subject: Plate,
  {width, height, fill, turnDegrees, leanDegrees, offset}: Pose,
): Camera {
  const posed = (axis: Vector) =>
    rotated(
      rotated(rotated(axis, 0, 1, turnDegrees), 0, 2, leanDegrees.x),
      1,
      2,
      leanDegrees.y,
    );
  const [ux, uy, uz] = posed([1, 0, 0]);
  const [vx, vy, vz] = posed([0, 1, 0]);
  const spanX = Math.abs(ux) * subject.width + Math.abs(vx) * subject.height;
  const spanY = Math.abs(uy) * subject.width + Math.abs(vy) * subject.height;
  const pixelsAMm = fill * Math.min(width / spanX, height / spanY);
  const focal = 0.85 * Math.max(width, height);
  const range = focal / pixelsAMm;
  const shiftX = (offset.x * (width / pixelsAMm - spanX)) / 2;
  const shiftY = (offset.y * (height / pixelsAMm - spanY)) / 2;
  return {
    width,
    height,
    toPicture(x, y) {
      const [u, v] = [x - subject.x, y - subject.y];
      const scale = focal / (range + u * uz + v * vz);
      return {
        x: width / 2 + (shiftX + u * ux + v * vx) * scale,
        y: height / 2 + (shiftY + u * uy + v * vy) * scale,
      };
    },
    toTable(x, y) {
      const rayX = (x - width / 2) / focal;
      const rayY = (y - height / 2) / focal;
      const a = ux - rayX * uz;
      const b = vx - rayX * vz;
      const c = uy - rayY * uz;
      const d = vy - rayY * vz;
      const e = rayX * range - shiftX;
      const f = rayY * range - shiftY;
      return {
        x: subject.x + (e * d - b * f) / (a * d - b * c),
        y: subject.y + (a * f - e * c) / (a * d - b * c),
      };
    },
  };
}

/** Two samples a pixel soften the edges, and `noise` is the sensor's, in levels. */
export function expose(
  {width, height, toTable}: Camera,
  table: Layer,
  noise: number,
): ColorImage {
  const rgba = new Uint8ClampedArray(width * height * 4).fill(255);
  const first: Rgb = [0, 0, 0];
  const second: Rgb = [0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const near = toTable(x + 0.25, y + 0.25);
      const far = toTable(x + 0.75, y + 0.75);
      table(first, near.x, near.y);
      table(second, far.x, far.y);
      const grain = 2 * noise * (speckle(x, y) - 0.5);
      for (let channel = 0; channel < 3; channel++) {
        rgba[4 * (y * width + x) + channel] =
          (first[channel] + second[channel]) / 2 + grain;
      }
    }
  }
  return {rgba: new Uint8Array(rgba.buffer), width, height};
}
