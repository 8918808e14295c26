'worklet';

import type {Quad} from '../../../types/geometry';
import {bestFirst, combineEdges} from '../choice/candidates';
import type {Candidate, Edge} from '../choice/candidates';
import {weigh} from '../choice/evidence';
import type {Evidence} from '../choice/evidence';
import {HOLDER_WEIGHTS} from '../choice/weights';
import type {Photo} from '../colours';
import {surprise} from '../geometry/numbers';
import {planeOf, ratioError, trueShape} from '../geometry/perspective';
import {CARD_MM} from '../geometry/sizes';
import type {Holder} from '../geometry/sizes';
import {bandsAround} from '../sides/band';
import {showsPast} from '../sides/meeting';
import {holderEdges} from './holderEdges';

const SEARCH_SPAN = {from: -9, to: 11};

function expectedOutline(card: Quad, holder: Holder): Quad {
  const plane = planeOf(card);
  const left = 0.5 - holder.width / 2 / CARD_MM.width;
  const top = 0.5 - (holder.height / 2 + holder.riseMm) / CARD_MM.height;
  const bottom = top + holder.height / CARD_MM.height;
  return [
    plane(left, top),
    plane(1 - left, top),
    plane(1 - left, bottom),
    plane(left, bottom),
  ];
}

function judgeHolderCorner(arriving: Edge, leaving: Edge): Evidence {
  const stopsShort = 1 - showsPast(arriving.trace, leaving.trace, [-9, -5]);
  return weigh({stopsShort}, HOLDER_WEIGHTS);
}

/** Outlines for the holder round a card, best first. A slab's label lies beyond the card's first side. */
export function holderCandidates(
  photo: Photo,
  card: Quad,
  holder: Holder,
): Candidate[] {
  const bands = bandsAround(
    photo,
    expectedOutline(card, holder),
    holder,
    SEARCH_SPAN,
  );
  const candidates = combineEdges(bands.map(holderEdges), {
    corner: judgeHolderCorner,
    outline: (quad, edges) => {
      const error = ratioError(
        trueShape(quad, photo),
        holder.width / holder.height,
      );
      const cues = {
        found: 1,
        offRatio: surprise(error, 0.03),
        lopsided: Math.abs(edges[1].trace.outMm - edges[3].trace.outMm),
      };
      return weigh(cues, HOLDER_WEIGHTS);
    },
  });
  return bestFirst(candidates);
}
