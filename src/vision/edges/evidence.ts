'worklet';

export type Cues = Record<string, number>;

/** What was measured about an edge, a corner or an outline, and the log-odds that it adds up to. */
export interface Evidence {
  cues: Cues;
  score: number;
}

export function weigh<Name extends string>(
  cues: Record<Name, number>,
  weights: Record<NoInfer<Name>, number>,
): Evidence {
  let score = 0;
  for (const name in cues) {
    score += cues[name] * (weights[name] ?? 0);
  }
  return {cues, score};
}
