import {clamp} from 'es-toolkit/math';
import {cornersOf} from '../../rules/crops';
import type {Point, Quad, Rect, Size} from '../../types/geometry';
import type {CropRegion} from '../../types/records';

const SMALLEST = 0.08;
/** Of the card's width: the margin that buyers want, and play for a hand. */
const MARGIN = 0.06;
const MIDDLE: Rect = {x: 0.5, y: 0.5, w: 0, h: 0};
const UNGUIDED_SIZE = 0.8;

/** The same centre at another size, shrunk and shifted to stay in the photo. */
function resizedTo<Box extends Rect>(
  box: Box,
  width: number,
  height: number,
): Box {
  const excess = Math.max(1, width, height);
  const [w, h] = [width / excess, height / excess];
  return moved({...box, w, h}, {x: (box.w - w) / 2, y: (box.h - h) / 2});
}

export function moved<Box extends Rect>(box: Box, by: Point): Box {
  return {
    ...box,
    x: clamp(box.x + by.x, 0, 1 - box.w),
    y: clamp(box.y + by.y, 0, 1 - box.h),
  };
}

export function scaled(
  crop: CropRegion,
  across: number,
  down: number,
): CropRegion {
  const [w, h] = [crop.w * across, crop.h * down];
  const isTooSmall = (across < 1 && w < SMALLEST) || (down < 1 && h < SMALLEST);
  return isTooSmall ? crop : resizedTo(crop, w, h);
}

/** Grows a box to the card's ratio, standing or lying as the box does. */
export function lockedTo(box: Rect, ratio: number, photo: Size): CropRegion {
  const aspect = photo.width / photo.height;
  const shape = (box.w * aspect > box.h ? 1 / ratio : ratio) / aspect;
  const h = Math.max(box.h, box.w / shape);
  return {...resizedTo(box, h * shape, h), ratioLocked: true};
}

function cropAround(outline: Quad, ratio: number, photo: Size): CropRegion {
  const [xs, ys] = [outline.map(p => p.x), outline.map(p => p.y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const [w, h] = [Math.max(...xs) - x, Math.max(...ys) - y];
  const margin = 2 * MARGIN * Math.min(w * photo.width, h * photo.height);
  const roomy = resizedTo(
    {x, y, w, h},
    w + margin / photo.width,
    h + margin / photo.height,
  );
  return lockedTo(roomy, ratio, photo);
}

function centredCrop(ratio: number, photo: Size): CropRegion {
  const largest = lockedTo(resizedTo(MIDDLE, 0, 1), ratio, photo);
  return scaled(largest, UNGUIDED_SIZE, UNGUIDED_SIZE);
}

/** An earlier crop, which may have been locked to another shape. */
export function reused(
  crop: CropRegion,
  ratio: number,
  photo: Size,
): CropRegion {
  return crop.ratioLocked ? lockedTo(crop, ratio, photo) : crop;
}

export function startingCrop(
  outline: Quad | null,
  lastCrop: CropRegion | null,
  ratio: number,
  photo: Size,
): CropRegion {
  if (outline) {
    return cropAround(outline, ratio, photo);
  }
  return lastCrop ? reused(lastCrop, ratio, photo) : centredCrop(ratio, photo);
}

/** Drags one corner, counted clockwise from the top left. The opposite stays. */
export function withCornerMoved(
  crop: CropRegion,
  corner: number,
  by: Point,
): CropRegion {
  const corners = cornersOf(crop);
  const anchor = corners[(corner + 2) % 4];
  const isRight = corners[corner].x > anchor.x;
  const isBelow = corners[corner].y > anchor.y;
  const roomAcross = isRight ? 1 - anchor.x : anchor.x;
  const roomDown = isBelow ? 1 - anchor.y : anchor.y;
  let w = clamp(crop.w + (isRight ? by.x : -by.x), SMALLEST, roomAcross);
  let h = clamp(crop.h + (isBelow ? by.y : -by.y), SMALLEST, roomDown);
  if (crop.ratioLocked) {
    const scale = Math.min(
      (w / crop.w + h / crop.h) / 2,
      roomAcross / crop.w,
      roomDown / crop.h,
    );
    [w, h] = [crop.w * scale, crop.h * scale];
  }
  return {
    ...crop,
    w,
    h,
    x: isRight ? anchor.x : anchor.x - w,
    y: isBelow ? anchor.y : anchor.y - h,
  };
}
