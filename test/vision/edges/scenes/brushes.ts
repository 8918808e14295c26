import type {Point, Quad} from '../../../../src/types/geometry';
import {cloud, speckle} from './dice';
import type {Dice} from './dice';

const {abs, floor, max, min, sqrt} = Math;

export type Rgb = [number, number, number];

/** Paints over `colour` whatever lies at a place on the table, in millimetres from the card's centre. */
export type Layer = (colour: Rgb, x: number, y: number) => void;

/** A rounded rectangle, placed by its centre. */
export interface Plate {
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
}

export const WHITE: Rgb = [245, 245, 242];
export const BLACK: Rgb = [20, 20, 22];

export function plate(
  width: number,
  height: number,
  radius = 0,
  x = 0,
  y = 0,
): Plate {
  return {x, y, width, height, radius};
}

export function cornersOf(
  {x, y, width, height}: Plate,
  toPicture: (x: number, y: number) => Point,
): Quad {
  return [
    toPicture(x - width / 2, y - height / 2),
    toPicture(x + width / 2, y - height / 2),
    toPicture(x + width / 2, y + height / 2),
    toPicture(x - width / 2, y + height / 2),
  ];
}

/** How far outside a plate a place is; negative inside. */
export function outside(shape: Plate, x: number, y: number): number {
  const dx = abs(x - shape.x) - shape.width / 2 + shape.radius;
  const dy = abs(y - shape.y) - shape.height / 2 + shape.radius;
  return (
    (dx > 0 && dy > 0 ? sqrt(dx * dx + dy * dy) : max(dx, dy)) - shape.radius
  );
}

export function coat(colour: Rgb, paint: Rgb, opacity = 1): void {
  const share = min(1, opacity);
  for (let channel = 0; channel < 3 && share > 0; channel++) {
    colour[channel] += (paint[channel] - colour[channel]) * share;
  }
}

export function light(colour: Rgb, gain: number): void {
  colour[0] *= gain;
  colour[1] *= gain;
  colour[2] *= gain;
}

export function anyColour(
  dice: Dice,
  low: number,
  high: number,
  tint: number,
): Rgb {
  const grey = dice.between(low, high);
  return [0, 1, 2].map(() =>
    min(250, max(6, grey + dice.between(-tint, tint))),
  ) as Rgb;
}

/** Overlapping blobs and a few straight streaks, as an illustration has. */
export function artwork(dice: Dice, grainMm: number): Layer {
  const brightest = dice.between(110, 240);
  const paints = [0, 1, 2, 3].map(() =>
    anyColour(dice, brightest / 5, brightest, 55),
  );
  const shift = dice.between(0, 900);
  const streak = dice.between(-2, 2);
  return (colour, x, y) => {
    const u = x / grainMm + shift;
    const v = y / grainMm;
    const fine = cloud(u * 6, v * 6);
    coat(colour, paints[0]);
    coat(colour, paints[1], (cloud(u / 2, v / 2) - 0.35) * 3);
    coat(colour, paints[2], (cloud(u, v + 50) + fine / 8 - 0.65) * 40);
    coat(colour, paints[3], (cloud((u + v * streak) * 1.2, v / 5) - 0.75) * 30);
    light(colour, 0.85 + 0.3 * fine);
  };
}

export function lettering(area: Plate, lineMm: number, ink: Rgb): Layer {
  return (colour, x, y) => {
    if (outside(area, x, y) > 0) {
      return;
    }
    const line = (y - area.y + area.height / 2) / lineMm;
    if (line % 1 < 0.55 && speckle(floor(x / 1.6), floor(line)) > 0.2) {
      coat(colour, ink, (cloud(x * 3, y * 1.6) - 0.45) * 7);
    }
  };
}

export function panel(area: Plate, fill: Rgb | Layer, keylineMm = 0): Layer {
  return (colour, x, y) => {
    const away = outside(area, x, y);
    if (away >= 0) {
      coat(colour, BLACK, away < keylineMm ? 0.8 : 0);
    } else if (typeof fill === 'function') {
      fill(colour, x, y);
    } else {
      coat(colour, fill);
    }
  };
}

export function stacked(...layers: Layer[]): Layer {
  return (colour, x, y) => {
    for (let index = 0; index < layers.length; index++) {
      layers[index](colour, x, y);
    }
  };
}
