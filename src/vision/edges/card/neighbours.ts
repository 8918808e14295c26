'worklet';

import {degree} from '../geometry/numbers';
import {parallelism} from '../sides/solidity';
import type {Trace} from '../sides/traces';

/** Most games and sports print a border about this wide. */
const BORDER_MM = 3;
const NO_BORDER_MM = 9;

/** What the other edges on a side say about one of them. Each but `borderMm` is 0 when there is no such edge. */
interface Neighbours {
  /** How far in the nearest plain line lies. */
  borderMm: number;
  frameInside: number;
  frameDeepInside: number;
  boldJustInside: number;
  edgesInside: number;
  edgeJustOutside: number;
  edgeOutside: number;
}

export function neighboursOf(
  trace: Trace,
  traces: Trace[],
  solidities: number[],
): Neighbours {
  const seen = {
    borderMm: NO_BORDER_MM,
    frameInside: 0,
    frameDeepInside: 0,
    boldJustInside: 0,
    edgesInside: 0,
    edgeJustOutside: 0,
    edgeOutside: 0,
  };
  traces.forEach((other, index) => {
    const mm = Math.abs(other.outMm - trace.outMm);
    if (other.outMm < trace.outMm) {
      const boldness = other.strength / (other.strength + trace.strength);
      const plain =
        other.unbroken * Math.min(1, 3 * boldness) * parallelism(trace, other);
      seen.frameInside = Math.max(
        seen.frameInside,
        plain * degree(Math.abs(mm - BORDER_MM), 1.6, 0.8),
      );
      seen.frameDeepInside = Math.max(
        seen.frameDeepInside,
        plain * degree(mm, 4.2, 5),
      );
      seen.boldJustInside = Math.max(
        seen.boldJustInside,
        other.unbroken * boldness * degree(mm, 2, 1.2),
      );
      seen.edgesInside += solidities[index];
      if (plain > 0.45 && mm > 1.2) {
        seen.borderMm = Math.min(seen.borderMm, mm);
      }
    } else if (other !== trace) {
      const solid = solidities[index] * parallelism(trace, other);
      const close = degree(mm, 2.4, 1.8);
      seen.edgeJustOutside = Math.max(seen.edgeJustOutside, solid * close);
      seen.edgeOutside = Math.max(
        seen.edgeOutside,
        solid * (1 - close) * degree(mm, 5, 4),
      );
    }
  });
  return seen;
}

/** How clearly a frame stands out, a border's width inside, against the `clutter` between it and the trace. */
export function cleanBorder(
  trace: Trace,
  traces: Trace[],
  clutter: number,
): number {
  return traces.reduce((cleanest, frame) => {
    const placed = degree(
      Math.abs(trace.outMm - frame.outMm - BORDER_MM),
      1.6,
      0.9,
    );
    const clear = frame.strength / (frame.strength + clutter);
    return Math.max(
      cleanest,
      placed *
        clear *
        degree(frame.unbroken, 0.2, 0.7) *
        parallelism(trace, frame),
    );
  }, 0);
}
