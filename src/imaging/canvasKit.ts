// Skia as WebAssembly, for browser workers and for scripts under Node. Only the
// drawing API is imported: the package's entry points also load React Native.
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import startCanvasKit, {type CanvasKitInitOptions} from 'canvaskit-wasm/full';
import {UPRIGHT} from '../rules/layout/orientation';
import type {EncodedImage} from './drawing/decode';
import type {SkiaApi} from './drawing/skia';
import {readHeader} from './header/readHeader';

export async function loadSkia(
  options?: CanvasKitInitOptions,
): Promise<SkiaApi> {
  return JsiSkApi(await startCanvasKit(options)) as unknown as SkiaApi;
}

/**
 * Takes over a file's bytes. Turning a photo as it is decoded takes longer than
 * all other work on it, so the orientation moves from the bytes to the draw.
 * CanvasKit converts colours by itself.
 */
export async function openBytes(
  skia: SkiaApi,
  path: string,
  bytes: Uint8Array,
): Promise<EncodedImage> {
  const {orientationTag} = await readHeader(path, {
    size: bytes.length,
    read: async (position, length) =>
      bytes.subarray(position, position + length),
  });
  if (orientationTag && !orientationTag.isHiddenFromSkia) {
    bytes[orientationTag.position] = UPRIGHT;
  }
  return {
    path,
    data: skia.Data.fromBytes(bytes),
    orientation: orientationTag?.value ?? UPRIGHT,
    needsP3Conversion: false,
  };
}
