import {blend, box, disc, fill, type Pen, sparkle, stroke} from '../canvas';
import {seededRandom} from '../random';
import {CARD, font, GAME, GOLD, INK, PAPER} from './design';

const MIDDLE = CARD.width / 2;
const COMPASS_Y = 500;

function drawCompass(pen: Pen) {
  pen.save();
  pen.translate(MIDDLE, COMPASS_Y);
  fill(pen, disc(0, 0, 190), `${INK}90`);
  stroke(pen, disc(0, 0, 190), GOLD, 7);
  stroke(pen, disc(0, 0, 160), GOLD, 2);
  for (let tick = 0; tick < 48; tick++) {
    fill(pen, box(-1, -180, 2, 12), GOLD);
    pen.rotate(Math.PI / 24);
  }
  for (const length of [145, 240]) {
    pen.rotate(Math.PI / 4);
    for (let point = 0; point < 4; point++) {
      fill(pen, new Path2D(`M0 0L-36-36L0 ${-length}Z`), PAPER);
      fill(pen, new Path2D(`M0 0L36-36L0 ${-length}Z`), '#c79a45');
      pen.rotate(Math.PI / 2);
    }
  }
  fill(pen, disc(0, 0, 26), INK);
  fill(pen, sparkle(0, 0, 21), GOLD);
  pen.restore();
}

export function drawBack(pen: Pen) {
  const night = blend(
    pen.createRadialGradient(MIDDLE, COMPASS_Y, 60, MIDDLE, COMPASS_Y, 540),
    ['#37699f', '#1f3c6e', '#141f45'],
  );
  fill(pen, box(26, 26, CARD.width - 52, 792, 14), night);
  stroke(pen, box(42, 42, CARD.width - 84, 760, 8), GOLD, 4);
  stroke(pen, box(53, 53, CARD.width - 106, 738, 4), `${GOLD}80`, 1.5);

  const random = seededRandom(0);
  for (let star = 0; star < 80; star++) {
    const shape = sparkle(random(70, 560), random(240, 775), random(3, 9));
    fill(pen, shape, `${GOLD}b0`);
  }
  drawCompass(pen);

  pen.textAlign = 'center';
  pen.letterSpacing = '7px';
  pen.fillStyle = PAPER;
  pen.font = font(700, 76);
  pen.fillText(GAME, MIDDLE + 3, 165);
  pen.fillStyle = GOLD;
  pen.font = font(400, 20);
  pen.fillText('A GAME OF LONG ROADS', MIDDLE + 3, 208);
}
