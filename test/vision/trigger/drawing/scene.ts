import type {GreyImage, Size} from '../../../../src/types/geometry';
import {clamp, defocus, greyOf, paint, type Random} from './pixels';

// Looking a global up is slow inside Jest's sandbox, and these run for every pixel.
const {abs, min, max, sqrt, sin, cos} = Math;

/** In millimetres from the middle of the frame, and radians. */
export interface Pose {
  x: number;
  y: number;
  angle: number;
}

export interface Card extends Pose {
  face: GreyImage;
}

export interface Scene {
  size: Size;
  pixelsPerMm: number;
  mat: GreyImage;
  cards: Card[];
  /** The fingertip. At angle 0 the arm comes from below. */
  hand: Pose | null;
  skin: number;
  /** 1 is the usual brightness. */
  light: number;
  /** How much brighter the right side is than the left. */
  lightSlope: number;
  /** A lamp's reflection on the card, in grey levels. */
  glare: number;
  /** In pixels, like `bump`. */
  blur: number;
  bump: number;
}

/** An empty booth in even light. */
export const CALM: Omit<Scene, 'size' | 'pixelsPerMm' | 'mat'> = {
  cards: [],
  hand: null,
  skin: 170,
  light: 1,
  lightSlope: 0,
  glare: 0,
  blur: 0,
  bump: 0,
};

const CARD_MM = {width: 63, height: 88};
/** Two fingers, a thumb and the palm: where each begins, and how thick it is. */
const HAND_PARTS = [
  {x: 0, y: 9, radius: 9},
  {x: 18, y: 16, radius: 9},
  {x: -24, y: 45, radius: 10},
  {x: 2, y: 115, radius: 42},
];

function seenFrom(pose: Pose) {
  const [cosine, sine] = [cos(pose.angle), sin(pose.angle)];
  return (x: number, y: number) => ({
    x: (x - pose.x) * cosine + (y - pose.y) * sine,
    y: (y - pose.y) * cosine - (x - pose.x) * sine,
  });
}

type Layer = (below: number, x: number, y: number) => number;

function cardLayer(card: Card, {pixelsPerMm, glare}: Scene): Layer {
  const local = seenFrom(card);
  return (below, x, y) => {
    const at = local(x, y);
    const inside = min(
      CARD_MM.width / 2 - abs(at.x),
      CARD_MM.height / 2 - abs(at.y),
    );
    const cover = clamp(0.5 + inside * pixelsPerMm, 0, 1);
    if (cover === 0) {
      return below;
    }
    const print = greyOf(
      card.face,
      0.5 + at.x / CARD_MM.width,
      0.5 + at.y / CARD_MM.height,
    );
    // A card is never quite flat, so a small turn sends the reflection far.
    const fromLamp = (x - 8 - 80 * card.angle) ** 2 + (y + 14) ** 2;
    const shine = glare * max(0, 1 - fromLamp / 400) ** 2;
    return below + (print + shine - below) * cover;
  };
}

function handLayer(hand: Pose, {pixelsPerMm, skin}: Scene): Layer {
  const local = seenFrom(hand);
  const depthAt = (x: number, y: number) => {
    const at = local(x, y);
    let depth = -1000;
    for (const part of HAND_PARTS) {
      const across = at.x - part.x;
      const beyond = min(0, at.y - part.y);
      depth = max(depth, part.radius - sqrt(across * across + beyond * beyond));
    }
    return depth;
  };
  return (below, x, y) => {
    const depth = depthAt(x, y);
    const shaded =
      below * (1 - 0.3 * clamp(0.5 + depthAt(x - 7, y - 4) / 20, 0, 1));
    const flesh = skin * (0.75 + 0.25 * clamp(depth / 5, 0, 1));
    return shaded + (flesh - shaded) * clamp(0.5 + depth * pixelsPerMm, 0, 1);
  };
}

export function drawScene(scene: Scene, random: Random): GreyImage {
  const {size, pixelsPerMm, mat, hand, light, lightSlope, bump} = scene;
  const layers = scene.cards.map(card => cardLayer(card, scene));
  if (hand) {
    layers.push(handLayer(hand, scene));
  }
  const sharp = paint(size, (x, y) => {
    const u = (x - bump) / size.width;
    const v = (y - bump / 2) / size.height;
    let grey = greyOf(mat, 0.05 + 0.9 * u, 0.05 + 0.9 * v);
    for (const layer of layers) {
      grey = layer(
        grey,
        ((u - 0.5) * size.width) / pixelsPerMm,
        ((v - 0.5) * size.height) / pixelsPerMm,
      );
    }
    return grey * light * (1 + lightSlope * (u - 0.5)) + random(-3, 3);
  });
  return scene.blur > 0 ? defocus(sharp, scene.blur) : sharp;
}
