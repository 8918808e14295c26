import {StyleSheet, View} from 'react-native';
import {OVERLAY} from '../../theme/colors';
import type {Quad, Size} from '../../types/geometry';

export function QuadLines({quad, box}: {quad: Quad; box: Size}) {
  return quad.map((from, index) => {
    const to = quad[(index + 1) % 4];
    const across = (to.x - from.x) * box.width;
    const down = (to.y - from.y) * box.height;
    const width = Math.hypot(across, down);
    const left = from.x * box.width + (across - width) / 2;
    const top = from.y * box.height + down / 2;
    const transform = [{rotate: `${Math.atan2(down, across)}rad`}];
    return (
      <View key={index} style={[styles.line, {left, top, width, transform}]} />
    );
  });
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    backgroundColor: OVERLAY.front,
  },
});
