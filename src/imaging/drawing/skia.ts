// Drawing code is handed its Skia and imports only types from the package, so
// it loads anywhere: in a worklet runtime, in a browser worker and under Node.
// The compiler checks each number below against the package's own enum.
import type {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeJoin,
} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export const ALPHA_OPAQUE: AlphaType.Opaque = 1;
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_RGBA: ColorType.RGBA_8888 = 4;
export const FILTER_NEAREST: FilterMode.Nearest = 0;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const FORMAT_JPEG: ImageFormat.JPEG = 3;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const PAINT_STROKE: PaintStyle.Stroke = 1;

/** Skia's scale runs to 100, and takes 0.9 as its lowest quality. */
export const JPEG_QUALITY = 90;
