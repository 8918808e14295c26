import type {ViewStyle} from 'react-native';
import type {Rect} from '../../types/geometry';

/** Lays a view over a part of the photo that its parent shows. */
export function placeOn({x, y, w, h}: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}
