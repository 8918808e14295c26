'worklet';
import type {SkData, SkImage} from '@shopify/react-native-skia';
import {uprightSize} from '../../rules/layout/orientation';
import type {Size} from '../../types/geometry';
import {unreadableInJob} from '../UnreadableImage';
import type {Studio} from './Studio';

/** A file in Skia's hands, with what this Skia will leave for us to do. */
export interface EncodedImage {
  path: string;
  data: SkData;
  /** The EXIF orientation that the pixels will still have once decoded. */
  orientation: number;
  needsP3Conversion: boolean;
}

export interface DecodedImage extends EncodedImage {
  image: SkImage;
  /** Upright. */
  size: Size;
}

export function decode(
  {skia, own}: Studio,
  encoded: EncodedImage,
): DecodedImage {
  const image = skia.Image.MakeImageFromEncoded(encoded.data);
  if (!image) {
    throw unreadableInJob(encoded.path);
  }
  own(image);
  const stored = {width: image.width(), height: image.height()};
  return {...encoded, image, size: uprightSize(stored, encoded.orientation)};
}
