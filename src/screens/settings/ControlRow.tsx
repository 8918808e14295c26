import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {SPACE} from '../../theme/metrics';

/** A row whose control is too wide to stand beside its title. */
export function ControlRow({
  icon,
  children,
}: {
  icon: IconName;
  children: ReactNode;
}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.l, padding: SPACE.l},
  control: {flex: 1},
});
