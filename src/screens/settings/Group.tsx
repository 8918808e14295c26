import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACE} from '../../theme/metrics';
import {themed} from '../../theme/useColors';

export function Group({title, children}: {title: string; children: ReactNode}) {
  const styles = useStyles();
  return (
    <View>
      <AppText role="heading" variant="detail" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rows}>
        {Children.map(
          children,
          row => row && <View style={styles.row}>{row}</View>,
        )}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    title: {
      marginTop: SPACE.xl,
      marginBottom: SPACE.s,
      marginHorizontal: SPACE.l,
      fontWeight: '600',
      textTransform: 'uppercase',
    },
    rows: {
      borderTopWidth: 1,
      borderColor: colors.rule,
      backgroundColor: colors.surface,
    },
    row: {borderBottomWidth: 1, borderColor: colors.rule},
  }),
);
