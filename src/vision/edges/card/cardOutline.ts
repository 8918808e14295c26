'worklet';

import type {Quad, Size} from '../../../types/geometry';
import type {Edge} from '../choice/candidates';
import {weigh} from '../choice/evidence';
import type {Evidence} from '../choice/evidence';
import {CARD_WEIGHTS, SLEEVE_SHIFTS} from '../choice/weights';
import {surprise} from '../geometry/numbers';
import {ratioError, slantOf, trueShape} from '../geometry/perspective';
import type {Lead} from '../leads/leads';

/** Past this, being further off costs no more, so a plain card of another size is still found. */
const MOST_RATIO_ERROR = 0.08;

/** A card cut across the middle keeps its proportions, but both of its long edges go on past the cut. */
function partOfLarger(edges: Edge[]): number {
  return edges.reduce((most, {trace}, side) => {
    const ending = trace.shows;
    const starting = edges[(side + 2) % 4].trace.shows;
    const last = ending.length - 1;
    const both = Math.min(
      ending[last] + ending[last - 1] + ending[last - 2],
      starting[0] + starting[1] + starting[2],
    );
    return Math.max(most, (both * both) / 3);
  }, 0);
}

export function judgeCardOutline(
  quad: Quad,
  edges: Edge[],
  lead: Lead,
  picture: Size,
  ratio: number,
): Evidence {
  const shape = trueShape(quad, picture);
  // The steeper the view, the more the measured shape depends on the unknown lens.
  const slack = 1 + 6 * (Math.min(1.5, slantOf(quad)) - 1);
  const cues = {
    found: 1,
    offRatio: surprise(
      Math.min(MOST_RATIO_ERROR, ratioError(shape, ratio) / slack),
      0.02,
    ),
    sheared: surprise(shape.shear / slack, 0.015),
    partOfLarger: partOfLarger(edges),
    spills: 10 * lead.spill,
    blank: 4 * lead.blank,
  };
  return weigh(cues, CARD_WEIGHTS, SLEEVE_SHIFTS);
}
