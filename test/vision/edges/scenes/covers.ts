import {
  anyColour,
  BLACK,
  coat,
  lettering,
  outside,
  panel,
  plate,
  stacked,
  WHITE,
} from './brushes';
import type {Layer, Plate, Rgb} from './brushes';
import {cloud} from './dice';
import type {Dice} from './dice';

/** What a card is kept in. */
export interface Cover {
  shape: Plate;
  under: Layer;
  over: Layer;
  /** The share of light that it stops, which sets how dark its own shadow is. */
  opacity: number;
}

/** Clear plastic shows as a faint haze, and as a rim that catches the light in places. */
function plastic(
  shape: Plate,
  dice: Dice,
  rimMm: number,
  shine: number,
): Layer {
  const haze = dice.between(0.1, 0.3) ** 2;
  const shift = dice.between(0, 900);
  const dullness = dice.between(0.05, 0.4);
  return (colour, x, y) => {
    const depth = -outside(shape, x, y);
    if (depth > 0) {
      coat(colour, [205, 210, 218], haze);
    }
    if (depth > 0 && depth < rimMm) {
      coat(colour, WHITE, shine * (0.1 + cloud(x / 35 + shift, y / 35) ** 2));
      coat(colour, BLACK, dullness * (0.3 + cloud(x / 40, y / 40 + shift)));
    }
  };
}

/** A card sits anywhere across its sleeve, and mostly pushed to the closed end. */
function sleeve(card: Plate, dice: Dice, backing?: Rgb): Cover {
  const spareX = dice.between(2.4, 4.6);
  const spareY = dice.between(2.6, backing ? 5 : 7);
  const shape = plate(
    card.width + spareX,
    card.height + spareY,
    0.2,
    spareX * dice.between(-0.3, 0.3),
    spareY * dice.between(-0.42, 0.15),
  );
  return {
    shape,
    under: backing ? panel(shape, backing) : stacked(),
    over: plastic(
      shape,
      dice,
      dice.between(0.2, 0.7),
      dice.between(0.03, backing ? 0.25 : 0.6),
    ),
    opacity: backing ? 1 : dice.between(0.03, 0.25),
  };
}

/** Some top-loaders are sold with a coloured border. */
function printedRim(shape: Plate, dice: Dice): Layer {
  const ink = anyColour(dice, 20, 220, 60);
  const rimMm = dice.between(3.5, 5);
  return (colour, x, y) => {
    const depth = -outside(shape, x, y);
    coat(colour, ink, depth > 0 && depth < rimMm ? 1 : 0);
  };
}

function topLoader(card: Plate, dice: Dice): Cover {
  const shape = plate(
    dice.between(75.5, 77.5),
    dice.between(101, 103),
    2.5,
    dice.between(-1.5, 1.5),
    dice.between(-3.5, -1),
  );
  const pocket = plate(70, shape.height - 3, 0.5, shape.x, shape.y - 1.5);
  return {
    shape,
    under: stacked(),
    over: stacked(
      dice.chance(0.6) ? sleeve(card, dice).over : stacked(),
      plastic(pocket, dice, 0.3, dice.between(0.05, 0.4)),
      plastic(shape, dice, dice.between(0.4, 1), dice.between(0.25, 0.8)),
      dice.chance(0.25) ? printedRim(shape, dice) : stacked(),
    ),
    opacity: dice.between(0.1, 0.3),
  };
}

function slab(card: Plate, dice: Dice): Cover {
  const shape = plate(
    dice.between(80, 84),
    dice.between(131, 136),
    3.5,
    0,
    dice.between(-13, -10.5),
  );
  const label = plate(
    dice.between(67, 71),
    20,
    0.5,
    0,
    shape.y - shape.height / 2 + dice.between(14.5, 16),
  );
  const ledge = dice.between(3, 7);
  return {
    shape,
    under: stacked(
      panel(
        label,
        dice.oneOf<Rgb>([
          [205, 45, 45],
          [205, 45, 45],
          [190, 165, 95],
          BLACK,
          WHITE,
        ]),
      ),
      panel(
        {...label, width: label.width - 3, height: 17},
        anyColour(dice, 195, 235, 8),
      ),
      lettering({...label, width: 60, height: 14}, 3.6, BLACK),
    ),
    over: stacked(
      plastic(
        plate(card.width + 4, card.height + 4, 1),
        dice,
        0.8,
        dice.between(0.2, 0.7),
      ),
      plastic(
        {...shape, width: shape.width - ledge, height: shape.height - ledge},
        dice,
        0.5,
        dice.between(0.1, 0.7),
      ),
      plastic(shape, dice, dice.between(0.6, 1.5), dice.between(0.3, 0.9)),
    ),
    opacity: dice.between(0.15, 0.4),
  };
}

export const COVERS = {
  bare: card => ({shape: card, under: stacked(), over: stacked(), opacity: 0}),
  clearSleeve: (card, dice) => sleeve(card, dice),
  blackSleeve: (card, dice) => sleeve(card, dice, anyColour(dice, 12, 34, 3)),
  colouredSleeve: (card, dice) =>
    sleeve(card, dice, anyColour(dice, 50, 190, 70)),
  topLoader,
  slab,
} satisfies Record<string, (card: Plate, dice: Dice) => Cover>;
