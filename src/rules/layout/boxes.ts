'worklet';
import type {Point, Size} from '../../types/geometry';

/** A rectangle in pixels. */
export interface Box extends Point, Size {}

export function boxOf({width, height}: Size): Box {
  return {x: 0, y: 0, width, height};
}

/** The same proportions, in whole pixels. */
export function withLongSide({width, height}: Size, longSide: number): Size {
  const scale = longSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Never enlarges. */
export function limitLongSide(size: Size, limit: number): Size {
  return withLongSide(size, Math.min(limit, Math.max(size.width, size.height)));
}

export function sideways({width, height}: Size): Size {
  return {width: height, height: width};
}
