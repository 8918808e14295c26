import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACE} from '../theme/metrics';

/** The controls under a picture. They scroll before they squeeze it out. */
export function ControlPanel({children}: {children: ReactNode}) {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.panel}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 0, maxHeight: '45%'},
  content: {gap: SPACE.s, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s},
});
