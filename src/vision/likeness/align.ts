'worklet';

import type {GreyImage} from '../../types/geometry';
import {
  COLUMNS,
  ROWS,
  readPatch,
  scaleBox,
  shiftBox,
  type Box,
  type Patch,
} from './patch';
import {TILE_COLUMNS, TILE_ROWS, measureTiles} from './tiles';

/** How far a picture is looked for, in cells: about 9 mm on a card. */
const REACH = 4;
const MAX_REFINEMENTS = 6;
const SETTLED_PIXELS = 0.1;
/** In grey levels. It keeps the noise on a plain tile from steering. */
const CONTRAST_FLOOR = 4;

/** Of every other whole-cell shift, the one that correlates best on every fifth cell. */
function roughlyAlign(wanted: Patch, image: GreyImage, box: Box): Box {
  const wide = readPatch(image, box, REACH);
  const wideColumns = COLUMNS + 2 * REACH;
  const greys: number[] = [];
  const places: number[] = [];
  let wantedSum = 0;
  for (let cell = 0; cell < wanted.length; cell += 5) {
    greys.push(wanted[cell]);
    places.push(cell + Math.floor(cell / COLUMNS) * 2 * REACH);
    wantedSum += wanted[cell];
  }
  const count = greys.length;
  let best = {score: 0, across: REACH, down: REACH};
  for (let down = 0; down <= 2 * REACH; down++) {
    for (let across = down % 2; across <= 2 * REACH; across += 2) {
      const offset = down * wideColumns + across;
      let sum = 0;
      let squares = 0;
      let products = 0;
      for (let i = 0; i < count; i++) {
        const grey = wide[places[i] + offset];
        sum += grey;
        squares += grey * grey;
        products += grey * greys[i];
      }
      const score =
        (count * products - sum * wantedSum) /
        Math.sqrt(count * squares - sum * sum + 1);
      if (score > best.score) {
        best = {score, across, down};
      }
    }
  }
  return shiftBox(
    box,
    ((best.across - REACH) * box.width) / COLUMNS,
    ((best.down - REACH) * box.height) / ROWS,
  );
}

/**
 * One Lucas-Kanade step. About a box's centre, shift, turn and growth hardly
 * affect each other, so each is solved alone.
 */
function refine(wanted: Patch, image: GreyImage, box: Box): Box {
  const seen = readPatch(image, box);
  const cellWidth = box.width / COLUMNS;
  const cellHeight = box.height / ROWS;
  const pull = {across: 0, down: 0, turn: 0, growth: 0};
  const weight = {across: 1e-6, down: 1e-6, turn: 1e-6, growth: 1e-6};
  for (const tile of measureTiles(wanted, seen)) {
    const scaleA = 1 / (tile.contrastA + CONTRAST_FLOOR);
    const scaleB = 1 / (tile.contrastB + CONTRAST_FLOOR);
    const lastColumn = tile.column + TILE_COLUMNS - 1;
    for (let row = tile.row + 1; row < tile.row + TILE_ROWS - 1; row++) {
      const y = (row + 0.5 - ROWS / 2) * cellHeight;
      for (
        let column = tile.column + 1 + (row % 2);
        column < lastColumn;
        column += 2
      ) {
        const x = (column + 0.5 - COLUMNS / 2) * cellWidth;
        const at = row * COLUMNS + column;
        const error =
          (wanted[at] - tile.meanA) * scaleA - (seen[at] - tile.meanB) * scaleB;
        const across =
          ((wanted[at + 1] - wanted[at - 1]) * scaleA) / (2 * cellWidth);
        const down =
          ((wanted[at + COLUMNS] - wanted[at - COLUMNS]) * scaleA) /
          (2 * cellHeight);
        const turn = x * down - y * across;
        const growth = x * across + y * down;
        pull.across += across * error;
        pull.down += down * error;
        pull.turn += turn * error;
        pull.growth += growth * error;
        weight.across += across * across;
        weight.down += down * down;
        weight.turn += turn * turn;
        weight.growth += growth * growth;
      }
    }
  }
  const shifted = shiftBox(
    box,
    pull.across / weight.across,
    pull.down / weight.down,
  );
  return {
    ...scaleBox(shifted, 1 + pull.growth / weight.growth),
    angle: box.angle + pull.turn / weight.turn,
  };
}

/** About how many pixels a corner travels from one box to the other. */
export function travel(from: Box, to: Box): number {
  return Math.hypot(
    to.x - from.x,
    to.y - from.y,
    ((to.angle - from.angle) * from.height) / 2,
    (to.height - from.height) / 2,
  );
}

/** The box near `start` in which the image looks most like `wanted`. */
export function align(wanted: Patch, image: GreyImage, start: Box): Box {
  let box = roughlyAlign(wanted, image, start);
  for (let step = 0; step < MAX_REFINEMENTS; step++) {
    const before = box;
    box = refine(wanted, image, before);
    if (travel(before, box) < SETTLED_PIXELS) {
      break;
    }
  }
  return box;
}
