'worklet';

/** What was measured about an edge, a corner or an outline, and the log-odds that it adds up to. */
export interface Evidence {
  cues: Record<string, number>;
  score: number;
  /** What the score gains if the outline is read as a sleeve's instead. */
  sleeveShift: number;
}

export function weigh<Name extends string>(
  cues: Record<Name, number>,
  weights: Record<NoInfer<Name>, number>,
  sleeveShifts?: Partial<Record<string, number>>,
): Evidence {
  let score = 0;
  let sleeveShift = 0;
  for (const name in cues) {
    score += cues[name] * weights[name];
    sleeveShift += cues[name] * (sleeveShifts?.[name] ?? 0);
  }
  return {cues, score, sleeveShift};
}

/** The card's outline and its sleeve's are both right, so the odds of the two readings add. */
export function totalScore(evidence: Evidence[]): number {
  let score = 0;
  let sleeveShift = 0;
  for (let index = 0; index < evidence.length; index++) {
    score += evidence[index].score;
    sleeveShift += evidence[index].sleeveShift;
  }
  return score + Math.log(1 + Math.exp(sleeveShift));
}
