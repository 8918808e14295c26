'worklet';

import {startAt} from '../../../rules/layout/quads';
import type {Quad, Size} from '../../../types/geometry';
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

function misfit(photo: Photo, quad: Quad, {width, height}: Size): number {
  return ratioError(trueShape(quad, photo), width / height);
}

function candidatesNear(
  photo: Photo,
  expected: Quad,
  holder: Holder,
  isBoldest: boolean,
): Candidate[] {
  const bands = bandsAround(photo, expected, holder, SEARCH_SPAN);
  return combineEdges(bands.map(holderEdges), {
    corner: judgeHolderCorner,
    outline: (quad, edges) => {
      const cues = {
        found: 1,
        isBoldest: Number(isBoldest),
        offRatio: surprise(misfit(photo, quad, holder), 0.03),
        lopsided: Math.abs(edges[1].trace.outMm - edges[3].trace.outMm),
      };
      return weigh(cues, HOLDER_WEIGHTS);
    },
  });
}

/** Outlines for the holder round a card, best first. A slab's label lies beyond the card's first side. */
export function holdersAround(
  photo: Photo,
  card: Quad,
  holder: Holder,
): Candidate[] {
  return bestFirst(
    candidatesNear(photo, expectedOutline(card, holder), holder, false),
  );
}

/** The boldest outline in a photo may be the card, either way up, or the holder itself. */
export function holderCandidates(
  photo: Photo,
  boldest: Quad,
  holder: Holder,
): Candidate[] {
  const waysUp = holder.riseMm > 0 ? [boldest, startAt(boldest, 2)] : [boldest];
  const isHolderShaped =
    misfit(photo, boldest, holder) < misfit(photo, boldest, CARD_MM);
  return bestFirst(
    waysUp
      .flatMap(card => holdersAround(photo, card, holder))
      .concat(
        isHolderShaped ? candidatesNear(photo, boldest, holder, true) : [],
      ),
  );
}
