import {useState} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {useStore} from 'zustand';
import {Pill} from '../../components/camera/Pill';
import type {CameraDriver} from '../../services/camera/cameraDriver';
import {OVERLAY} from '../../theme/colors';
import {RADIUS, SPACE} from '../../theme/metrics';
import type {Point, Size} from '../../types/geometry';

const MARK_SIZE = 56;

/** A grid to line the booth up with. A tap on it focuses and locks. */
export function FocusGrid({camera, size}: {camera: CameraDriver; size: Size}) {
  const {abilities, locked} = useStore(camera.store);
  const [mark, setMark] = useState<Point | null>(null);

  const handlePress = async ({nativeEvent}: GestureResponderEvent) => {
    // A keyboard or a screen reader presses at no place in particular.
    const x = nativeEvent.locationX || size.width / 2;
    const y = nativeEvent.locationY || size.height / 2;
    setMark({x, y});
    await camera.lockOn({x: x / size.width, y: y / size.height});
    setMark(null);
  };

  return (
    <Pressable
      role="button"
      aria-label="Focus and lock"
      disabled={!abilities?.lock}
      style={styles.grid}
      onPress={handlePress}>
      <View style={[styles.lines, styles.upright]} />
      <View style={[styles.lines, styles.level]} />
      {mark && <View style={[styles.mark, {left: mark.x, top: mark.y}]} />}
      {locked && <Pill icon="lock" label="Locked" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    padding: SPACE.s,
    pointerEvents: 'box-only',
  },
  lines: {...StyleSheet.absoluteFill, borderColor: OVERLAY.line},
  upright: {
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  level: {
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    margin: -MARK_SIZE / 2,
    borderWidth: 2,
    borderColor: OVERLAY.solid,
    borderRadius: RADIUS.control,
  },
});
