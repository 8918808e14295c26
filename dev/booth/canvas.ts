export type Pen = CanvasRenderingContext2D;

export function createPen(
  width: number,
  height: number,
  settings?: CanvasRenderingContext2DSettings,
): Pen {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const pen = canvas.getContext('2d', settings);
  if (!pen) {
    throw new Error('This browser cannot draw the practice booth.');
  }
  return pen;
}

/** Spreads colours evenly along a gradient. */
export function blend(gradient: CanvasGradient, colors: string[]) {
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}

export function fill(pen: Pen, shape: Path2D, style: Pen['fillStyle']) {
  pen.fillStyle = style;
  pen.fill(shape);
}

export function stroke(pen: Pen, shape: Path2D, color: string, width: number) {
  pen.strokeStyle = color;
  pen.lineWidth = width;
  pen.stroke(shape);
}

export function box(x: number, y: number, w: number, h: number, radius = 0) {
  const shape = new Path2D();
  shape.roundRect(x, y, w, h, radius);
  return shape;
}

export function disc(x: number, y: number, radius: number) {
  const shape = new Path2D();
  shape.arc(x, y, radius, 0, 2 * Math.PI);
  return shape;
}

/** A star with four points. */
export function sparkle(x: number, y: number, radius: number) {
  const via = `Q${x} ${y}`;
  return new Path2D(
    `M${x} ${y - radius} ${via} ${x + radius} ${y} ${via} ${x} ${y + radius}
     ${via} ${x - radius} ${y} ${via} ${x} ${y - radius}`,
  );
}
