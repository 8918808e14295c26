import {
  anyColour,
  artwork,
  coat,
  light,
  panel,
  plate,
  stacked,
} from './brushes';
import type {Layer, Rgb} from './brushes';
import {cloud} from './dice';
import type {Dice} from './dice';

const {abs, cos, sin} = Math;

function matte(paint: Rgb, roughness: number, grainMm: number): Layer {
  return (colour, x, y) => {
    coat(colour, paint);
    light(colour, 1 + roughness * (cloud(x / grainMm, y / grainMm) - 0.5));
  };
}

/** Often nearly square to the card, where a ground's lines are most misleading. */
function turned(dice: Dice, layer: Layer): Layer {
  const angle = dice.oneOf([0, Math.PI / 2]) + dice.between(-1, 1) ** 3 * 0.6;
  const [c, s] = [cos(angle), sin(angle)];
  return (colour, x, y) => layer(colour, c * x - s * y, s * x + c * y);
}

function wood(dice: Dice): Layer {
  const shade = dice.between(0.25, 1.1);
  const timber: Rgb = [200 * shade, 150 * shade, 100 * shade];
  const depth = dice.between(0.15, 0.6);
  const joint = dice.between(-90, 90);
  return turned(dice, (colour, x, y) => {
    const across = x + 3 * cloud(x / 25, y / 50);
    const grain = cloud(across * 1.2, y / 25) + cloud(across / 4, y / 90) - 1;
    coat(colour, timber);
    light(colour, abs(x - joint) < 0.5 ? 0.45 : 1 + depth * grain);
  });
}

function paper(dice: Dice): Layer {
  return matte(anyColour(dice, 175, 240, 7), 0.03, 0.8);
}

/** A sheet of paper has nearly a card's proportions. */
function sheet(dice: Dice): Layer {
  const width = dice.between(125, 170);
  const page = plate(
    width,
    width * Math.SQRT2,
    0,
    dice.between(-12, 12),
    dice.between(-12, 12),
  );
  return stacked(wood(dice), turned(dice, panel(page, paper(dice))));
}

export const GROUNDS = {
  light: paper,
  dark: dice =>
    matte(anyColour(dice, 28, 62, 5), dice.between(0.05, 0.35), 0.6),
  cloth: dice =>
    matte(
      anyColour(dice, 55, 170, 45),
      dice.between(0.1, 0.7),
      dice.between(0.4, 1.5),
    ),
  wood,
  playmat: dice => turned(dice, artwork(dice, dice.between(15, 45))),
  sheet,
} satisfies Record<string, (dice: Dice) => Layer>;
