'worklet';

import type {Band} from './band';
import type {Edge} from './candidates';
import type {Colour} from './colours';
import {weigh} from './evidence';
import {flank, flankColour, flankGap, patchiness} from './flanks';
import {degree} from './numbers';
import {findTraces} from './traces';
import type {Trace} from './traces';
import {CARD_WEIGHTS} from './weights';

/** About the noise in a colour gap, added so that a ratio of two tiny gaps means nothing. */
const NOISE = 10;

export interface CardEdge extends Edge {
  inside: Colour;
  outside: Colour;
  borderMm: number;
}

export function sharpness(band: Band, trace: Trace): number {
  const wide = flankGap(
    band,
    flank(band, trace, -4 * band.rowMm),
    flank(band, trace, 4 * band.rowMm),
  );
  return Math.min(1, trace.strength / (wide + 1));
}

export function endless({shows}: Trace): number {
  const last = shows.length - 1;
  return (shows[0] + shows[1] + shows[last - 1] + shows[last]) / 4;
}

function hueGap(a: Colour, b: Colour): number {
  const dim = (a[0] + 50) / (b[0] + 50);
  return (
    (Math.abs(a[1] - b[1] * dim) + Math.abs(a[2] - b[2] * dim)) /
    Math.max(1, dim)
  );
}

export function cardEdges(band: Band): CardEdge[] {
  const traces = findTraces(band);
  const sharp = traces.map(trace => sharpness(band, trace));
  const solid = traces.map(
    (trace, index) =>
      degree(trace.unbroken, 0.4, 0.9) *
      degree(sharp[index], 0.25, 0.55) *
      (1 - 0.8 * endless(trace)) *
      (traces.some(
        other =>
          Math.abs(other.course.row - trace.course.row) < 4.5 &&
          other.unbroken > 0.6 &&
          other.strength > 2.5 * trace.strength,
      )
        ? 0
        : 1),
  );
  const boldest = traces.reduce(
    (a, b) =>
      b.unbroken ** 3 * Math.sqrt(b.strength) >
      a.unbroken ** 3 * Math.sqrt(a.strength)
        ? b
        : a,
    traces[0],
  );
  const bordered = traces.map(trace => {
    const mid = flank(band, trace, -1.3);
    const rough =
      patchiness(band, mid) +
      flankGap(band, flank(band, trace, -0.9), flank(band, trace, -1.7));
    return Math.max(
      ...traces.map(
        other =>
          (degree(other.unbroken, 0.2, 0.7) *
            degree(Math.abs(other.driftMm - trace.driftMm), 2, 0.7) *
            degree(Math.abs(other.outMm - trace.outMm + 3), 1.6, 0.9) *
            other.strength) /
          (other.strength + rough + 10),
      ),
    );
  });
  return traces.map((trace, index) => {
    let isFrame = 0,
      sleeved = 0;
    const inner = flank(band, trace, -Math.max(1, 2 * band.rowMm));
    const deeper = flank(band, trace, -1.7);
    const outer = flank(band, trace, Math.max(1, 2 * band.rowMm));
    const ground = flank(band, trace, 8);
    const inside = flankColour(band, inner);
    const outside = flankColour(band, outer);
    const groundColour = flankColour(band, ground);
    let framed = 0,
      framedFar = 0,
      rimOutside = 0,
      borderOutside = 0,
      farOutside = 0,
      boldOutside = 0,
      echoIn = 0,
      echoOut = 0,
      borderMm = 9,
      anyInside = 0;
    traces.forEach((other, o) => {
      if (other === trace) return;
      const away = other.outMm - trace.outMm;
      const share = other.strength / (other.strength + trace.strength);
      const parallel = degree(Math.abs(other.driftMm - trace.driftMm), 2, 0.5);
      if (away < 0) {
        const q = other.unbroken * Math.min(1, 3 * share) * parallel;
        framed = Math.max(framed, q * degree(Math.abs(away + 3), 1.6, 0.8));
        framedFar = Math.max(framedFar, q * degree(-away, 4.2, 5));
        echoIn = Math.max(
          echoIn,
          other.unbroken * share * degree(-away, 2, 1.2),
        );
        anyInside += solid[o];
        sleeved = Math.max(
          sleeved,
          bordered[o] * other.unbroken * degree(share, 0.2, 0.7),
        );
        if (q > 0.45 && away < -1.2) borderMm = Math.min(borderMm, -away);
      } else {
        const q = solid[o] * parallel;
        isFrame = Math.max(
          isFrame,
          bordered[o] *
            degree(other.unbroken, 0.2, 0.7) *
            degree(Math.abs(away - 3), 1.6, 0.9),
        );
        rimOutside = Math.max(rimOutside, q * degree(away, 2.4, 1.8));
        borderOutside = Math.max(
          borderOutside,
          q * degree(away, 1.8, 2.4) * degree(away, 5, 4),
        );
        farOutside = Math.max(farOutside, q * degree(away, 4, 5));
        boldOutside = Math.max(
          boldOutside,
          solid[o] *
            degree(Math.log(other.strength), 2.5, 5) *
            degree(away, 1, 2),
        );
        echoOut = Math.max(
          echoOut,
          other.unbroken * share * degree(away, 2, 1.2),
        );
      }
    });
    const cues = {
      unbroken: trace.unbroken - 1,
      strength: Math.log(trace.strength / 100),
      faint: NOISE / trace.strength,
      wobble: trace.wobble,
      sharp: sharp[index] - 1,
      soft: degree(sharp[index] / sharp[traces.indexOf(boldest)], 0.8, 0.4),
      solid: solid[index] - 1,
      endless: endless(trace),
      askew: Math.min(3, Math.abs(trace.driftMm - boldest.driftMm)),
      contrast: Math.log((flankGap(band, inner, outer) + NOISE) / 100),
      hueContrast: Math.log(1 + hueGap(inside, outside) / NOISE),
      hueUnlikeGround: Math.log(1 + hueGap(inside, groundColour) / NOISE),
      hueOutside: Math.log(1 + hueGap(outside, groundColour) / NOISE),
      unlikeGround: Math.log((flankGap(band, inner, ground) + NOISE) / 100),
      groundChanges: Math.log(1 + flankGap(band, outer, ground) / NOISE),
      patchyBorder: Math.log(1 + patchiness(band, inner) / NOISE),
      patchyOutside: Math.log(
        (patchiness(band, outer) + NOISE) / (patchiness(band, ground) + NOISE),
      ),
      thinBorder: Math.log(1 + flankGap(band, inner, deeper) / NOISE),
      shadeLike:
        degree(inside[0] / outside[0], 0.5, 0.65) *
        degree(inside[0] / outside[0], 1, 0.95) *
        degree(hueGap(inside, outside), 40, 15),
      darkOutside:
        degree(outside[0] / groundColour[0], 1, 0.6) *
        degree(inside[0] / outside[0], 1, 1.2),
      bordered: bordered[index],
      isFrame,
      sleeved,
      framed,
      framedFar,
      rimOutside,
      borderOutside,
      farOutside,
      boldOutside,
      echoIn,
      echoOut,
      anyInside,
      withinLead: degree(trace.outMm, -0.5, -4),
      beyondLead: degree(trace.outMm, 3, 10),
    };
    return {
      trace,
      band,
      inside,
      outside,
      borderMm,
      evidence: weigh(cues, CARD_WEIGHTS),
    };
  });
}
