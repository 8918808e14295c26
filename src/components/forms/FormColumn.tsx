import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACE} from '../../theme/metrics';

export function FormColumn({children}: {children: ReactNode}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACE.m, padding: SPACE.l},
});
