import type {GreyImage, Point} from '../../types/geometry';
import type {Box} from '../likeness/patch';
import {quantile} from '../likeness/tiles';
import {shortSide} from './boxes';
import {NO_SHIFT, type Shift} from './bump';
import {readRing, ringAround, stepsAlong, type Ring} from './rings';

/** A short part of a ring, with the sums of its squared steps. */
interface Stretch extends Point {
  now: number;
  before: number;
  change: number;
}

/** How far outside the card each ring runs, as a share of its shorter side, outermost first. */
export const RING_GAPS = [0.31, 0.17, 0.03];
export const STRETCH_PIXELS = 8;
/** The least step, as a share of the brightness, that the side of a finger leaves. */
const MIN_STEP = 0.02;
const TIMES_NOISE = 4;
/** A pattern that is only blurred or shifted a little changes by less than this share. */
const MIN_UNLIKENESS = 0.4;

function stretchesOf(
  ring: Ring,
  frame: GreyImage,
  earlier: GreyImage,
  bump: Shift,
): Stretch[] {
  const stepsNow = stepsAlong(readRing(frame, ring, NO_SHIFT));
  const stepsBefore = stepsAlong(readRing(earlier, ring, bump));
  const stretches: Stretch[] = [];
  for (let end = STRETCH_PIXELS; end <= ring.length; end += STRETCH_PIXELS) {
    let now = 0;
    let before = 0;
    let change = 0;
    for (let i = end - STRETCH_PIXELS; i < end; i++) {
      const difference = stepsNow[i] - stepsBefore[i];
      now += stepsNow[i] * stepsNow[i];
      before += stepsBefore[i] * stepsBefore[i];
      change += difference * difference;
    }
    if (!Number.isNaN(change)) {
      const at = ring[end - STRETCH_PIXELS / 2];
      stretches.push({
        x: at % frame.width,
        y: Math.floor(at / frame.width),
        now,
        before,
        change,
      });
    }
  }
  return stretches;
}

/**
 * An arm leaves a trail of new edges through every ring, whereas a card that pokes
 * over the crop touches only the inner ones. On a plain mat, edges that have gone
 * don't count, so a hand in the earlier view does no harm. Gives the pixels at
 * which the trail leaves the outermost ring.
 */
export function findArm(
  frame: GreyImage,
  earlier: GreyImage,
  card: Box,
  bump: Shift,
): Point[] {
  const link = shortSide(card) / 4 + STRETCH_PIXELS;
  const read = (gap: number) =>
    stretchesOf(ringAround(card, gap, frame), frame, earlier, bump);
  const outermost = read(RING_GAPS[0]);
  const noise = quantile(
    outermost.map(({change}) => change),
    0.5,
  );
  const pattern = quantile(
    outermost.map(({before}) => before),
    0.5,
  );
  const least = STRETCH_PIXELS * MIN_STEP ** 2 + TIMES_NOISE * noise;
  const standsOut = ({now, before, change}: Stretch) =>
    Math.min(change, now + 2 * pattern) > least &&
    change > MIN_UNLIKENESS * (now + before);

  const entries = outermost.filter(standsOut);
  if (entries.length === 0) {
    return [];
  }
  const inner = RING_GAPS.slice(1).map(gap => read(gap).filter(standsOut));
  return [entries, ...inner].reduceRight((trail, ring) =>
    ring.filter(({x, y}) =>
      trail.some(from => Math.hypot(from.x - x, from.y - y) < link),
    ),
  );
}
