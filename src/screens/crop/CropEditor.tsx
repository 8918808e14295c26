import {StyleSheet, View, type ViewStyle} from 'react-native';
import {
  CornerHandle,
  HANDLE_REACH,
} from '../../components/pictures/CornerHandle';
import {Draggable} from '../../components/pictures/Draggable';
import {FittedBox} from '../../components/pictures/FittedBox';
import {placeOn} from '../../components/pictures/placeOn';
import {StoredImage} from '../../components/pictures/StoredImage';
import {cornersOf} from '../../rules/crops';
import type {Frame} from '../../services/capture/testShot';
import {OVERLAY} from '../../theme/colors';
import type {Rect, Size} from '../../types/geometry';
import type {CropRegion} from '../../types/records';
import {moved, withCornerMoved} from './cropGeometry';

interface Props {
  frame: Frame;
  crop: CropRegion;
  onChange(crop: CropRegion): void;
}

/** One view's borders shade the rest of the photo, since four views would leave seams. */
function bordersAround({x, y, w, h}: Rect, {width, height}: Size): ViewStyle {
  return {
    borderLeftWidth: x * width,
    borderTopWidth: y * height,
    borderRightWidth: Math.max(0, 1 - x - w) * width,
    borderBottomWidth: Math.max(0, 1 - y - h) * height,
  };
}

export function CropEditor({frame, crop, onChange}: Props) {
  return (
    <FittedBox aspect={frame.width / frame.height} margin={HANDLE_REACH / 2}>
      {box => (
        <>
          <StoredImage
            path={frame.path}
            alt="The photo to crop"
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.shade,
              bordersAround(crop, box),
            ]}
          />
          <Draggable
            testID="crop"
            box={box}
            style={[placeOn(crop), styles.crop]}
            onGrab={() => by => onChange(moved(crop, by))}
          />
          {cornersOf(crop).map((at, corner) => (
            <CornerHandle
              key={corner}
              at={at}
              box={box}
              onGrab={() => by => onChange(withCornerMoved(crop, corner, by))}
            />
          ))}
        </>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  shade: {borderColor: OVERLAY.shade},
  crop: {borderWidth: 2, borderColor: OVERLAY.solid, cursor: 'pointer'},
});
