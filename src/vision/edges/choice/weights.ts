'worklet';

// Log-odds for each unit of a cue.

export const CARD_WEIGHTS = {
  // One edge
  hueChanges: 0.47, // in a way that a shadow cannot explain
  hueChangesOutside: -0.47, // so the ground starts farther out
  patchyOutside: -0.38, // more than the ground is, as print would be
  cleanBorder: 1.25,
  frameInside: 1.1,
  frameDeepInside: 0, // counts only for a sleeve
  boldJustInside: -0.52, // so this is a halo or a thin shadow
  edgesInside: -0.29,
  edgeJustOutside: 0.48,
  edgeOutside: -0.52, // a border's width away, so this may be the frame

  // One corner
  stopsShort: -2.11,
  overshoots: -1.17,
  rounded: 1.95,
  hollow: -1.14, // ground shows where a card would cover it
  coloursDiffer: -0.94,
  widthsDiffer: -0.66,
  strengthsDiffer: -0.52,

  // The whole outline
  found: 7.54,
  offRatio: -2.65,
  sheared: -1.16,
  partOfLarger: -0.62,
  spills: -1.05, // its lead's lines go on past the corners
  blank: -1.51,
};

/** Added to the card's weights to read an outline as a sleeve: square, wider, and with nothing outside it. */
export const SLEEVE_SHIFTS = {
  frameDeepInside: 1.32,
  edgeJustOutside: -1.61,
  edgeOutside: -1.53,
  rounded: -1.82,
  widthsDiffer: 0.9,
  found: -2.83,
};

export const HOLDER_WEIGHTS = {
  // One edge
  unbroken: 3.17,
  misplaced: -0.72, // from where the card says that it should be
  askew: -1.45,
  gleams: 0.35,
  edgeOutside: -4.52,

  // One corner
  stopsShort: -1.69,

  // The whole outline
  found: -0.03,
  isBoldest: -1.63, // it stood out more than the card in it
  offRatio: -2.33,
  lopsided: -0.83, // the card is not midway between its sides
};
