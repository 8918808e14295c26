'worklet';
import type {SkCanvas, SkImage, SkSurface} from '@shopify/react-native-skia';
import {type Box, boxOf} from '../../rules/layout/boxes';
import type {ColorImage, Size} from '../../types/geometry';
import {ALPHA_PREMULTIPLIED, CLIP_INTERSECT, COLOR_RGBA} from './skia';
import type {Studio} from './Studio';

const GROWTH_STEP = 128;

export type Draw = (canvas: SkCanvas) => void;

/**
 * Each thread draws everything on one surface, which only ever grows. On a
 * phone a canvas cannot be disposed and holds its surface's pixels until it is
 * collected, so a surface for each picture would pile up. It is kept on the
 * global object because a worklet's module variables start afresh at each call.
 */
function threadSurface({skia}: Studio, size: Size): SkSurface {
  const thread = globalThis as {cardstillSurface?: SkSurface | null};
  const current = thread.cardstillSurface;
  if (
    current &&
    current.width() >= size.width &&
    current.height() >= size.height
  ) {
    return current;
  }
  const grow = (from: number, needed: number) =>
    Math.max(from, Math.ceil(needed / GROWTH_STEP) * GROWTH_STEP);
  const grown = skia.Surface.Make(
    grow(current?.width() ?? 0, size.width),
    grow(current?.height() ?? 0, size.height),
  );
  if (!grown) {
    throw new Error('There is not enough memory to draw the picture.');
  }
  current?.dispose();
  thread.cardstillSurface = grown;
  return grown;
}

/** Keeps drawing inside a box, and undoes its transforms and layers after. */
export function within(canvas: SkCanvas, box: Box, draw: () => void): void {
  const depth = canvas.save();
  try {
    canvas.clipRect(box, CLIP_INTERSECT, false);
    draw();
  } finally {
    canvas.restoreToCount(depth);
  }
}

export function readRgba(
  canvas: SkCanvas,
  {x, y, width, height}: Box,
): Uint8Array {
  const rgba = canvas.readPixels(x, y, {
    width,
    height,
    colorType: COLOR_RGBA,
    alphaType: ALPHA_PREMULTIPLIED,
  });
  if (!rgba) {
    throw new Error('The picture could not be read back.');
  }
  return rgba as Uint8Array;
}

function drawOnSurface(
  studio: Studio,
  size: Size,
  background: string,
  draw: Draw,
): SkSurface {
  const surface = threadSurface(studio, size);
  const canvas = surface.getCanvas();
  within(canvas, boxOf(size), () => {
    canvas.clear(studio.skia.Color(background));
    draw(canvas);
  });
  return surface;
}

/** There is one surface, so `draw` must not start another image. */
export function makeImage(
  studio: Studio,
  size: Size,
  background: string,
  draw: Draw,
): SkImage {
  const surface = drawOnSurface(studio, size, background, draw);
  return studio.own(surface.makeImageSnapshot(boxOf(size)));
}

/** Reads the canvas, because reading an image asks a phone for a GPU context. */
export function makePixels(
  studio: Studio,
  size: Size,
  background: string,
  draw: Draw,
): ColorImage {
  const surface = drawOnSurface(studio, size, background, draw);
  const rgba = readRgba(surface.getCanvas(), boxOf(size));
  return {width: size.width, height: size.height, rgba};
}
