import type {Edge} from './edges';

/** A straight run of edges. Distances count from REACH pixels before the frame's middle. */
export interface Line {
  offset: number;
  /** How many pixels of the line have an edge, up to each place along it. */
  seen: Uint8Array;
}

/** More than half the diagonal of a sample. */
export const REACH = 92;
const LINES_EACH_WAY = 6;
const MIN_ALIGNMENT = Math.cos(0.3);

function strongestLines(edges: Edge[], normal: number, along: number): Line[] {
  const [normalX, normalY] = [Math.cos(normal), Math.sin(normal)];
  const [alongX, alongY] = [Math.cos(along), Math.sin(along)];
  const votes = new Float32Array(2 * REACH);
  const places: number[][] = new Array(2 * REACH);
  edges.forEach(({x, y, weight}) => {
    const offset = (x * normalX + y * normalY + REACH + 0.5) | 0;
    votes[offset] += weight;
    (places[offset] ??= []).push((x * alongX + y * alongY + REACH + 0.5) | 0);
  });

  const peaks: number[] = [];
  places.forEach((_, at) => {
    if (votes[at] > votes[at - 1] && votes[at] >= votes[at + 1]) {
      peaks.push(at);
    }
  });
  const around = (at: number) => votes[at - 1] + votes[at] + votes[at + 1];
  return peaks
    .sort((a, b) => around(b) - around(a))
    .slice(0, LINES_EACH_WAY)
    .map(offset => {
      const seen = new Uint8Array(2 * REACH);
      for (let near = offset - 1; near <= offset + 1; near++) {
        // Edges are found on every other row, so each stands for two pixels.
        places[near]?.forEach(place => {
          seen[place] = seen[place + 1] = 1;
        });
      }
      for (let place = 0, total = 0; place < 2 * REACH; place++) {
        seen[place] = total += seen[place];
      }
      return {offset, seen};
    });
}

/** Lines across the `normal` direction. Each gets brighter one way only, which a weave does not. */
export function findLines(
  edges: Edge[],
  normal: number,
  along: number,
): Line[] {
  const brightening: Edge[] = [];
  const darkening: Edge[] = [];
  edges.forEach(edge => {
    const alignment = Math.cos(edge.direction - normal);
    if (alignment > MIN_ALIGNMENT) {
      brightening.push(edge);
    } else if (alignment < -MIN_ALIGNMENT) {
      darkening.push(edge);
    }
  });
  return [brightening, darkening].flatMap(side =>
    strongestLines(side, normal, along),
  );
}
