import {StyleSheet, View} from 'react-native';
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
import type {Rect} from '../../types/geometry';
import type {CropRegion} from '../../types/records';
import {moved, withCornerMoved} from './cropGeometry';

interface Props {
  frame: Frame;
  crop: CropRegion;
  onChange(crop: CropRegion): void;
}

function surroundOf({x, y, w, h}: Rect): Rect[] {
  return [
    {x: 0, y: 0, w: 1, h: y},
    {x: 0, y: y + h, w: 1, h: 1 - y - h},
    {x: 0, y, w: x, h},
    {x: x + w, y, w: 1 - x - w, h},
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
          {surroundOf(crop).map((part, index) => (
            <View key={index} style={[placeOn(part), styles.shade]} />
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
  shade: {backgroundColor: OVERLAY.shade},
  crop: {borderWidth: 2, borderColor: OVERLAY.solid, cursor: 'pointer'},
});
