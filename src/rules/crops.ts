import type {Point, Quad, Rect} from '../types/geometry';
import type {Capture, CropChange, CropRegion, Session} from '../types/records';
import {inShootingOrder, newestCapture} from './places';

export const WHOLE_FRAME: Rect = {x: 0, y: 0, w: 1, h: 1};

/** Of the crop's size. The outline itself is no more exact than this. */
const CLIP_TOLERANCE = 0.015;

/** The crop for one photo, or without an id for the next to be taken. */
export function cropFor(
  crops: CropChange[],
  captureId?: string,
): CropRegion | null {
  const change = crops.findLast(
    ({fromId}) => captureId === undefined || fromId <= captureId,
  );
  return change?.region ?? null;
}

/** Where cards are to be laid. A smart edge session has no such place. */
export function boothCrop({cropMethod, crops}: Session): CropRegion | null {
  return cropMethod === 'manual' ? cropFor(crops) : null;
}

export function withCropFrom(
  crops: CropChange[],
  change: CropChange,
): CropChange[] {
  const earlier = crops.filter(({fromId}) => fromId < change.fromId);
  return earlier.length ? [...earlier, change] : [{...change, fromId: ''}];
}

export function cornersOf({x, y, w, h}: Rect): Quad {
  return [
    {x, y},
    {x: x + w, y},
    {x: x + w, y: y + h},
    {x, y: y + h},
  ];
}

export function centreOf([a, b, c, d]: Quad): Point {
  return {x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4};
}

/** Whether the session's crop cuts off part of this photo's card. */
export function isClipped(session: Session, capture: Capture): boolean {
  const outline = capture.findings?.outline;
  if (session.cropMethod !== 'manual' || capture.corners || !outline) {
    return false;
  }
  const {x, y, w, h} = cropFor(session.crops, capture.id) ?? WHOLE_FRAME;
  const isOutside = (share: number) =>
    share < -CLIP_TOLERANCE || share > 1 + CLIP_TOLERANCE;
  return outline.some(
    corner => isOutside((corner.x - x) / w) || isOutside((corner.y - y) / h),
  );
}

/** The first of the latest run of clipped photos: where the mount moved. */
export function firstOfClippedRun(session: Session): Capture | undefined {
  let first: Capture | undefined;
  for (const capture of inShootingOrder(session.slots).reverse()) {
    if (isClipped(session, capture)) {
      first = capture;
    } else if (capture.findings?.outline) {
      break;
    }
  }
  return first;
}

/** Where the next card is expected to lie. */
export function cardCentre(session: Session): Point {
  const crop = boothCrop(session);
  const outline = crop ? null : newestCapture(session.slots)?.findings?.outline;
  return centreOf(outline ?? cornersOf(crop ?? WHOLE_FRAME));
}
