import {StyleSheet, View} from 'react-native';
import {StoredImage} from '../../components/pictures/StoredImage';
import {CAMERA, OVERLAY} from '../../theme/colors';
import {RADIUS} from '../../theme/metrics';
import type {Point, Size} from '../../types/geometry';

const DIAMETER = 104;
const POWER = 3;

interface Props {
  path: string;
  /** The size at which the whole photo is shown. */
  box: Size;
  /** What to magnify. */
  at: Point;
  /** Where the glass lies. */
  over: Point;
}

export function Magnifier({path, box, at, over}: Props) {
  const [width, height] = [box.width * POWER, box.height * POWER];
  const left = DIAMETER / 2 - at.x * width;
  const top = DIAMETER / 2 - at.y * height;
  return (
    <View
      style={[
        styles.glass,
        {left: over.x * box.width, top: over.y * box.height},
      ]}>
      <StoredImage
        path={path}
        alt="The chosen corner, magnified"
        style={[styles.photo, {width, height, left, top}]}
      />
      <View style={[styles.hair, styles.level]} />
      <View style={[styles.hair, styles.upright]} />
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    margin: -DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA.page,
    boxShadow: `0 0 0 3px ${OVERLAY.solid}`,
    pointerEvents: 'none',
  },
  photo: {position: 'absolute'},
  hair: {position: 'absolute', backgroundColor: OVERLAY.front},
  level: {width: DIAMETER, height: 1},
  upright: {width: 1, height: DIAMETER},
});
