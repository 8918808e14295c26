import type {GreyImage, Rect} from '../../types/geometry';
import {wholeBox, type Box} from '../likeness/patch';
import {findCard} from './findCard';
import {reachesIn} from './hand';

export function createBooth(crop: Rect | null, first: GreyImage) {
  const area: Box = crop
    ? {
        x: (crop.x + crop.w / 2) * first.width,
        y: (crop.y + crop.h / 2) * first.height,
        width: crop.w * first.width,
        height: crop.h * first.height,
        angle: 0,
      }
    : wholeBox(first);
  let clear = first;
  return {
    area,
    hasHand: (frame: GreyImage) => reachesIn(frame, clear, area),
    findCard: (frame: GreyImage) => findCard(frame, area),
    isBare: (frame: GreyImage) =>
      !findCard(frame, area) && !reachesIn(frame, clear, area),
    learn(frame: GreyImage) {
      clear = frame;
    },
  };
}
