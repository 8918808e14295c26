'worklet';

import type {Edge} from '../choice/candidates';
import {weigh} from '../choice/evidence';
import {CARD_WEIGHTS, SLEEVE_SHIFTS} from '../choice/weights';
import {COLOUR_NOISE, hueGap} from '../colours';
import type {Colour} from '../colours';
import type {Band} from '../sides/band';
import {flank, flankColour, flankGap, patchiness} from '../sides/flanks';
import {solidity} from '../sides/solidity';
import {findTraces} from '../sides/traces';
import {cleanBorder, neighboursOf} from './neighbours';

/** Far enough out to be clear of a sleeve and of most shadows. */
const GROUND_MM = 8;

export interface CardEdge extends Edge {
  inside: Colour;
  outside: Colour;
  borderMm: number;
}

/** Each straight edge in a band, with how likely it is, taken alone, to be the card's. */
export function cardEdges(band: Band): CardEdge[] {
  const traces = findTraces(band);
  const solidities = traces.map(trace => solidity(band, trace, traces));
  const clearMm = Math.max(1, 2 * band.rowMm);
  return traces.map(trace => {
    const outer = flank(band, trace, clearMm);
    const ground = flank(band, trace, GROUND_MM);
    const inside = flankColour(band, flank(band, trace, -clearMm));
    const outside = flankColour(band, outer);
    const clutter =
      patchiness(band, flank(band, trace, -1.3)) +
      flankGap(band, flank(band, trace, -0.9), flank(band, trace, -1.7));
    const near = neighboursOf(trace, traces, solidities);
    const cues = {
      hueChanges: Math.log(1 + hueGap(inside, outside) / COLOUR_NOISE),
      hueChangesOutside: Math.log(
        1 + hueGap(outside, flankColour(band, ground)) / COLOUR_NOISE,
      ),
      patchyOutside: Math.log(
        patchiness(band, outer) / patchiness(band, ground),
      ),
      cleanBorder: cleanBorder(trace, traces, clutter),
      frameInside: near.frameInside,
      frameDeepInside: near.frameDeepInside,
      boldJustInside: near.boldJustInside,
      edgesInside: near.edgesInside,
      edgeJustOutside: near.edgeJustOutside,
      edgeOutside: near.edgeOutside,
    };
    const evidence = weigh(cues, CARD_WEIGHTS, SLEEVE_SHIFTS);
    return {trace, inside, outside, borderMm: near.borderMm, evidence};
  });
}
