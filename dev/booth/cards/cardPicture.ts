import {box, createPen, disc, fill, type Pen} from '../canvas';
import type {Face} from '../types';
import {CARD, INK} from './design';
import {drawBack} from './drawBack';
import {drawFront} from './drawFront';
import {encodeMark, GEM_COUNT, GEM_OFF, GEM_ON} from './mark';

/** Camera pixels for each unit of the card's design. */
const SCALE = 1.2;
const SHADOW_ROOM = 24;
const GEM_PITCH = 18;

function drawMark(pen: Pen, face: Face) {
  const first = (CARD.width - (GEM_COUNT - 1) * GEM_PITCH) / 2;
  [...encodeMark(face)].forEach((gem, index) => {
    const color = gem === '1' ? GEM_ON : GEM_OFF;
    fill(pen, disc(first + index * GEM_PITCH, 845, 6), color);
  });
}

/** The card at the size the camera sees it, centred, with its shadow. */
export function cardPicture(face: Face): HTMLCanvasElement {
  const pen = createPen(
    CARD.width * SCALE + 2 * SHADOW_ROOM,
    CARD.height * SCALE + 2 * SHADOW_ROOM,
  );
  pen.translate(SHADOW_ROOM, SHADOW_ROOM);
  pen.scale(SCALE, SCALE);

  pen.save();
  pen.shadowColor = '#00000050';
  pen.shadowBlur = 12;
  pen.shadowOffsetY = 4;
  fill(pen, box(0, 0, CARD.width, CARD.height, CARD.radius), INK);
  pen.restore();

  if (face.side === 'front') {
    drawFront(pen, face.card);
  } else {
    drawBack(pen);
  }
  drawMark(pen, face);
  return pen.canvas;
}
