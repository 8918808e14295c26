import type {GreyImage, Rect} from '../../../src/types/geometry';
import {
  createTrigger,
  type Reading,
  type TriggerOptions,
} from '../../../src/vision/trigger/createTrigger';
import {createRandom} from './drawing/pixels';
import {plainMat} from './drawing/prints';
import {CALM, drawScene, type Card, type Scene} from './drawing/scene';

export const SAMPLE_MS = 125;
/** How far below its place a hand or card is on each sample of its way in. */
const WAY_IN_MM = [90, 45, 15, 0];
const WAY_OUT_MM = [15, 45, 90];

export interface Setup extends Partial<Scene> {
  /** The crop's size next to the card's, or null for a smart edge session. */
  cropScale?: number | null;
  settings?: Partial<TriggerOptions>;
}

export const lying = (face: GreyImage, pose: Partial<Card> = {}): Card => ({
  face,
  x: 1,
  y: -1,
  angle: 0.03,
  ...pose,
});

export const handOn = (card: Card) => ({
  x: card.x - 8,
  y: card.y + 15,
  angle: 0.2,
});

function cropOf({size, pixelsPerMm}: Scene, scale: number): Rect {
  const w = Math.min(1, (63 * pixelsPerMm * scale) / size.width);
  const h = Math.min(1, (88 * pixelsPerMm * scale) / size.height);
  return {x: (1 - w) / 2, y: (1 - h) / 2, w, h};
}

/** A seller at a drawn booth, with a trigger that has not seen it yet. */
export function seatSeller({cropScale = 1.06, settings, ...start}: Setup = {}) {
  const random = createRandom(1);
  const scene: Scene = {
    ...CALM,
    size: {width: 96, height: 128},
    pixelsPerMm: 0.95,
    mat: plainMat(110),
    ...start,
  };
  const trigger = createTrigger({
    crop: cropScale === null ? null : cropOf(scene, cropScale),
    motionThreshold: 0.08,
    stableMs: 700,
    judge: true,
    ...settings,
  });
  const readings: Reading[] = [];
  /** What each shot showed. */
  const shots: Array<GreyImage | 'hand' | 'nothing'> = [];

  function show(change: Partial<Scene>, ms = SAMPLE_MS): Reading {
    Object.assign(scene, change);
    for (let shown = 0; shown < ms; shown += SAMPLE_MS) {
      const reading = trigger.see(
        drawScene(scene, random),
        readings.length * SAMPLE_MS,
      );
      readings.push(reading);
      if (reading.fire) {
        shots.push(
          scene.hand ? 'hand' : (scene.cards.at(-1)?.face ?? 'nothing'),
        );
      }
    }
    return readings[readings.length - 1];
  }

  const wait = (ms = 1000) => show({}, ms);
  const topCard = () => scene.cards[scene.cards.length - 1];

  function moveHand(way: number[]) {
    const card = topCard();
    way.forEach(mm => show({hand: handOn({...card, y: card.y + mm})}));
  }

  function carry(card: Card, under: Card[], way: number[]) {
    for (const mm of way) {
      const held = {...card, y: card.y + mm};
      show({cards: [...under, held], hand: handOn(held)});
    }
  }

  const bringIn = (face: GreyImage, pose?: Partial<Card>) =>
    carry(lying(face, pose), scene.cards, WAY_IN_MM);

  function letGo(ms = 1000): Reading {
    moveHand(WAY_OUT_MM.slice(0, 1));
    return show({hand: null}, ms);
  }

  /** Reaches in, changes the top card and lets go. */
  function handle(change: Partial<Card>): Reading {
    moveHand(WAY_IN_MM);
    carry({...topCard(), ...change}, scene.cards.slice(0, -1), [0]);
    return letGo();
  }

  return {
    trigger,
    readings,
    shots,
    show,
    wait,
    bringIn,
    letGo,
    handle,
    photo: () => drawScene(scene, random),
    place(face: GreyImage, pose?: Partial<Card>): Reading {
      bringIn(face, pose);
      return letGo();
    },
    nudge: () => handle({x: topCard().x - 2, angle: 0}),
    remove(emptyMs = 250): Reading {
      const under = scene.cards.slice(0, -1);
      moveHand(WAY_IN_MM);
      carry(topCard(), under, WAY_OUT_MM);
      return show({cards: under, hand: null}, emptyMs);
    },
    passOver(): Reading {
      moveHand([30, -60, -150, -150, -60]);
      return letGo();
    },
    shake(): Reading {
      [3, -2].forEach(bump => show({bump}));
      return show({bump: 0}, 1000);
    },
  };
}

/** The same, half a second after Capture has opened. */
export function openBooth(setup?: Setup) {
  const seller = seatSeller(setup);
  seller.wait(500);
  return seller;
}
