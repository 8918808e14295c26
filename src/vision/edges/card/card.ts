'worklet';

import {bestFirst, combineEdges} from '../choice/candidates';
import type {Candidate} from '../choice/candidates';
import {verdictOn} from '../choice/verdict';
import type {Photo} from '../colours';
import {quadArea} from '../geometry/lines';
import {trueShape} from '../geometry/perspective';
import {CARD_MM} from '../geometry/sizes';
import {findLeads} from '../leads/leads';
import type {Lead} from '../leads/leads';
import {bandsAround} from '../sides/band';
import type {Sketch} from '../sketch/sketch';
import {judgeCardCorner} from './cardCorners';
import {cardEdges} from './cardEdges';
import {judgeCardOutline} from './cardOutline';

/** A lead may lie on the printed frame, or out on a sleeve or a shadow. */
const SEARCH_SPAN = {from: -8, to: 13};
/** Later leads are followed only while the answer is less sure than `SETTLED`. */
const FEWEST_LEADS = 2;
const SETTLED = 0.97;

function candidatesNear(lead: Lead, photo: Photo, ratio: number): Candidate[] {
  const {width} = CARD_MM;
  const height = width / trueShape(lead.quad, photo).aspect;
  const pixelsAMm = Math.sqrt(quadArea(lead.quad) / (width * height));
  const bands = bandsAround(photo, lead.quad, {width, height}, SEARCH_SPAN);
  return combineEdges(bands.map(cardEdges), {
    corner: (arriving, leaving, point) =>
      judgeCardCorner(photo, arriving, leaving, point, pixelsAMm),
    outline: (quad, edges) => judgeCardOutline(quad, edges, lead, photo, ratio),
  });
}

/** Every outline that may be the card's or its sleeve's, best first. */
export function cardCandidates(
  photo: Photo,
  sketch: Sketch,
  ratio: number,
): Candidate[] {
  const leads = findLeads(sketch, ratio);
  let candidates: Candidate[] = [];
  for (let index = 0; index < leads.length; index++) {
    if (
      index >= FEWEST_LEADS &&
      (verdictOn(candidates)?.confidence ?? 0) > SETTLED
    ) {
      break;
    }
    candidates = bestFirst(
      candidates.concat(candidatesNear(leads[index], photo, ratio)),
    );
  }
  return candidates;
}
