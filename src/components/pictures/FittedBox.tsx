import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../types/geometry';

interface Props {
  /** Width divided by height. */
  aspect: number;
  /** Room to leave on every side, as for handles that overhang. */
  margin?: number;
  children(size: Size): ReactNode;
}

/** The largest box of one shape, so that shares of it are shares of a photo. */
export function FittedBox({aspect, margin = 0, children}: Props) {
  const [room, setRoom] = useState<Size | null>(null);
  const width = room
    ? Math.max(
        1,
        Math.min(room.width - 2 * margin, (room.height - 2 * margin) * aspect),
      )
    : 0;
  const size = {width, height: width / aspect};
  return (
    <View
      testID="fitted-box"
      style={styles.room}
      onLayout={event => setRoom(event.nativeEvent.layout)}>
      <View style={[styles.box, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {position: 'absolute', userSelect: 'none'},
});
