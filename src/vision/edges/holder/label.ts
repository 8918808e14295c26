'worklet';

import {startAt} from '../../../rules/layout/quads';
import type {Quad} from '../../../types/geometry';
import {crossing, lineThrough} from '../geometry/lines';
import {depthInto, planeOf} from '../geometry/perspective';
import {CARD_MM} from '../geometry/sizes';
import {printedAround} from '../sketch/print';
import {toSketch} from '../sketch/sketch';
import type {Sketch} from '../sketch/sketch';
import {edgeBetween, tallyAlong} from '../sketch/tally';

const FAINTEST_LABEL = 0.5;
/** Where a grader's label starts above the card, and how tall it is. */
const LABEL_GAP_MM = {least: 3, most: 16};
const LABEL_HEIGHT_MM = {least: 15, most: 24};
/** How far to each side, in card widths, a line is checked for having ended. */
const CLEAR_OF_SLAB = {near: 0.2, far: 0.5};

/** A line that spans the card's width above its top, and goes no farther than a slab would. */
interface Bar {
  aboveMm: number;
  backing: number;
}

function barsAbove(card: Quad, {lines, edges}: Sketch): Bar[] {
  const plane = planeOf(card);
  const top = lineThrough(card[0], card[1]);
  const {near, far} = CLEAR_OF_SLAB;
  const uprights = [-far, -near, 0, 1, 1 + near, 1 + far].map(u =>
    lineThrough(plane(u, 0), plane(u, 1)),
  );
  return lines
    .filter(line => Math.abs(line.dx * top.dy - line.dy * top.dx) < 0.2)
    .flatMap(line => {
      const stops = uprights.map(upright => crossing(line, upright));
      const leftMm = -depthInto(card, stops[2]) * CARD_MM.height;
      const rightMm = -depthInto(card, stops[3]) * CARD_MM.height;
      if (leftMm < LABEL_GAP_MM.least || Math.abs(leftMm - rightMm) > 2.5) {
        return [];
      }
      const tally = tallyAlong(line, edges);
      const beyond = Math.max(
        edgeBetween(tally, stops[0], stops[1]),
        edgeBetween(tally, stops[4], stops[5]),
      );
      return {
        aboveMm: (leftMm + rightMm) / 2,
        backing: edgeBetween(tally, stops[2], stops[3]) - beyond / 2,
      };
    });
}

/** How plainly a slab's label lies beyond the card's first side, from 0 to 1: two bars with print between. */
function labelAbove(cardInPhoto: Quad, sketch: Sketch): number {
  const card = toSketch(sketch, cardInPhoto);
  const bars = barsAbove(card, sketch);
  let plainest = 0;
  for (const lower of bars.filter(bar => bar.aboveMm <= LABEL_GAP_MM.most)) {
    for (const upper of bars) {
      const heightMm = upper.aboveMm - lower.aboveMm;
      if (
        heightMm >= LABEL_HEIGHT_MM.least &&
        heightMm <= LABEL_HEIGHT_MM.most
      ) {
        const y = -(lower.aboveMm + heightMm / 2) / CARD_MM.height;
        const printed = printedAround(
          card,
          [0.1, 0.25, 0.4, 0.6, 0.75, 0.9].map(x => ({x, y})),
          sketch.edges,
        );
        plainest = Math.max(
          plainest,
          Math.min(lower.backing, upper.backing, 2 * printed),
        );
      }
    }
  }
  return plainest;
}

/** The card's outline with the side under a grader's label first, or null if it has no label. */
export function turnedToLabel(card: Quad, sketch: Sketch): Quad | null {
  const turned = startAt(card, 2);
  const above = labelAbove(card, sketch);
  const below = labelAbove(turned, sketch);
  if (Math.max(above, below) < FAINTEST_LABEL) {
    return null;
  }
  return above >= below ? card : turned;
}
