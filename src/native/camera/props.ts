import type {StyleProp, ViewStyle} from 'react-native';
import type {CameraEvents} from '../../types/camera';

export interface CameraViewProps {
  /** Another object restarts the camera. */
  events: CameraEvents;
  /** Points map onto the picture only in a box of the picture's proportions. */
  style?: StyleProp<ViewStyle>;
}
