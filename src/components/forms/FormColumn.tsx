import {useEffect, useRef, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {SPACE} from '../../theme/metrics';

const LABEL_ROOM = 64;

/** A scrolling column that keeps the field in use clear of the keyboard. */
export function FormColumn({children}: {children: ReactNode}) {
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (column.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          column.current,
          (_left, top) => scroller.current?.scrollTo({y: top - LABEL_ROOM}),
          // The field is in a dialog, not in this column.
          () => {},
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={column} collapsable={false} style={styles.column}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACE.m, padding: SPACE.l},
});
