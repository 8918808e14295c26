import type {Point, Rect, Size} from '../../types/geometry';
import type {Box} from '../likeness/patch';

/** The first and last pixel each way. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boxOf({x, y, w, h}: Rect, {width, height}: Size): Box {
  return {
    x: (x + w / 2) * width,
    y: (y + h / 2) * height,
    width: w * width,
    height: h * height,
    angle: 0,
  };
}

export const shortSide = (box: Box): number => Math.min(box.width, box.height);

/** Whether two boxes lie on the same spot, whatever their sizes. */
export function onSameSpot(a: Box, b: Box): boolean {
  return (
    Math.hypot(a.x - b.x, a.y - b.y) <
    0.6 * Math.max(shortSide(a), shortSide(b))
  );
}

/** Whether a pixel is in a box, or within `margin` pixels of it. */
export function isNear(box: Box, {x, y}: Point, margin: number): boolean {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const across = (x - box.x) * cos + (y - box.y) * sin;
  const down = (y - box.y) * cos - (x - box.x) * sin;
  return (
    Math.abs(across) < box.width / 2 + margin &&
    Math.abs(down) < box.height / 2 + margin
  );
}

/** The smallest upright box that holds both. */
export function boxAround(a: Box, b: Box, frame: Size): Box {
  const [first, second] = [boundsOf(a, frame), boundsOf(b, frame)];
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const width = Math.max(first.right, second.right) - left;
  const height = Math.max(first.bottom, second.bottom) - top;
  return {
    x: left + (width + 1) / 2,
    y: top + (height + 1) / 2,
    width,
    height,
    angle: 0,
  };
}

/** The upright bounds of a box, kept `inset` pixels inside the frame. */
export function boundsOf(box: Box, frame: Size, inset = 0): Bounds {
  const cos = Math.abs(Math.cos(box.angle));
  const sin = Math.abs(Math.sin(box.angle));
  const across = (box.width * cos + box.height * sin) / 2;
  const down = (box.width * sin + box.height * cos) / 2;
  return {
    left: Math.max(inset, Math.floor(box.x - across)),
    top: Math.max(inset, Math.floor(box.y - down)),
    right: Math.min(frame.width - 1 - inset, Math.floor(box.x + across)),
    bottom: Math.min(frame.height - 1 - inset, Math.floor(box.y + down)),
  };
}
