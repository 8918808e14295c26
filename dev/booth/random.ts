export type Random = (least: number, most: number) => number;

/** The same seed gives the same numbers, so every run deals the same cards. */
export function seededRandom(seed: number): Random {
  let draws = 0;
  return (least, most) => {
    const noise = Math.sin(seed * 91.7 + ++draws * 37.3) * 1e5;
    return least + (noise - Math.floor(noise)) * (most - least);
  };
}
