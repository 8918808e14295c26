'worklet';

import type {Edge} from '../choice/candidates';
import {weigh} from '../choice/evidence';
import {HOLDER_WEIGHTS} from '../choice/weights';
import {degree} from '../geometry/numbers';
import type {Band} from '../sides/band';
import {flank, flankColour} from '../sides/flanks';
import {parallelism, solidity} from '../sides/solidity';
import {findTraces} from '../sides/traces';

/** Clear plastic has no border to go by. Its rim is the outermost of several thin bright lines. */
export function holderEdges(band: Band): Edge[] {
  const traces = findTraces(band);
  const solidities = traces.map(
    trace => solidity(band, trace, traces) * degree(trace.strength, 5, 40),
  );
  return traces.map(trace => {
    const outer = flank(band, trace, 1.2);
    const gleam =
      flankColour(band, flank(band, trace, -0.6))[0] -
      flankColour(band, outer)[0];
    const cues = {
      unbroken: trace.unbroken,
      misplaced: (trace.outMm / 3) ** 2,
      askew: Math.abs(trace.driftMm),
      gleams: degree(gleam, -30, 30),
      edgeOutside: traces.reduce(
        (most, other, index) =>
          Math.max(
            most,
            solidities[index] *
              parallelism(trace, other) *
              degree(other.outMm - trace.outMm, 0, 2),
          ),
        0,
      ),
    };
    return {trace, evidence: weigh(cues, HOLDER_WEIGHTS)};
  });
}
