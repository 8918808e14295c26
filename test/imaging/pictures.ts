// Draws the photos that the tests use, and looks at the JPEGs that come out.

import {expect} from '@jest/globals';
import fs from 'node:fs';
import sharp, {type Sharp} from 'sharp';
import {renderImage} from '../../src/imaging/images';
import type {Box} from '../../src/rules/layout/boxes';
import type {Size} from '../../src/types/geometry';
import type {Recipe, Region, Style} from '../../src/types/recipe';
import {phone} from '../doubles/phone';

export type Color = number[];
export const RED = [220, 30, 30];
export const GREEN = [30, 180, 60];
export const BLUE = [30, 60, 220];
export const YELLOW = [240, 220, 40];
export const GREY = [128, 128, 128];
export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];

export const WHOLE_FRAME: Region = {crop: {x: 0, y: 0, w: 1, h: 1}};

export type Choices = Partial<Style & Omit<Recipe, 'style'>>;

export function recipeWith({
  region = WHOLE_FRAME,
  turns = 0,
  ...style
}: Choices = {}): Recipe {
  return {
    region,
    turns,
    style: {
      bgColor: '#000000',
      outputSize: 400,
      outputShape: 'card',
      paddingPct: 0,
      watermarkType: 'none',
      watermarkText: null,
      watermarkImagePath: null,
      watermarkPos: 'center',
      watermarkOpacity: 100,
      watermarkSizePct: 25,
      ...style,
    },
  };
}

export function drawing({width, height}: Size, shapes: string): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}

export function plain(size: Size, color: Color): Sharp {
  return sharp({create: {...size, channels: 3, background: `rgb(${color})`}});
}

/** Clockwise from the top left: red, green, blue and yellow. */
export function quarters(size: Size): Sharp {
  const quarter = (x: number, y: number, color: Color) =>
    `<rect x="${x}%" y="${y}%" width="50%" height="50%" fill="rgb(${color})"/>`;
  return drawing(
    size,
    quarter(0, 0, RED) +
      quarter(50, 0, GREEN) +
      quarter(50, 50, BLUE) +
      quarter(0, 50, YELLOW),
  );
}

export async function bytesOf(image: Sharp | Uint8Array): Promise<Uint8Array> {
  return 'toBuffer' in image ? image.toBuffer() : image;
}

export async function store(
  path: string,
  image: Sharp | Uint8Array,
): Promise<string> {
  fs.mkdirSync(phone.path(), {recursive: true});
  fs.writeFileSync(phone.path(path), await bytesOf(image));
  return path;
}

export function luma([red, green, blue]: Color): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function isNear(actual: Color, wanted: Color, tolerance = 8): boolean {
  return wanted.every(
    (value, channel) => Math.abs(actual[channel] - value) <= tolerance,
  );
}

export function expectColors(
  actual: Color[],
  wanted: Color[],
  tolerance?: number,
): void {
  const snapped = actual.map((color, index) =>
    isNear(color, wanted[index], tolerance) ? wanted[index] : color,
  );
  expect(snapped).toEqual(wanted);
}

export interface Picture extends Size {
  at(x: number, y: number): Color;
  /** Clockwise from the top left. */
  corners(inset?: number): Color[];
  /** The smallest box around the pixels that pass. */
  boundsOf(passes: (color: Color) => boolean): Box;
}

/** Takes a path in the app's folder, or a file's bytes. */
export async function look(file: string | Uint8Array): Promise<Picture> {
  const {data, info} = await sharp(
    typeof file === 'string'
      ? fs.readFileSync(phone.path(file))
      : Buffer.from(file),
  )
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const at = (x: number, y: number) => {
    const start = ((y | 0) * width + (x | 0)) * channels;
    return [data[start], data[start + 1], data[start + 2]];
  };
  return {
    width,
    height,
    at,
    corners: (inset = 0) => [
      at(inset, inset),
      at(width - 1 - inset, inset),
      at(width - 1 - inset, height - 1 - inset),
      at(inset, height - 1 - inset),
    ],
    boundsOf(passes) {
      const columns = new Set<number>();
      const rows = new Set<number>();
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          if (passes(at(x, y))) {
            columns.add(x);
            rows.add(y);
          }
        }
      }
      if (columns.size === 0) {
        return {x: 0, y: 0, width: 0, height: 0};
      }
      const x = Math.min(...columns);
      const y = Math.min(...rows);
      return {
        x,
        y,
        width: Math.max(...columns) + 1 - x,
        height: Math.max(...rows) + 1 - y,
      };
    },
  };
}

export async function render(
  path: string,
  choices?: Choices,
): Promise<Picture> {
  await renderImage(path, recipeWith(choices), 'output.jpg');
  return look('output.jpg');
}

export function expectWithin(
  actual: number,
  wanted: number,
  tolerance: number,
): void {
  expect(actual).toBeGreaterThanOrEqual(wanted - tolerance);
  expect(actual).toBeLessThanOrEqual(wanted + tolerance);
}
