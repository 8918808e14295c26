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

/** On whole pixels, or seams show between the parts. */
function surroundOf({x, y, w, h}: Rect, box: Size): ViewStyle[] {
  const [left, right] = [x, x + w].map(at => Math.round(at * box.width));
  const [top, bottom] = [y, y + h].map(at => Math.round(at * box.height));
  return [
    {left: 0, right: 0, top: 0, height: top},
    {left: 0, right: 0, top: bottom, bottom: 0},
    {left: 0, width: left, top, height: bottom - top},
    {left: right, right: 0, top, height: bottom - top},
  ];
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
          {surroundOf(crop, box).map((part, index) => (
            <View key={index} style={[styles.shade, part]} />
          ))}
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
  shade: {position: 'absolute', backgroundColor: OVERLAY.shade},
  crop: {borderWidth: 2, borderColor: OVERLAY.solid, cursor: 'pointer'},
});
