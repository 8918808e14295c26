'worklet';

import {mapQuad} from '../../../rules/layout/quads';
import type {Quad} from '../../../types/geometry';
import type {Photo} from '../colours';
import type {Line} from '../geometry/lines';
import {edgeMapOf} from './edgeMap';
import type {EdgeMap} from './edgeMap';
import {miniatureOf} from './miniature';
import {longLines} from './strokes';

/** A photo's edges and long lines, in the pixels of its miniature. */
export interface Sketch {
  edges: EdgeMap;
  lines: Line[];
  shrink: number;
}

export function sketchOf(photo: Photo): Sketch {
  const miniature = miniatureOf(photo);
  const edges = edgeMapOf(miniature);
  return {edges, lines: longLines(edges), shrink: miniature.shrink};
}

export function toPhoto({shrink}: Sketch, quad: Quad): Quad {
  return mapQuad(quad, ({x, y}) => ({
    x: (x + 0.5) * shrink,
    y: (y + 0.5) * shrink,
  }));
}

export function toSketch({shrink}: Sketch, quad: Quad): Quad {
  return mapQuad(quad, ({x, y}) => ({
    x: x / shrink - 0.5,
    y: y / shrink - 0.5,
  }));
}
