import type {GreyImage} from '../../types/geometry';
import {COLUMNS, ROWS, readPatch, scaleBox, type Box} from '../likeness/patch';

const MIN_DETAIL = 0.015;

export function detailIn(frame: GreyImage, box: Box): number {
  const patch = readPatch(frame, scaleBox(box, 0.8));
  let across = 0;
  let down = 0;
  let light = 0;
  for (let row = 2; row < ROWS - 2; row++) {
    for (let at = row * COLUMNS + 2; at < (row + 1) * COLUMNS - 2; at++) {
      const twice = 2 * patch[at];
      across += Math.abs(twice - patch[at - 2] - patch[at + 2]);
      down += Math.abs(
        twice - patch[at - 2 * COLUMNS] - patch[at + 2 * COLUMNS],
      );
      light += twice + 40;
    }
  }
  return Math.min(across, down) / light;
}

export function findCard(frame: GreyImage, area: Box): Box | null {
  return detailIn(frame, area) > MIN_DETAIL ? area : null;
}
