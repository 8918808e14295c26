import type {GreyImage} from '../../types/geometry';
import type {Box} from '../likeness/patch';
import {commonTilt, findEdges} from './edges';
import {REACH, findLines, type Line} from './lines';

export interface Outline extends Box {
  /** How much of its weakest side was seen, up to 1. */
  traced: number;
}

interface OppositeSides {
  near: Line;
  far: Line;
  gap: number;
}

const MIN_TRACED = 0.3;
/** From a graded slab to a top-loader, with room for perspective. */
const MIN_RATIO = 0.52;
const MAX_RATIO = 0.9;

function pairUp(lines: Line[], minGap: number): OppositeSides[] {
  return lines.flatMap(near =>
    lines
      .filter(far => far.offset - near.offset >= minGap)
      .map(far => ({near, far, gap: far.offset - near.offset})),
  );
}

function tracedBetween(
  {near, far}: OppositeSides,
  ends: OppositeSides,
): number {
  const from = ends.near.offset;
  const to = ends.far.offset;
  return (
    Math.min(near.seen[to] - near.seen[from], far.seen[to] - far.seen[from]) /
    ends.gap
  );
}

/** Card-shaped rectangles in an upright area, at any tilt. */
export function findOutlines(
  frame: GreyImage,
  area: Box,
  minSide: number,
): Outline[] {
  const edges = findEdges(frame, area);
  const angle = commonTilt(edges);
  const square = angle + Math.PI / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const levels = pairUp(findLines(edges, square, angle), minSide);
  const outlines: Outline[] = [];
  for (const upright of pairUp(findLines(edges, angle, square), minSide)) {
    const width = upright.gap;
    for (let i = 0; i < levels.length; i++) {
      const level = levels[i];
      const height = level.gap;
      const ratio = width < height ? width / height : height / width;
      if (ratio < MIN_RATIO || ratio > MAX_RATIO) {
        continue;
      }
      const traced = Math.min(
        tracedBetween(upright, level),
        tracedBetween(level, upright),
      );
      if (traced > MIN_TRACED) {
        const across = upright.near.offset + width / 2 - REACH;
        const down = level.near.offset + height / 2 - REACH;
        const x = frame.width / 2 + across * cos - down * sin;
        const y = frame.height / 2 + across * sin + down * cos;
        outlines.push({x, y, width, height, angle, traced});
      }
    }
  }
  return outlines;
}
