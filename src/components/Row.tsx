import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../theme/metrics';

/** Side by side, wrapping when the text is large or the screen is narrow. */
export function Row({style, ...rest}: ViewProps) {
  return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.s,
  },
});
