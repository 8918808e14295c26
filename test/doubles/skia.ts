// Real Skia, as CanvasKit, with the habits of the native build.

import {jest} from '@jest/globals';
import type * as NativeSkia from '@shopify/react-native-skia';
import {JsiSkApi} from '@shopify/react-native-skia/lib/commonjs/skia/web';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {neverSettles} from './nativeCall';
import {phone} from './phone';
import {watch} from './skiaObjects';

/** What announces a colour profile in a JPEG, a PNG and a WebP. */
const PROFILE_LABELS = ['ICC_PROFILE', 'iCCP', 'cICP', 'ICCP'];

/**
 * A native surface has no colour space, so nothing drawn on it is converted.
 * CanvasKit does the same for a file whose profile it does not recognise.
 */
function hideColorProfile(bytes: Buffer): Buffer {
  const pngPixels = bytes.indexOf('IDAT');
  const start = bytes.subarray(0, pngPixels === -1 ? 70_000 : pngPixels);
  for (const label of PROFILE_LABELS) {
    const at = start.indexOf(label);
    if (at !== -1) {
      bytes.write('x', at);
    }
  }
  return bytes;
}

const canvasKit = JsiSkApi(globalThis.CanvasKit);

const beforeRead: (() => void)[] = [];

export function beforeNextSkiaRead(happen: () => void): void {
  beforeRead.push(happen);
}

canvasKit.Data.fromURI = async uri => {
  beforeRead.shift()?.();
  const file = uri.startsWith('file://') ? fileURLToPath(uri) : '';
  if (fs.existsSync(file)) {
    return Skia.Data.fromBytes(hideColorProfile(fs.readFileSync(file)));
  }
  return phone.platform === 'android'
    ? neverSettles()
    : Skia.Data.fromBytes(new Uint8Array());
};

export const Skia = watch(canvasKit) as unknown as typeof NativeSkia.Skia;

// Metro turns the font into a number, and `loadData` finds its file.
const FONT =
  '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf';
jest.doMock(FONT, () => 1);

export const loadData: typeof NativeSkia.loadData = async (_asset, make) =>
  make(Skia.Data.fromBytes(fs.readFileSync(require.resolve(FONT))));
