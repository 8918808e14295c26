import type {ColorImage, Quad} from '../../../../src/types/geometry';
import {coat, cornersOf, outside, plate, stacked} from './brushes';
import type {Layer, Plate} from './brushes';
import {aimAt, expose} from './camera';
import type {Pose} from './camera';
import {COVERS} from './covers';
import {cloud, diceFrom} from './dice';
import type {Dice} from './dice';
import {FACES} from './faces';
import {GROUNDS} from './grounds';
import {castShadow, dropShadow, glare, unevenLight} from './lighting';

export interface Setup extends Pose {
  /** Picks the colours, the artwork and every size that varies between makers. */
  seed: number;
  /** Null leaves the ground empty. */
  face: keyof typeof FACES | null;
  ground: keyof typeof GROUNDS;
  cover: keyof typeof COVERS;
  cardMm: [width: number, height: number];
  /** How much is missing from the top right corner. */
  tornMm: number;
  glare: boolean;
  hardShadow: boolean;
  exposure: number;
  noise: number;
}

/** Outlines are in pixels, clockwise from the card's own top left. */
export interface Scene {
  image: ColorImage;
  card: Quad;
  cover: Quad;
}

const PLAIN_BOOTH: Setup = {
  seed: 1,
  width: 420,
  height: 560,
  fill: 0.7,
  turnDegrees: 0,
  leanDegrees: {x: 0, y: 0},
  offset: {x: 0, y: 0},
  face: 'black',
  ground: 'light',
  cover: 'bare',
  cardMm: [63, 88],
  tornMm: 0,
  glare: false,
  hardShadow: false,
  exposure: 1,
  noise: 2,
};

/** Cuts a face to the card's shape. The pale core shows along the sides that face the light. */
function cutOut(card: Plate, face: Layer, tornMm: number, dice: Dice): Layer {
  const [litX, litY] = [dice.between(-0.012, 0.012), dice.between(-0.01, 0.01)];
  return (colour, x, y) => {
    const depth = -outside(card, x, y);
    const fromCorner = card.width / 2 - x + (card.height / 2 + y);
    if (
      depth > 0 &&
      (fromCorner > tornMm + 1 || fromCorner > tornMm + cloud(x, y))
    ) {
      face(colour, x, y);
      coat(colour, [190, 185, 175], depth < 0.25 ? x * litX + y * litY : 0);
    }
  };
}

/** A photo of a card whose true outline is known. The same setup always gives the same pixels. */
export function drawScene(changes: Partial<Setup> = {}): Scene {
  const setup = {...PLAIN_BOOTH, ...changes};
  const dice = diceFrom(setup.seed);
  const card = plate(...setup.cardMm, dice.oneOf([0.3, 2, 2.6, 3, 3, 3.2]));
  const cover = COVERS[setup.cover](card, dice);
  const layers = [GROUNDS[setup.ground](dice)];
  if (setup.face) {
    layers.push(
      dropShadow(card, cover, dice, setup.hardShadow),
      cover.under,
      cutOut(card, FACES[setup.face](card, dice), setup.tornMm, dice),
      cover.over,
      setup.glare ? glare(cover.shape, dice) : stacked(),
    );
  }
  if (setup.hardShadow) {
    layers.push(castShadow(dice));
  }
  layers.push(unevenLight(dice, setup.exposure));
  const camera = aimAt(cover.shape, setup);
  return {
    image: expose(camera, stacked(...layers), setup.noise),
    card: cornersOf(card, camera.toPicture),
    cover: cornersOf(cover.shape, camera.toPicture),
  };
}
