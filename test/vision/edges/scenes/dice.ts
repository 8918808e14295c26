// Taken once, because looking up a global is slow inside Jest.
const {floor, imul} = Math;

export interface Dice {
  between(low: number, high: number): number;
  chance(share: number): boolean;
  oneOf<T>(choices: readonly T[]): T;
}

/** From 0 to 1, and always the same for the same two whole numbers. */
export function speckle(x: number, y: number): number {
  let mixed = imul(x, 0x27d4eb2f) ^ imul(y + 0x3c6ef372, 0x165667b1);
  mixed = imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d);
  mixed = imul(mixed ^ (mixed >>> 13), 0x297a2d39);
  return (mixed >>> 8) / 0x1000000;
}

/** From 0 to 1, changing smoothly over about one unit. */
export function cloud(x: number, y: number): number {
  const left = floor(x);
  const top = floor(y);
  const u = (x - left) ** 2 * (3 - 2 * (x - left));
  const v = (y - top) ** 2 * (3 - 2 * (y - top));
  const upper = speckle(left, top) * (1 - u) + speckle(left + 1, top) * u;
  const lower =
    speckle(left, top + 1) * (1 - u) + speckle(left + 1, top + 1) * u;
  return upper * (1 - v) + lower * v;
}

export function diceFrom(seed: number): Dice {
  let rolls = 0;
  const roll = () => speckle(seed, rolls++);
  return {
    between: (low, high) => low + roll() * (high - low),
    chance: share => roll() < share,
    oneOf: choices => choices[floor(roll() * choices.length)],
  };
}
