import {
  anyColour,
  artwork,
  BLACK,
  coat,
  lettering,
  light,
  panel,
  plate,
  stacked,
  WHITE,
} from './brushes';
import type {Layer, Plate, Rgb} from './brushes';
import {cloud} from './dice';
import type {Dice} from './dice';

function inset(card: Plate, mm: number, radius = 0.3): Plate {
  return plate(card.width - 2 * mm, card.height - 2 * mm, radius);
}

function marbled(paint: Rgb, depth: number, grainMm: number): Layer {
  return (colour, x, y) => {
    coat(colour, paint);
    light(colour, 1 + depth * (cloud(x / grainMm, y / grainMm) - 0.5));
  };
}

/** A name bar, a picture and a text box in a coloured frame, which may stop short of the foot. */
function framedFace(
  card: Plate,
  dice: Dice,
  border: Rgb,
  footMm: number,
): Layer {
  const even = inset(card, dice.between(2.4, 3.4));
  const frame = {...even, height: even.height - footMm, y: -footMm / 2};
  const width = frame.width - dice.between(2.4, 6);
  const parchment = anyColour(dice, 170, 225, 14);
  return stacked(
    marbled(border, 0.04, 9),
    panel(frame, marbled(anyColour(dice, 60, 190, 50), 0.4, 1.5), 0.2),
    panel(plate(width, 4.6, 1.5, 0, -37), parchment, 0.3),
    panel(plate(width, 38, 0, 0, -14.5), artwork(dice, 9), 0.3),
    panel(plate(width, 4.4, 1.5, 0, 8), parchment, 0.3),
    panel(plate(width, 25, 0, 0, 23.7), parchment, 0.3),
    lettering(plate(30, 4, 0, -9, -36.2), 4, BLACK),
    lettering(plate(width - 4, 19, 0, 0, 23), 3.2, BLACK),
    lettering(plate(50, 3, 0, 0, 40.5), 1.8, footMm > 0 ? WHITE : border),
  );
}

/** A narrow border round a coloured field with a window, or round one big picture. */
function fieldFace(card: Plate, dice: Dice, border: Layer): Layer {
  const field = inset(card, dice.between(2, 2.9), dice.between(0, 1.5));
  const windowed = stacked(
    marbled(anyColour(dice, 120, 205, 55), 0.25, 7),
    panel(plate(54, 35, 0, 0, -17.5), anyColour(dice, 160, 210, 15)),
    panel(plate(52, 33, 0, 0, -17.5), artwork(dice, 9)),
    panel(plate(54, 0.5, 0, 0, 32), dice.oneOf([BLACK, WHITE])),
  );
  return stacked(
    border,
    panel(field, dice.chance(0.6) ? windowed : artwork(dice, 7)),
    lettering(plate(48, 4, 0, 0, -37.5), 5, BLACK),
    lettering(plate(50, 20, 0, 0, 17), 4, BLACK),
    lettering(plate(52, 5, 0, 0, 37.5), 2, BLACK),
  );
}

function backFace(card: Plate, dice: Dice): Layer {
  return stacked(
    marbled(dice.oneOf<Rgb>([BLACK, [28, 42, 105]]), 0.05, 9),
    panel(
      inset(card, dice.between(2.8, 4), 1.5),
      marbled(anyColour(dice, 70, 140, 50), 0.6, 4),
    ),
    panel(plate(42, dice.between(42, 66), 21), artwork(dice, 14), 0.8),
    lettering(plate(40, 9, 0, 0, -24), 14, [225, 190, 60]),
  );
}

export const FACES = {
  black: (card, dice) =>
    framedFace(
      card,
      dice,
      anyColour(dice, 14, 36, 3),
      dice.oneOf([0, 4.5, 4.5]),
    ),
  white: (card, dice) =>
    framedFace(card, dice, anyColour(dice, 215, 240, 4), 0),
  yellow: (card, dice) =>
    fieldFace(card, dice, marbled([235, 200, dice.between(40, 100)], 0.04, 9)),
  silver: (card, dice) =>
    fieldFace(
      card,
      dice,
      marbled(anyColour(dice, 140, 200, 6), dice.between(0.05, 0.5), 12),
    ),
  borderless: (_, dice) =>
    stacked(artwork(dice, 10), lettering(plate(50, 22, 0, 0, 24), 3.5, WHITE)),
  back: backFace,
} satisfies Record<string, (card: Plate, dice: Dice) => Layer>;
