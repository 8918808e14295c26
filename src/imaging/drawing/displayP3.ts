'worklet';
import type {SkColorFilter} from '@shopify/react-native-skia';
import type {Studio} from './Studio';

/** In linear light. The columns are red, green, blue, alpha and an offset. */
const P3_TO_SRGB = [
  [1.2249, -0.2249, 0, 0, 0],
  [-0.0421, 1.0421, 0, 0, 0],
  [-0.0196, -0.0786, 1.0983, 0, 0],
  [0, 0, 0, 1, 0],
].flat();

/** A phone's Skia surface has no colour space, and would leave P3 photos dull. */
export function displayP3ToSrgb({skia, own}: Studio): SkColorFilter {
  const filters = skia.ColorFilter;
  return [
    own(filters.MakeSRGBToLinearGamma()),
    own(filters.MakeMatrix(P3_TO_SRGB)),
    own(filters.MakeLinearToSRGBGamma()),
  ].reduce((earlier, later) => own(filters.MakeCompose(later, earlier)));
}
