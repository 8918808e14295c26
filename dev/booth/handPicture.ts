import {blend, box, createPen, fill, type Pen, stroke} from './canvas';

/** Where the middle finger's tip is in the picture, in pixels. */
export const FINGERTIP = {x: 460, y: 150};

const PIXELS_PER_MM = 8;
const LEAN = -0.32;

// A right hand from above, in millimetres from the middle finger's tip.
const OUTLINE = `M-20 250L-18 178C-20 164-36 152-44 136C-50 124-53 112-58 102
  C-62 94-69 86-68 79C-66 72-57 72-51 79C-44 86-40 96-36 103C-33 107-30 104-30 98
  C-30 88-31 78-31 68C-32 50-31 34-29 18C-28 6-14 6-13 18C-12 36-11 54-10 73
  Q-9 76-8.5 72C-10 50-9 30-8 9C-7-3 7-3 8 9C10 30 11 50 10.5 73
  Q11.5 77 12.5 73C12 54 13 36 14 17C15 6 28 6 29 17C31 38 31 58 29.5 80
  Q30.5 84 32 80C33 68 35 54 37 42C39 32 50 34 50 44C50 60 49 76 47 92
  C47 120 43 150 37 176L42 250Z`;

/** Each finger's tip and middle joint, and how far it is turned. */
const FINGERS = [
  {x: -62.5, y: 75.5, joint: 26, turn: -0.55},
  {x: -21, y: 10, joint: 38, turn: 0},
  {x: 0, y: 1, joint: 43, turn: -0.01},
  {x: 21.5, y: 10, joint: 40, turn: 0},
  {x: 44, y: 36, joint: 28, turn: 0.09},
];

const TENDONS = 'M-19 92L-4 155M1 88L6 155M20 92L16 155M38 100L26 155';

function drawFingerDetails(pen: Pen) {
  for (const {x, y, joint, turn} of FINGERS) {
    pen.save();
    pen.translate(x, y);
    pen.rotate(turn);
    const nail = box(-4.5, 1, 9, 11.5, 4.2);
    const polish = pen.createLinearGradient(0, 1, 0, 12);
    fill(pen, nail, blend(polish, ['#f3dccb', '#dfab98', '#e5b9a6']));
    stroke(pen, nail, '#8a513840', 0.4);
    for (const at of [joint * 0.52, joint - 2, joint, joint + 2]) {
      const crease = new Path2D(`M-4.5 ${at}q4.5-1.6 9 0`);
      stroke(pen, crease, '#7a452e38', 0.45);
    }
    pen.restore();
  }
}

/** A hand reaching in from the lower right, with a soft shadow. */
export function handPicture(): HTMLCanvasElement {
  const pen = createPen(1500, 1750);
  const outline = new Path2D(OUTLINE);
  pen.translate(FINGERTIP.x, FINGERTIP.y);
  pen.rotate(LEAN);
  pen.scale(PIXELS_PER_MM, PIXELS_PER_MM);
  pen.lineCap = 'round';
  pen.lineJoin = 'round';

  pen.save();
  pen.shadowColor = '#00000066';
  pen.shadowBlur = 60;
  pen.shadowOffsetX = -30;
  pen.shadowOffsetY = 36;
  const skin = pen.createLinearGradient(0, 0, 0, 200);
  fill(pen, outline, blend(skin, ['#d39a7b', '#d6a480', '#c48f6c']));
  pen.restore();

  // Blurred strokes inside the outline round off the fingers.
  pen.save();
  pen.clip(outline);
  pen.filter = 'blur(14px)';
  stroke(pen, outline, '#7d4329a0', 4.5);
  stroke(pen, new Path2D(TENDONS), '#f3cdae58', 4);
  pen.restore();

  drawFingerDetails(pen);
  return pen.canvas;
}
