'worklet';

import type {GreyImage} from '../../types/geometry';
import {align, travel} from './align';
import {artworkDisagreement} from './artwork';
import {readPatch, scaleBox, type Box, type Patch} from './patch';
import {measureTiles, quantile, type Tile} from './tiles';

/** What a card's face looked like, and where it lay. */
export interface Picture {
  patch: Patch;
  box: Box;
}

interface Match {
  same: boolean;
  /** Up to 1. Fronts that share a layout score high too. */
  correlation: number;
  /** How far the picture has moved, in pixels. */
  moved: number;
}

/** Leaves out the mat and the border, which every card shares. */
const FACE_SHARE = 0.8;
/** Glare spoils a few tiles, whereas other artwork changes about half. */
const TRUSTED_TILES = 0.75;
const MAX_DISAGREEMENT = 0.25;
const MIN_CORRELATION = 0.6;

function correlationWithin(tiles: Tile[]): number {
  let covariance = 0;
  let varianceA = 1;
  let varianceB = 1;
  for (const tile of tiles) {
    covariance += tile.covariance;
    varianceA += tile.contrastA * tile.contrastA;
    varianceB += tile.contrastB * tile.contrastB;
  }
  return covariance / Math.sqrt(varianceA * varianceB);
}

export function pictureOf(softImage: GreyImage, card: Box): Picture {
  const box = scaleBox(card, FACE_SHARE);
  return {box, patch: readPatch(softImage, box)};
}

/** Looks for a picture near where it lay, whatever the light is now. */
export function matchPicture(picture: Picture, softImage: GreyImage): Match {
  const box = align(picture.patch, softImage, picture.box);
  const seen = readPatch(softImage, box);
  const tiles = measureTiles(picture.patch, seen);
  const correlation = correlationWithin(tiles);
  const disagreement = quantile(
    tiles.map(tile => artworkDisagreement(picture.patch, seen, tile)),
    TRUSTED_TILES,
  );
  return {
    same: correlation > MIN_CORRELATION && disagreement < MAX_DISAGREEMENT,
    correlation,
    moved: travel(picture.box, box),
  };
}
