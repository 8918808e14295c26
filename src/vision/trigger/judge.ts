import type {GreyImage} from '../../types/geometry';
import type {Box} from '../likeness/patch';
import {matchPicture, pictureOf, type Picture} from '../likeness/picture';
import type {Booth} from './booth';
import {onSameSpot} from './boxes';
import type {Candidate} from './candidates';

type Verdict = 'newCard' | 'sameCard' | 'noCard';

/** Knows which card was shot last, and so whether what lies there is due a shot. */
interface Judge {
  /** Takes every sample from the start of a motion to the verdict on it. */
  follow(frame: GreyImage, stillSamples: number): void;
  /** The card of the present rest. */
  cardIn(frame: GreyImage): Candidate | null;
  /** The same, if it has already been found. */
  surveyedCard(): Box | null;
  verdictOn(frame: GreyImage): Verdict;
  /** `obscured` if fingers or blur may hide part of the card. */
  markShot(frame: GreyImage, card: Box | null, obscured?: boolean): void;
  forgetShot(): void;
}

/** A card under fingers still correlates this well; the mat or its other side does not. */
const RESEMBLANCE = 0.4;
/** Finding the card ahead of the verdict spreads the work over two samples. */
const SURVEY_SAMPLE = 2;

export function createJudge(booth: Booth): Judge {
  // Forgotten once its card is seen to leave, so that a copy of it is shot.
  let shot: {card: Box; picture: Picture; obscured: boolean} | null = null;
  let survey: {frame: GreyImage; card: Candidate | null} | null = null;

  function cardIn(frame: GreyImage): Candidate | null {
    // A card that was missed gets another look, as focus may have settled since.
    if (!survey || (!survey.card && survey.frame !== frame)) {
      survey = {frame, card: booth.findCard(frame)};
    }
    return survey.card;
  }

  function markShot(frame: GreyImage, seen: Box | null, obscured = false) {
    const card = seen ?? booth.usualPlace();
    shot = {card, picture: pictureOf(frame, card), obscured};
  }

  function noticeEmptyBooth(frame: GreyImage) {
    if (shot && matchPicture(shot.picture, frame).correlation > RESEMBLANCE) {
      return;
    }
    if (shot && booth.isUnobstructed(frame, shot.card)) {
      shot = null;
    }
    booth.glimpse(frame);
  }

  return {
    cardIn,
    surveyedCard: () => survey?.card ?? null,
    markShot,
    follow(frame, stillSamples) {
      if (stillSamples === 0) {
        survey = null;
      }
      if (
        stillSamples < SURVEY_SAMPLE &&
        shot &&
        booth.isBare(frame, shot.card)
      ) {
        shot = null;
      }
      if (stillSamples === SURVEY_SAMPLE && !cardIn(frame)) {
        noticeEmptyBooth(frame);
      }
    },
    verdictOn(frame) {
      const card = cardIn(frame);
      if (shot && (!card || onSameSpot(card, shot.card))) {
        const {same, correlation} = matchPicture(shot.picture, frame);
        if (same || (shot.obscured && correlation > RESEMBLANCE)) {
          booth.learn(frame, card ?? shot.card);
          // Follow the card, or small nudges would add up to a new one.
          markShot(frame, card ?? shot.card);
          return 'sameCard';
        }
      }
      shot = null;
      booth.learn(frame, card);
      return card ? 'newCard' : 'noCard';
    },
    forgetShot() {
      shot = null;
    },
  };
}
