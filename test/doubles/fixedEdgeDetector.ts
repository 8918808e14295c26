import type {EdgeDetector} from '../../src/imaging/edgeDetector';
import type {Quad} from '../../src/types/geometry';

/** Stands in for the module `src/imaging/edgeDetector`. */
export function fixedEdgeDetector(outline: Quad | null): {
  edgeDetector: EdgeDetector;
} {
  return {edgeDetector: {detect: async () => outline}};
}
