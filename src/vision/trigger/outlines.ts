import type {GreyImage} from '../../types/geometry';
import {shiftBox, type Box} from '../likeness/patch';
import {commonTilt, findEdges, type Edge} from './edges';

export interface Outline extends Box {
  /** How much of its weakest side was seen, up to 1. */
  traced: number;
}

interface Line {
  offset: number;
  /** How many pixels of the line have an edge, up to each place along it. */
  seen: Uint16Array;
}

/** Turned coordinates run from -SPAN to SPAN. */
const SPAN = 192;
const LINES_EACH_WAY = 6;
const MIN_ALIGNMENT = Math.cos(0.3);
const MIN_TRACED = 0.3;
/** From a graded slab to a top-loader, with room for perspective. */
const MIN_RATIO = 0.52;
const MAX_RATIO = 0.9;

/** The strongest straight runs of edges that brighten along `sign` times the normal. */
function findLines(
  edges: Edge[],
  normal: number,
  along: number,
  sign: number,
): Line[] {
  const [normalX, normalY] = [Math.cos(normal), Math.sin(normal)];
  const [alongX, alongY] = [Math.cos(along), Math.sin(along)];
  const votes = new Float32Array(2 * SPAN);
  const places = new Map<number, number[]>();
  for (const edge of edges) {
    if (sign * Math.cos(edge.direction - normal) > MIN_ALIGNMENT) {
      const offset = Math.round(edge.x * normalX + edge.y * normalY) + SPAN;
      votes[offset] += edge.weight;
      const list = places.get(offset) ?? [];
      list.push(Math.round(edge.x * alongX + edge.y * alongY) + SPAN);
      places.set(offset, list);
    }
  }
  const around = (at: number) => votes[at - 1] + votes[at] + votes[at + 1];
  return [...places.keys()]
    .filter(at => votes[at] > votes[at - 1] && votes[at] >= votes[at + 1])
    .sort((a, b) => around(b) - around(a))
    .slice(0, LINES_EACH_WAY)
    .map(at => {
      const seen = new Uint16Array(2 * SPAN);
      for (let near = at - 1; near <= at + 1; near++) {
        for (const place of places.get(near) ?? []) {
          seen[place] = seen[place + 1] = 1;
        }
      }
      for (let place = 1; place < seen.length; place++) {
        seen[place] += seen[place - 1];
      }
      return {offset: at, seen};
    });
}

function pairsOf(lines: Line[], minGap: number): Array<[Line, Line]> {
  return lines.flatMap(near =>
    lines
      .filter(far => far.offset - near.offset >= minGap)
      .map((far): [Line, Line] => [near, far]),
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
  const sides = (normal: number, along: number) =>
    pairsOf(
      [1, -1].flatMap(sign => findLines(edges, normal, along, sign)),
      minSide,
    );
  const levels = sides(angle + Math.PI / 2, angle);
  const outlines: Outline[] = [];
  for (const [left, right] of sides(angle, angle + Math.PI / 2)) {
    const width = right.offset - left.offset;
    for (const [top, bottom] of levels) {
      const height = bottom.offset - top.offset;
      const ratio = width < height ? width / height : height / width;
      if (ratio < MIN_RATIO || ratio > MAX_RATIO) {
        continue;
      }
      const traced = Math.min(
        (left.seen[bottom.offset] - left.seen[top.offset]) / height,
        (right.seen[bottom.offset] - right.seen[top.offset]) / height,
        (top.seen[right.offset] - top.seen[left.offset]) / width,
        (bottom.seen[right.offset] - bottom.seen[left.offset]) / width,
      );
      if (traced > MIN_TRACED) {
        const box = shiftBox(
          {x: 0, y: 0, width, height, angle},
          left.offset + width / 2 - SPAN,
          top.offset + height / 2 - SPAN,
        );
        outlines.push({...box, traced});
      }
    }
  }
  return outlines;
}
