import type {GreyImage, Rect} from '../../types/geometry';
import {readPatch, scaleBox, wholeBox, type Box} from '../likeness/patch';
import {matchPicture, pictureOf} from '../likeness/picture';
import {boxAround, boxOf, onSameSpot} from './boxes';
import {findCandidates, type Candidate} from './candidates';
import {PRINT_DETAIL, detailAround, detailIn} from './detail';
import {CLEAR_MOTION, motionBetween} from './motion';
import {hasSameSurround, surroundOf} from './surround';

/** What is known of the booth. Every rest renews it, so a mistake does not last. */
export interface Booth {
  /** Where motion counts: the crop, or the whole frame. */
  area: Box;
  /** Where cards lie: the crop, or the place of the last card. */
  usualPlace(): Box;
  findCard(frame: GreyImage): Candidate | null;
  hasHand(frame: GreyImage, card: Candidate | null): boolean;
  /** Whether the mat all around a place is in plain sight. */
  isUnobstructed(frame: GreyImage, place: Box): boolean;
  /** A quick look that says yes only if the place is surely empty. */
  isBare(frame: GreyImage, place: Box): boolean;
  /** Takes a view that is still for a moment and has no card that can be found. */
  glimpse(frame: GreyImage): void;
  /** Takes a view at rest with no hand in it. */
  learn(frame: GreyImage, card: Box | null): void;
}

const FIRST_GUESS_SCALE = 0.6;
const BUSIER_THAN_MAT = 2;
/** A finger hides more of a card's side than this leaves. */
const UNBROKEN = 0.8;

function differIn(box: Box, a: GreyImage, b: GreyImage): boolean {
  return motionBetween(readPatch(a, box), readPatch(b, box)) > CLEAR_MOTION;
}

export function createBooth(crop: Rect | null, first: GreyImage): Booth {
  const area = crop ? boxOf(crop, first) : wholeBox(first);
  let lastCard = crop ? area : scaleBox(area, FIRST_GUESS_SCALE);
  let lastRest = first;
  let lastEmpty: GreyImage | null = null;
  let rests = 0;

  const usualPlace = () => (crop ? area : lastCard);

  function isCard(frame: GreyImage, box: Candidate): boolean {
    return (
      box.outlined ||
      (box.detail >
        PRINT_DETAIL / 2 + BUSIER_THAN_MAT * detailAround(frame, box) &&
        !(lastEmpty && matchPicture(pictureOf(lastEmpty, box), frame).same))
    );
  }

  function showsMat(frame: GreyImage, place: Box): boolean {
    return (
      detailIn(frame, place) < 0.7 * PRINT_DETAIL ||
      (lastEmpty !== null && !differIn(place, frame, lastEmpty))
    );
  }

  function isUnobstructed(frame: GreyImage, place: Box): boolean {
    return [lastRest, lastEmpty].some(
      view => view && hasSameSurround(frame, view, place),
    );
  }

  function hasHand(frame: GreyImage, card: Candidate | null): boolean {
    // Fingers can hide half an outline, so the usual place is watched too.
    const usual = usualPlace();
    const elsewhere = card && !crop && !onSameSpot(card, usual);
    const watched = elsewhere ? card : boxAround(card ?? usual, usual, frame);
    const outline = card && card.traced > UNBROKEN ? card : undefined;
    const reachesIn = (view: GreyImage, earlier: GreyImage) =>
      surroundOf(view, earlier, watched, outline) === 'hand';
    return (
      reachesIn(frame, lastRest) &&
      // What was there while the booth stood empty belongs to the table.
      !(
        card &&
        lastEmpty &&
        surroundOf(frame, lastEmpty, watched) === 'clear'
      ) &&
      // The hand may be the one in the opening view, which nothing vouches for.
      !(!card && rests < 2 && reachesIn(lastRest, frame))
    );
  }

  return {
    area,
    usualPlace,
    hasHand,
    findCard(frame) {
      const candidates = findCandidates(frame, area, usualPlace());
      const likeliest = candidates.find(candidate => isCard(frame, candidate));
      if (!likeliest || differIn(likeliest, frame, lastRest)) {
        return likeliest ?? null;
      }
      // Of several things in view, the card is the one that has just come.
      const newcomer = candidates.find(
        box =>
          box.outlined &&
          !onSameSpot(box, likeliest) &&
          differIn(box, frame, lastRest),
      );
      return newcomer ?? likeliest;
    },
    isUnobstructed,
    isBare: (frame, place) =>
      showsMat(frame, place) && isUnobstructed(frame, place),
    glimpse(frame) {
      if (showsMat(frame, lastCard) || !hasHand(frame, null)) {
        lastEmpty = frame;
      }
    },
    learn(frame, card) {
      rests++;
      lastRest = frame;
      lastCard = card ?? lastCard;
      lastEmpty = card ? lastEmpty : frame;
    },
  };
}
