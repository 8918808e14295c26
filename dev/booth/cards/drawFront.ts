import {blend, box, disc, fill, type Pen, sparkle, stroke} from '../canvas';
import {seededRandom} from '../random';
import {CARD, font, GAME, GOLD, INK, PAPER} from './design';
import {ART, drawLandscape} from './drawLandscape';
import {type Landmark, LANDMARKS} from './landmarks';
import {type Realm, REALMS} from './realms';

const LEFT = (CARD.width - ART.width) / 2;
const TEXT_LEFT = LEFT + 22;
const ART_TOP = 118;

const LIGHT_PANEL = {ground: PAPER, text: INK, aside: '#6b6250'};
const DARK_PANEL = {ground: '#232735', text: PAPER, aside: GOLD};
const PANELS = [LIGHT_PANEL, LIGHT_PANEL, DARK_PANEL];
type Panel = typeof LIGHT_PANEL;

function drawTitle(pen: Pen, panel: Panel, title: string, card: number) {
  fill(pen, box(LEFT, 42, ART.width, 66, 10), panel.ground);
  pen.fillStyle = panel.text;
  pen.font = font(700, 38);
  pen.fillText(title, TEXT_LEFT, 89, 420);

  const badge = disc(545, 82, 46);
  fill(pen, badge, INK);
  stroke(pen, badge, GOLD, 4);
  pen.fillStyle = PAPER;
  pen.font = font(700, 50);
  pen.textAlign = 'center';
  pen.fillText(String(card), 545, 100, 70);
  pen.textAlign = 'left';
}

function drawRules(pen: Pen, panel: Panel, realm: Realm, landmark: Landmark) {
  fill(pen, box(LEFT, 610, ART.width, 192, 10), panel.ground);
  const banner = box(LEFT - 6, 580, ART.width + 12, 48, 10);
  fill(pen, banner, INK);
  stroke(pen, banner, GOLD, 2);
  fill(pen, sparkle(560, 604, 17), GOLD);
  pen.font = font(700, 23);
  pen.fillText(landmark.kind, TEXT_LEFT, 612);

  pen.fillStyle = panel.text;
  pen.font = font(400, 27);
  pen.fillText(realm.rule, TEXT_LEFT, 674);
  pen.fillText(landmark.rule, TEXT_LEFT, 713);
  fill(pen, box(TEXT_LEFT, 736, ART.width - 44, 2), GOLD);
  pen.fillStyle = panel.aside;
  pen.font = `italic ${font(400, 23)}`;
  pen.fillText(`“${landmark.saying}”`, TEXT_LEFT, 776);
}

export function drawFront(pen: Pen, card: number) {
  // The lists' lengths share no factor, so every combination comes up.
  const pick = <T>(list: T[]) => list[(card - 1) % list.length];
  const realm = pick(REALMS);
  const landmark = pick(LANDMARKS);
  const panel = pick(PANELS);
  const leftOrRight = pick([-1, 1]);

  const frame = box(26, 26, CARD.width - 52, 792, 14);
  const sheen = pen.createLinearGradient(0, 0, CARD.width, CARD.height);
  fill(pen, frame, realm.frame);
  fill(pen, frame, blend(sheen, ['#ffffff30', '#ffffff00', '#00000040']));

  const artWindow = box(LEFT, ART_TOP, ART.width, ART.height, 8);
  pen.save();
  pen.clip(artWindow);
  pen.translate(LEFT, ART_TOP);
  drawLandscape(pen, realm, landmark, leftOrRight, seededRandom(card));
  pen.restore();
  stroke(pen, artWindow, GOLD, 3);

  drawTitle(pen, panel, `${realm.name} ${landmark.name}`, card);
  drawRules(pen, panel, realm, landmark);

  pen.fillStyle = GOLD;
  pen.font = font(700, 19);
  pen.fillText(`No. ${String(card).padStart(3, '0')}`, LEFT, 852);
  pen.textAlign = 'right';
  pen.fillText(GAME, CARD.width - LEFT, 852);
}
