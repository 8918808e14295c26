'worklet';

// Log-odds for each unit of a cue.

export const CARD_WEIGHTS = {
  // One edge
  solid: 0.5, // unbroken, sharp, and no longer than the card
  hueChanges: 0.4, // in a way that a shadow cannot explain
  hueChangesOutside: -0.4, // so the ground starts farther out
  patchyOutside: -0.3, // more than the ground is, as print would be
  cleanBorder: 1.3,
  frameInside: 1,
  frameDeepInside: 0.5,
  boldJustInside: -0.7, // so this is a halo or a thin shadow
  edgesInside: -0.5,
  edgeJustOutside: 0.3,
  edgeOutside: -0.4, // a border's width away, so this may be the frame

  // One corner
  stopsShort: -1.7,
  overshoots: -1.1,
  rounded: 2,
  hollow: -1.6, // ground shows where a card would cover it
  coloursDiffer: -0.9,
  widthsDiffer: -0.6,
  strengthsDiffer: -0.5,

  // The whole outline
  found: 5,
  offRatio: -2.4,
  sheared: -1.1,
  partOfLarger: -0.5,
  spills: -0.7, // its lead's lines go on past the corners
  blank: -0.7,
};

/** Added to the card's weights to read an outline as a sleeve: square, wider, and with nothing outside it. */
export const SLEEVE_SHIFTS = {
  frameDeepInside: 0.7,
  edgeJustOutside: -1.9,
  edgeOutside: -1.3,
  rounded: -2.2,
  widthsDiffer: 1,
  found: -1,
};

export const HOLDER_WEIGHTS = {
  // One edge
  unbroken: 2.5,
  misplaced: -0.65, // from where the card says that it should be
  askew: -1,
  gleams: 0.9,
  changesOutside: -0.5,
  edgeOutside: -2.3,

  // One corner
  stopsShort: -1.7,
  overshoots: -1.5,

  // The whole outline
  found: 6,
  offRatio: -1.8,
  lopsided: -0.8, // the card is not midway between its sides
};
