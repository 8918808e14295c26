import type {GreyImage} from '../../types/geometry';
import {readPatch, type Box} from '../likeness/patch';
import {CLEAR_MOTION, motionBetween} from './motion';

/** Watches a card from the moment the shutter opens. */
export interface Exposure {
  follow(frame: GreyImage): void;
  /** The card moved or was covered, if only for a sample. */
  moved(): boolean;
  /** It did so too soon for the cause to be a tap on Retake Last. */
  movedAtOnce(): boolean;
}

const AT_ONCE_SAMPLES = 5;

export function watchExposure(start: GreyImage, card: Box): Exposure {
  const view = readPatch(start, card);
  let calmSamples = 0;
  let moved = false;

  return {
    follow(frame) {
      moved ||= motionBetween(readPatch(frame, card), view) > CLEAR_MOTION;
      calmSamples += moved ? 0 : 1;
    },
    moved: () => moved,
    movedAtOnce: () => moved && calmSamples < AT_ONCE_SAMPLES,
  };
}
