import {
  laidCard,
  type LaidCard,
  type Offset,
  type Pose,
  type Scene,
} from './scene';
import type {Face} from './types';

export const STEP_MS = 50;

/**
 * Changes the scene one step at a time. Counting steps instead of reading the
 * clock lets a slow machine stretch a move, but never skip it.
 */
export type Move = Generator<'moved' | 'still', void>;

/** The default stability time, the shot itself, and room to spare. */
const REST_MS = 2000;
const HAND_AWAY: Offset = {x: 380, y: 860};
const CARD_AWAY: Pose = {x: 380, y: 1420, turn: -0.2};

const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;

const between = (from: Offset, to: Offset, share: number): Offset => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
});

const gripOn = ({pose, flatness}: LaidCard): Offset => ({
  x: pose.x + mix(-60, 90, flatness),
  y: pose.y + mix(60, 170, flatness),
});

function* ease(ms: number, apply: (share: number) => void): Move {
  const steps = Math.round(ms / STEP_MS);
  for (let step = 1; step <= steps; step++) {
    apply((1 - Math.cos((Math.PI * step) / steps)) / 2);
    yield 'moved';
  }
}

function* reach(scene: Scene, to: Offset, ms = 250): Move {
  const from = scene.fingertip ?? HAND_AWAY;
  yield* ease(ms, share => (scene.fingertip = between(from, to, share)));
}

function* withdraw(scene: Scene): Move {
  yield* reach(scene, HAND_AWAY);
  scene.fingertip = null;
  yield 'moved';
}

function* slide(scene: Scene, card: LaidCard, to: Pose, ms: number): Move {
  const from = card.pose;
  yield* ease(ms, share => {
    const turn = mix(from.turn, to.turn, share);
    card.pose = {...between(from, to, share), turn};
    scene.fingertip = gripOn(card);
  });
}

function* tilt(scene: Scene, card: LaidCard, from: number, to: number): Move {
  yield* ease(200, share => {
    card.flatness = mix(from, to, share);
    scene.fingertip = gripOn(card);
  });
}

export function* takeAway(scene: Scene): Move {
  if (scene.card) {
    yield* reach(scene, gripOn(scene.card));
    yield* slide(scene, scene.card, CARD_AWAY, 350);
    scene.card = scene.fingertip = null;
    yield 'moved';
  }
}

export function* rest(ms = REST_MS): Move {
  for (let waited = 0; waited < ms; waited += STEP_MS) {
    yield 'still';
  }
}

export function* lay(scene: Scene, face: Face): Move {
  const lying = scene.card;
  const next = laidCard(face);
  if (lying?.face.card === face.card && lying.face.side !== face.side) {
    yield* reach(scene, gripOn(lying));
    yield* tilt(scene, lying, 1, 0);
    scene.card = next;
    yield* tilt(scene, next, 0, 1);
  } else {
    yield* takeAway(scene);
    yield* rest(250);
    scene.card = {...next, pose: CARD_AWAY};
    yield* slide(scene, scene.card, next.pose, 450);
  }
  yield* withdraw(scene);
}

export function* nudge(scene: Scene): Move {
  if (scene.card) {
    // Always toward and past the middle, so that nudges do not add up.
    const back = (value: number, by: number) => value + (value > 0 ? -by : by);
    const {x, y, turn} = scene.card.pose;
    const to = {x: back(x, 9), y: back(y, 8), turn: back(turn, 0.013)};
    yield* reach(scene, gripOn(scene.card));
    yield* slide(scene, scene.card, to, 200);
    yield* withdraw(scene);
  }
}

export function* passHand(scene: Scene): Move {
  yield* reach(scene, {x: 200, y: -380}, 350);
  yield* reach(scene, {x: -300, y: -260}, 350);
  yield* withdraw(scene);
}

export function* bumpMount(scene: Scene, by: Offset): Move {
  const from = scene.drift;
  const to = {x: from.x + by.x, y: from.y + by.y};
  for (const swing of [0.8, 1.5, 1.1, 0.75, 0.95, 1.1, 1]) {
    scene.drift = between(from, to, swing);
    yield 'moved';
  }
}
