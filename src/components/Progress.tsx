import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../theme/metrics';
import {themed} from '../theme/useColors';
import {AppText} from './AppText';

interface Props {
  label: string;
  done: number;
  total: number;
  note?: string;
}

export function Progress({label, done, total, note}: Props) {
  const styles = useStyles();
  const percent = total ? (done / total) * 100 : 0;
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
      <AppText variant="detail">
        {[`${done} of ${total}`, note].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    progress: {gap: SPACE.s},
    track: {
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.rule,
    },
    bar: {height: 8, backgroundColor: colors.accent},
  }),
);
