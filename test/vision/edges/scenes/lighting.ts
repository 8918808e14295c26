import {coat, light, outside, WHITE} from './brushes';
import type {Layer, Plate} from './brushes';
import type {Cover} from './covers';
import {cloud} from './dice';
import type {Dice} from './dice';

const {cos, exp, max, min, sin} = Math;

function within(depthMm: number, blurMm: number): number {
  const share = min(1, max(0, 0.5 + depthMm / blurMm));
  return share * share * (3 - 2 * share);
}

/** The shadow on the ground, wider towards one end as under a card that does not lie flat. */
export function dropShadow(
  card: Plate,
  cover: Cover,
  dice: Dice,
  hard: boolean,
): Layer {
  const angle = dice.between(0, 2 * Math.PI);
  const reach = hard ? dice.between(1.2, 5) : dice.between(0.1, 1.2);
  const blurMm = hard ? reach * dice.between(0.2, 0.8) : dice.between(0.5, 3);
  const darkness = hard ? dice.between(0.35, 0.7) : dice.between(0.15, 0.5);
  const curl = dice.between(-0.015, 0.015);
  const [towardsX, towardsY] = [reach * cos(angle), reach * sin(angle)];
  return (colour, x, y) => {
    const fromX = x - towardsX * (1 + curl * y);
    const fromY = y - towardsY * (1 + curl * x);
    const ofCard = within(-outside(card, fromX, fromY), blurMm);
    const ofCover = within(-outside(cover.shape, fromX, fromY), blurMm);
    light(colour, 1 - darkness * max(ofCard, cover.opacity * ofCover));
  };
}

/** The shadow of a phone or a booth's wall, across card and ground alike. */
export function castShadow(dice: Dice): Layer {
  const angle = dice.between(0, 2 * Math.PI);
  const [c, s] = [cos(angle), sin(angle)];
  const start = dice.between(0, 55);
  const blurMm = dice.between(1, 10);
  return (colour, x, y) =>
    light(colour, 1 - 0.45 * within(x * c + y * s - start, blurMm));
}

/** A lamp's reflection, lying over one edge of a glossy surface. */
export function glare(surface: Plate, dice: Dice): Layer {
  const angle = dice.between(0, 2 * Math.PI);
  const [midX, midY] = [30 * cos(angle), 42 * sin(angle)];
  const [spreadX, spreadY] = [dice.between(6, 28), dice.between(6, 36)];
  const peak = dice.between(0.4, 1.2);
  const veil = dice.between(0, 0.18);
  return (colour, x, y) => {
    if (outside(surface, x, y) < 0) {
      const away = ((x - midX) / spreadX) ** 2 + ((y - midY) / spreadY) ** 2;
      coat(
        colour,
        WHITE,
        veil + peak * exp(-away * (0.5 + 2 * cloud(x / 6, y / 14))),
      );
    }
  };
}

export function unevenLight(dice: Dice, exposure: number): Layer {
  const [midX, midY] = [dice.between(-60, 60), dice.between(-60, 60)];
  const falloff = dice.between(0.2, 3) / 1e5;
  return (colour, x, y) =>
    light(
      colour,
      exposure / (1 + falloff * ((x - midX) ** 2 + (y - midY) ** 2)),
    );
}
