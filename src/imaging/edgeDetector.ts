import {SHAPE_RATIOS} from '../rules/cardShapes';
import type {CardShape, Quad} from '../types/geometry';
import {threads} from './threads/threads';

export interface EdgeDetector {
  /** The card's outline, or null when it is not sure of one. */
  detect(imagePath: string, shape: CardShape): Promise<Quad | null>;
}

export const edgeDetector: EdgeDetector = {
  detect: (imagePath, shape) =>
    threads.run(tasks => tasks.detect(imagePath, SHAPE_RATIOS[shape])),
};
