import {box, fill, type Pen} from './canvas';
import {cardPicture} from './cards/cardPicture';
import {FINGERTIP, handPicture} from './handPicture';
import {seededRandom} from './random';
import type {Face} from './types';

export const VIEW = {width: 1200, height: 1600};

/** In pixels from the middle of the view. */
export interface Offset {
  x: number;
  y: number;
}

export interface Pose extends Offset {
  /** In radians, clockwise. */
  turn: number;
}

export interface LaidCard {
  face: Face;
  picture: HTMLCanvasElement;
  pose: Pose;
  /** From 1 when it lies flat to 0 when it stands on its edge. */
  flatness: number;
}

export interface Scene {
  card: LaidCard | null;
  fingertip: Offset | null;
  /** How far bumps have shifted the whole picture. */
  drift: Offset;
}

const MAT = '#d6d2c9';
const hand = handPicture();

/** No two sides land in quite the same place. */
export function laidCard(face: Face): LaidCard {
  const random = seededRandom(face.side === 'front' ? face.card : -face.card);
  return {
    face,
    picture: cardPicture(face),
    pose: {x: random(-8, 8), y: random(-8, 8), turn: random(-0.012, 0.012)},
    flatness: 1,
  };
}

export function sceneWith(face: Face): Scene {
  return {card: laidCard(face), fingertip: null, drift: {x: 0, y: 0}};
}

export function drawScene(pen: Pen, {card, fingertip, drift}: Scene) {
  fill(pen, box(0, 0, VIEW.width, VIEW.height), MAT);
  pen.translate(
    Math.round(VIEW.width / 2 + drift.x),
    Math.round(VIEW.height / 2 + drift.y),
  );
  if (card) {
    const {picture, pose, flatness} = card;
    pen.save();
    pen.translate(pose.x, pose.y);
    pen.rotate(pose.turn);
    pen.scale(flatness, 1 + 0.08 * (1 - flatness));
    pen.drawImage(picture, -picture.width / 2, -picture.height / 2);
    pen.restore();
  }
  if (fingertip) {
    // On whole pixels it needs no resampling, which is slow without a GPU.
    pen.drawImage(
      hand,
      Math.round(fingertip.x - FINGERTIP.x),
      Math.round(fingertip.y - FINGERTIP.y),
    );
  }
  pen.resetTransform();
}
