import type {GreyImage} from '../../types/geometry';
import type {Box} from '../likeness/patch';
import {quantile} from '../likeness/tiles';
import {RING_GAPS, STRETCH_PIXELS, findArm} from './arm';
import {isNear} from './boxes';
import {NO_SHIFT, findBump, type Shift} from './bump';
import {readRing, ringAround} from './rings';

/** What lies around a card, next to an earlier view with no hand in it. */
type Surround = 'clear' | 'hand' | 'otherBackdrop';

/** Light changes more evenly than this. */
const MAX_UNEVENNESS = 0.15;
const SAME_BRIGHTNESS = 0.2;
/** The outline that was found may be the frame inside the card's border. */
const OUTLINE_PIXELS = 7;
/** As a share of the outermost ring. */
const WIDEST_ARM = 1 / 3;

/** The log of how much brighter each pixel around a card has become. */
function gainsAround(
  frame: GreyImage,
  earlier: GreyImage,
  card: Box,
): Float32Array {
  const ring = ringAround(card, RING_GAPS[0], frame).filter(
    (_, i) => i % 4 === 0,
  );
  const before = readRing(earlier, ring, NO_SHIFT);
  return readRing(frame, ring, NO_SHIFT).map((tone, i) => tone - before[i]);
}

/** Rings squeezed by the frame's edge can run over the card, so its `outline` is left out. */
export function surroundOf(
  frame: GreyImage,
  earlier: GreyImage,
  card: Box,
  outline?: Box,
): Surround {
  const gains = gainsAround(frame, earlier, card);
  const usualGain = quantile(gains, 0.5);
  if (
    quantile(
      gains.map(gain => Math.abs(gain - usualGain)),
      0.5,
    ) > MAX_UNEVENNESS
  ) {
    return 'otherBackdrop';
  }
  const armAfter = (bump: Shift) =>
    findArm(frame, earlier, card, bump).filter(
      at => !outline || !isNear(outline, at, OUTLINE_PIXELS),
    );
  const arm = armAfter(NO_SHIFT);
  if (arm.length === 0) {
    return 'clear';
  }
  const ring = ringAround(card, RING_GAPS[0], frame);
  const bump = findBump(frame, earlier, ringAround(card, RING_GAPS[1], frame));
  const {length} = bump ? armAfter(bump) : arm;
  if (length === 0) {
    return 'clear';
  }
  return length * STRETCH_PIXELS > WIDEST_ARM * ring.length
    ? 'otherBackdrop'
    : 'hand';
}

/** Stricter than 'clear': a palm that fills the frame is as plain as a mat, but seldom as bright. */
export function hasSameSurround(
  frame: GreyImage,
  earlier: GreyImage,
  card: Box,
): boolean {
  const gain = quantile(gainsAround(frame, earlier, card), 0.5);
  return (
    Math.abs(gain) < SAME_BRIGHTNESS &&
    surroundOf(frame, earlier, card) === 'clear'
  );
}
