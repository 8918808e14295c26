import type {SkTypeface} from '@shopify/react-native-skia';
import {UPRIGHT, uprightSize} from '../../rules/layout/orientation';
import type {GreyImage, Quad, Size} from '../../types/geometry';
import type {Recipe, Region} from '../../types/recipe';
import {findUndrawable} from '../findUndrawable';
import {detectOutline} from '../jobs/detectOutline';
import {drawOutput} from '../jobs/drawOutput';
import {matchFace} from '../jobs/matchFace';
import {readFace} from '../jobs/readFace';
import {drawSmallCopy} from '../jobs/smallCopy';
import type {Host} from './Host';

/** What a thread can be asked. Only paths and plain data go in and come out. */
export interface Tasks {
  measure(path: string): Promise<Size>;
  shrink(path: string, target: string): Promise<Size>;
  render(path: string, recipe: Recipe, target: string): Promise<void>;
  readGrey(path: string, region: Region, size: Size): Promise<GreyImage>;
  detect(path: string, ratio: number): Promise<Quad | null>;
  match(face: GreyImage, known: GreyImage[]): Promise<number>;
  findUndrawable(text: string): Promise<string[]>;
}

export function createTasks(host: Host): Tasks {
  let typeface: SkTypeface | null = null;

  async function watermarkFont() {
    typeface ??= await host.loadTypeface();
    if (!typeface) {
      throw new Error('The watermark font could not be loaded.');
    }
    return typeface;
  }

  async function measure(path: string) {
    const {storedSize, orientationTag} = await host.readHeader(path);
    return uprightSize(storedSize, orientationTag?.value ?? UPRIGHT);
  }

  async function shrink(path: string, target: string) {
    const size = await measure(path);
    await host.withImages([path], ([photo]) =>
      host.runToJpeg(drawSmallCopy, photo, target),
    );
    return size;
  }

  async function render(path: string, recipe: Recipe, target: string) {
    const {watermarkType, watermarkText, watermarkImagePath} = recipe.style;
    const lettering =
      watermarkType === 'text' && watermarkText
        ? {text: watermarkText, typeface: await watermarkFont()}
        : null;
    const paths =
      watermarkType === 'image' && watermarkImagePath
        ? [path, watermarkImagePath]
        : [path];
    await host.withImages(paths, ([photo, logo]) => {
      const watermark = logo ? {logo} : lettering;
      return host.runToJpeg(drawOutput, {photo, recipe, watermark}, target);
    });
  }

  return {
    measure,
    shrink,
    render,
    readGrey: (path, region, size) =>
      host.withImages([path], ([photo]) =>
        host.run(readFace, {photo, region, size}),
      ),
    detect: (path, ratio) =>
      host.withImages([path], ([photo]) =>
        host.run(detectOutline, {photo, ratio}),
      ),
    match: (face, known) => host.run(matchFace, {face, known}),
    findUndrawable: async text => findUndrawable(text, await watermarkFont()),
  };
}
