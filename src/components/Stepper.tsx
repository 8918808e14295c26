import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './IconButton';

interface Props<Item> {
  /** What is stepped through, for the buttons' names. */
  noun: string;
  previous: Item | undefined;
  next: Item | undefined;
  onStep(to: Item): void;
  children: ReactNode;
}

export function Stepper<Item>({
  noun,
  previous,
  next,
  onStep,
  children,
}: Props<Item>) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${noun}`}
        disabled={previous === undefined}
        onPress={() => onStep(previous!)}
      />
      <View style={styles.middle}>{children}</View>
      <IconButton
        icon="chevron-right"
        label={`Next ${noun}`}
        disabled={next === undefined}
        onPress={() => onStep(next!)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  middle: {flex: 1, alignItems: 'center'},
});
