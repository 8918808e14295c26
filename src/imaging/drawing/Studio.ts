'worklet';
import type {SkPaint} from '@shopify/react-native-skia';
import type {SkiaApi} from './skia';

interface SkiaObject {
  dispose(): void;
}

/** What a job draws with. */
export interface Studio {
  skia: SkiaApi;
  /** Has a Skia object freed when the job ends, however it ends. */
  own<T extends SkiaObject>(object: T): T;
}

/** The collector frees Skia's memory far too late for photos of 48 MB each. */
export function inStudio<T>(skia: SkiaApi, work: (studio: Studio) => T): T {
  const owned: SkiaObject[] = [];
  try {
    return work({
      skia,
      own: object => {
        owned.push(object);
        return object;
      },
    });
  } finally {
    owned.reverse().forEach(object => object.dispose());
  }
}

export function paintOf({skia, own}: Studio, color: string): SkPaint {
  const paint = own(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
}
