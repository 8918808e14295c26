import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {themed} from '../../theme/useColors';

/** A page for when there is no navigator yet, or any more. */
export function BarePage({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <SafeAreaView style={styles.page}>{children}</SafeAreaView>;
}

const useStyles = themed(colors =>
  StyleSheet.create({page: {flex: 1, backgroundColor: colors.page}}),
);
