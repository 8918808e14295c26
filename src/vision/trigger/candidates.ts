import type {GreyImage} from '../../types/geometry';
import {travel} from '../likeness/align';
import {scaleBox, type Box} from '../likeness/patch';
import {shortSide} from './boxes';
import {PRINT_DETAIL, detailIn} from './detail';
import {findOutlines, type Outline} from './outlines';

/** A place that has print on it. */
export interface Candidate extends Outline {
  detail: number;
  outlined: boolean;
}

/** Cards may poke over the crop. */
const SEARCH_SCALE = 1.35;
const MIN_SIDE_PIXELS = 14;
const MIN_SIDE_SHARE = 0.2;
/** Patterned mats trace up to 0.4 of an outline by chance, and most cards over 0.8. */
const CLEARLY_TRACED = 0.5;
const MAX_OUTLINES = 4;

const prominence = ({width, height, traced}: Outline) =>
  width * height * traced;

/** A border and the frames inside it give many outlines that are nearly the same. */
function distinct(outlines: Outline[]): Outline[] {
  const kept: Outline[] = [];
  const ranked = outlines
    .map(outline => ({outline, rank: prominence(outline)}))
    .sort((a, b) => b.rank - a.rank);
  for (const {outline} of ranked) {
    const twin = kept.find(
      other => travel(other, outline) < 0.15 * shortSide(other),
    );
    if (twin) {
      twin.traced = Math.max(twin.traced, outline.traced);
    } else if (kept.length === MAX_OUTLINES) {
      break;
    } else {
      kept.push(outline);
    }
  }
  return kept;
}

/** Where in `area` a card may lie, likeliest first. `usual` is tried even with no outline. */
export function findCandidates(
  frame: GreyImage,
  area: Box,
  usual: Box,
): Candidate[] {
  const minSide = Math.max(MIN_SIDE_PIXELS, MIN_SIDE_SHARE * shortSide(area));
  const outlines = findOutlines(frame, scaleBox(area, SEARCH_SCALE), minSide);
  return [...distinct(outlines), {...usual, traced: 0.8 * CLEARLY_TRACED}]
    .map(outline => ({
      ...outline,
      detail: detailIn(frame, outline),
      outlined: outline.traced > CLEARLY_TRACED,
    }))
    .filter(({detail}) => detail > PRINT_DETAIL)
    .sort((a, b) => prominence(b) * b.detail - prominence(a) * a.detail);
}
