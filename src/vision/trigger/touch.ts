import type {GreyImage} from '../../types/geometry';
import {matchPicture, pictureOf} from '../likeness/picture';
import type {Booth} from './booth';

/** Tells a card that was touched from one that was only shaken or lit anew. */
export interface TouchWatch {
  /** Takes each sample that shows motion. */
  follow(frame: GreyImage): void;
  /** A hand came, or the card left. */
  handled(): boolean;
  /** It was handled, or at rest it lies elsewhere or is another card. */
  touched(frame: GreyImage): boolean;
}

const MIN_DISPLACEMENT_PIXELS = 1.5;

export function watchForTouch(booth: Booth, start: GreyImage): TouchWatch {
  const place = booth.usualPlace();
  let handled = false;

  function isDisplaced(frame: GreyImage): boolean {
    const {same, moved} = matchPicture(pictureOf(start, place), frame);
    return !same || moved > MIN_DISPLACEMENT_PIXELS;
  }

  return {
    follow(frame) {
      handled ||= booth.hasHand(frame, null) || booth.isBare(frame, place);
    },
    handled: () => handled,
    touched: frame => handled || isDisplaced(frame),
  };
}
