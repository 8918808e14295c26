import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACE} from '../theme/metrics';
import {themed} from '../theme/useColors';

export function Card({style, ...rest}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      gap: SPACE.l,
      padding: SPACE.l,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 4px ${colors.shadow}`,
    },
  }),
);
