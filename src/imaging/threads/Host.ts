import type {SkImage, SkTypeface} from '@shopify/react-native-skia';
import type {EncodedImage} from '../drawing/decode';
import type {Studio} from '../drawing/Studio';
import type {ImageHeader} from '../header/ImageHeader';

/** Synchronous, and a worklet in all that it reaches. */
export type Job<Order, Result> = (studio: Studio, order: Order) => Result;

/** All that differs between a phone and a browser: bytes in, a thread, bytes out. */
export interface Host {
  readHeader(path: string): Promise<ImageHeader>;
  /** Lends the files to `work`, in the order given. */
  withImages<T>(
    paths: string[],
    work: (images: EncodedImage[]) => Promise<T>,
  ): Promise<T>;
  loadTypeface(): Promise<SkTypeface | null>;
  run<Order, Result>(job: Job<Order, Result>, order: Order): Promise<Result>;
  runToJpeg<Order>(
    job: Job<Order, SkImage>,
    order: Order,
    target: string,
  ): Promise<void>;
}
