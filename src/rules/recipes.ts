import hash from '@emotion/hash';
import type {QuarterTurns, Recipe, Region, Style} from '../types/recipe';
import type {Capture, EdgeStatus, Session} from '../types/records';
import {SHAPE_RATIOS} from './cardShapes';
import {cornersOf, cropFor, WHOLE_FRAME} from './crops';
import {placeAt} from './places';

/** One photo and what to make of it. */
export interface ImagePlan {
  sessionId: string;
  captureId: string;
  recipe: Recipe;
  /** Changes whenever the finished image would. */
  key: string;
  edgeStatus: EdgeStatus;
}

export function addTurns(a: QuarterTurns, b: QuarterTurns): QuarterTurns {
  return ((a + b) % 4) as QuarterTurns;
}

function chooseRegion(
  session: Session,
  capture: Capture,
): {region: Region; edgeStatus: EdgeStatus} | null {
  const crop = cropFor(session.crops, capture.id) ?? WHOLE_FRAME;
  const expectedRatio = SHAPE_RATIOS[session.shape];
  if (session.cropMethod === 'manual') {
    const region = capture.corners
      ? {outline: capture.corners, expectedRatio}
      : {crop};
    return {region, edgeStatus: 'n/a'};
  }
  const outline = capture.corners ?? capture.findings?.outline;
  if (outline === undefined) {
    return null;
  }
  if (outline) {
    return {region: {outline, expectedRatio}, edgeStatus: 'detected'};
  }
  // The booth's crop says nothing about a picture that was taken elsewhere.
  const fallback = capture.trigger === 'import' ? WHOLE_FRAME : crop;
  return {region: {crop: fallback}, edgeStatus: 'fallback'};
}

function watermarkParts(style: Style): unknown[] {
  if (style.watermarkType === 'none') {
    return [];
  }
  return [
    style.watermarkType,
    style.watermarkType === 'text'
      ? style.watermarkText
      : style.watermarkImagePath,
    style.watermarkPos,
    style.watermarkOpacity,
    style.watermarkSizePct,
  ];
}

// Keys are stored, so a new part must leave those of older recipes unchanged.
function keyFor(captureId: string, {region, turns, style}: Recipe): string {
  const corners = 'crop' in region ? cornersOf(region.crop) : region.outline;
  const parts = [
    'crop' in region,
    corners.map(({x, y}) => [x, y]),
    turns,
    [style.bgColor, style.outputSize, style.outputShape, style.paddingPct],
    watermarkParts(style),
  ];
  // The hash reads only the low byte of each character.
  return `${captureId}-${hash(encodeURI(JSON.stringify(parts)))}`;
}

// Hashing a thousand recipes after every shot would stall the trigger.
const plans = new WeakMap<
  Capture,
  {crops: Session['crops']; plan: ImagePlan}
>();

/** Null for an empty slot, a broken photo, or one that awaits smart edge. */
export function planImage(session: Session, index: number): ImagePlan | null {
  const capture = session.slots[index]?.capture;
  if (!capture || capture.broken) {
    return null;
  }
  const {style, crops} = session;
  const sideTurns = session.turns[placeAt(session, index).side];
  const turns = addTurns(sideTurns, capture.turns);
  const known = plans.get(capture);
  if (
    known?.crops === crops &&
    known.plan.recipe.style === style &&
    known.plan.recipe.turns === turns
  ) {
    return known.plan;
  }
  const choice = chooseRegion(session, capture);
  if (!choice) {
    return null;
  }
  const recipe = {region: choice.region, turns, style};
  const plan = {
    sessionId: session.id,
    captureId: capture.id,
    recipe,
    key: keyFor(capture.id, recipe),
    edgeStatus: choice.edgeStatus,
  };
  plans.set(capture, {crops, plan});
  return plan;
}
