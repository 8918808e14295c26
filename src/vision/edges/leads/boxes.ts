'worklet';

import type {Point, Quad} from '../../../types/geometry';
import {crossing, quadArea} from '../geometry/lines';
import type {Line} from '../geometry/lines';
import type {EdgeMap} from '../sketch/edgeMap';
import {edgeBeyond, placeOn, tallyAlong} from '../sketch/tally';
import type {Tally} from '../sketch/tally';

/** A side's least length, over the picture's mean side. */
const SHORTEST_SIDE = 0.1;
const LEAST_BACKING = 0.3;
/** Cosines: neighbouring sides meet at 55° or more, and opposite ones part by 30° or less. */
const MOST_CORNER_COSINE = 0.57;
const LEAST_OPPOSITE_COSINE = 0.87;
const MOST_BOXES = 400;

/** Four lines that close, with edge along every side. */
export interface Box {
  quad: Quad;
  /** How much of it has edge under it, with the weakest side counting most. */
  backing: number;
  /** How much its lines carry on past the corners. */
  spill: number;
}

/** Where another line crosses this one. */
interface Junction {
  point: Point;
  place: number;
  total: number;
}

function junctionsOn(
  line: Line,
  tally: Tally,
  lines: Line[],
  {width, height}: EdgeMap,
): (Junction | null)[] {
  return lines.map(other => {
    if (
      Math.abs(line.dx * other.dx + line.dy * other.dy) > MOST_CORNER_COSINE
    ) {
      return null;
    }
    const point = crossing(line, other);
    if (
      point.x < -4 ||
      point.y < -4 ||
      point.x > width + 3 ||
      point.y > height + 3
    ) {
      return null;
    }
    const place = placeOn(tally, point);
    return {point, place, total: tally.totals[place]};
  });
}

function backingBetween(
  from: Junction,
  to: Junction,
  shortest: number,
): number {
  const length = to.place - from.place;
  return length < shortest && length > -shortest
    ? 0
    : (to.total - from.total) / length;
}

export function findBoxes(lines: Line[], edges: EdgeMap): Box[] {
  const shortest = Math.ceil(
    SHORTEST_SIDE * Math.sqrt(edges.width * edges.height),
  );
  const tallies = lines.map(line => tallyAlong(line, edges));
  const junctions = lines.map((line, index) =>
    junctionsOn(line, tallies[index], lines, edges),
  );
  const closed: {sides: number[]; backing: number; promise: number}[] = [];

  for (let top = 0; top < lines.length; top++) {
    for (let bottom = top + 1; bottom < lines.length; bottom++) {
      if (
        Math.abs(
          lines[top].dx * lines[bottom].dx + lines[top].dy * lines[bottom].dy,
        ) < LEAST_OPPOSITE_COSINE
      ) {
        continue;
      }
      const uprights: {
        line: number;
        backing: number;
        onTop: Junction;
        onBottom: Junction;
      }[] = [];
      for (let line = top + 1; line < lines.length; line++) {
        const upper = junctions[line][top];
        const lower = upper && junctions[line][bottom];
        const own = upper && lower ? backingBetween(upper, lower, shortest) : 0;
        if (own < LEAST_BACKING) {
          continue;
        }
        const onTop = junctions[top][line]!;
        const onBottom = junctions[bottom][line]!;
        for (let index = 0; index < uprights.length; index++) {
          const other = uprights[index];
          const above = backingBetween(onTop, other.onTop, shortest);
          const below =
            above < LEAST_BACKING
              ? 0
              : backingBetween(onBottom, other.onBottom, shortest);
          if (below >= LEAST_BACKING) {
            const backing =
              (own +
                other.backing +
                above +
                below +
                3 * Math.min(own, other.backing, above, below)) /
              7;
            const area = Math.abs(
              (onTop.place - other.onTop.place) * (upper!.place - lower!.place),
            );
            closed.push({
              sides: [top, line, bottom, other.line],
              backing,
              promise: backing + 0.1 * Math.log(area),
            });
          }
        }
        uprights.push({line, backing: own, onTop, onBottom});
      }
    }
  }

  closed.sort((a, b) => b.promise - a.promise);
  return closed.slice(0, MOST_BOXES).map(({sides, backing}) => {
    let spill = 0;
    const quad = sides.map((line, side) => {
      const start = junctions[line][sides[(side + 3) % 4]]!;
      const end = junctions[line][sides[(side + 1) % 4]]!;
      spill += edgeBeyond(tallies[line], start.place, end.place) / 4;
      return start.point;
    }) as Quad;
    if (quadArea(quad) < 0) {
      quad.reverse();
    }
    return {quad, backing, spill};
  });
}
