'worklet';

import type {Point} from '../../../types/geometry';
import {addMoments, gapToLine, mainAxis} from '../geometry/lines';
import type {Line, Moments} from '../geometry/lines';
import type {EdgeMap} from './edgeMap';

const FEWEST_STROKE_PIXELS = 5;
const FEWEST_LINE_PIXELS = 14;
/** In headings: about 20°. */
const MOST_BEND = 14;
const MOST_STROKES = 500;
const MOST_SEEDS = 160;
const MOST_LINES = 60;
/** So that wood grain or stripes cannot crowd out the lines that cross them. */
const MOST_LINES_ONE_WAY = 28;

/** A short unbroken piece of straight edge. */
interface Stroke {
  sums: Moments;
  axis: Line;
  start: Point;
  end: Point;
  /** Its length, counting for more where the edge is bold. */
  merit: number;
}

function strokeOf(
  members: Int32Array,
  count: number,
  {slope, width}: EdgeMap,
): Stroke {
  const sums = {count, x: 0, y: 0, xx: 0, xy: 0, yy: 0};
  let slopes = 0;
  for (let member = 0; member < count; member++) {
    const at = members[member];
    const x = at % width;
    const y = (at - x) / width;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    slopes += slope[at];
  }
  const axis = mainAxis(sums);
  const halfX = (axis.dx * sums.count) / 2;
  const halfY = (axis.dy * sums.count) / 2;
  return {
    sums,
    axis,
    start: {x: axis.x - halfX, y: axis.y - halfY},
    end: {x: axis.x + halfX, y: axis.y + halfY},
    merit: count * (slopes / count) ** 0.4,
  };
}

/** Groups touching edge pixels that face the same way, best first. */
function findStrokes(edges: EdgeMap): Stroke[] {
  const {slope, heading, crests, width} = edges;
  const free = slope.slice();
  const members = new Int32Array(crests.length);
  const neighbours = [
    1,
    width + 1,
    width,
    width - 1,
    -1,
    -width - 1,
    -width,
    1 - width,
  ];
  const strokes: Stroke[] = [];
  for (let crest = 0; crest < crests.length; crest++) {
    const first = crests[crest];
    if (free[first] === 0) {
      continue;
    }
    free[first] = 0;
    members[0] = first;
    let count = 1;
    let facing = heading[first];
    for (let visited = 0; visited < count; visited++) {
      const from = members[visited];
      for (let way = 0; way < 8; way++) {
        const at = from + neighbours[way];
        if (free[at] === 0) {
          continue;
        }
        const bend = ((heading[at] - facing) << 24) >> 24;
        if (bend <= MOST_BEND && bend >= -MOST_BEND) {
          free[at] = 0;
          members[count++] = at;
          facing += bend / count;
        }
      }
    }
    if (count >= FEWEST_STROKE_PIXELS) {
      strokes.push(strokeOf(members, count, edges));
    }
  }
  return strokes.sort((a, b) => b.merit - a.merit).slice(0, MOST_STROKES);
}

/** Takes every later stroke in line with the seed, across gaps left by glare or a finger. */
function joinInLine(
  strokes: Stroke[],
  seed: number,
  taken: Uint8Array,
): Stroke {
  let {sums, axis, merit} = strokes[seed];
  for (let other = seed + 1; other < strokes.length; other++) {
    const stroke = strokes[other];
    const aside =
      (stroke.axis.x - axis.x) * axis.dy - (stroke.axis.y - axis.y) * axis.dx;
    if (aside > 3 || aside < -3 || taken[other]) {
      continue;
    }
    if (Math.abs(stroke.axis.dx * axis.dy - stroke.axis.dy * axis.dx) > 0.2) {
      continue;
    }
    const joined = addMoments(sums, stroke.sums);
    const joinedAxis = mainAxis(joined);
    const tips = [
      stroke.start,
      stroke.end,
      strokes[seed].start,
      strokes[seed].end,
    ];
    if (tips.every(tip => gapToLine(tip, joinedAxis) < 0.9)) {
      sums = joined;
      axis = joinedAxis;
      merit += stroke.merit;
      taken[other] = 1;
    }
  }
  return {...strokes[seed], sums, axis, merit};
}

/** The picture's main straight lines. Length counts for more than boldness. */
export function longLines(edges: EdgeMap): Line[] {
  const strokes = findStrokes(edges);
  const taken = new Uint8Array(strokes.length);
  const joined: Stroke[] = [];
  for (
    let seed = 0;
    seed < strokes.length && joined.length < MOST_SEEDS;
    seed++
  ) {
    if (!taken[seed]) {
      joined.push(joinInLine(strokes, seed, taken));
    }
  }

  const lines: Line[] = [];
  for (const {sums, axis: line} of joined.sort((a, b) => b.merit - a.merit)) {
    if (sums.count < FEWEST_LINE_PIXELS || lines.length === MOST_LINES) {
      continue;
    }
    const sameWay = lines.filter(
      kept => Math.abs(kept.dx * line.dy - kept.dy * line.dx) < 0.3,
    );
    if (sameWay.length < MOST_LINES_ONE_WAY) {
      lines.push(line);
    }
  }
  return lines;
}
