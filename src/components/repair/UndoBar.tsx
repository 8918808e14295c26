import {StyleSheet, View} from 'react-native';
import {undo, useUndo} from '../../services/sessions/undo';
import {RADIUS, SPACE} from '../../theme/metrics';
import {themed} from '../../theme/useColors';
import {AppText} from '../AppText';
import {Button} from '../Button';

export function UndoBar() {
  const styles = useStyles();
  const label = useUndo(({offer}) => offer?.label);
  return label ? (
    <View style={styles.bar}>
      <AppText
        aria-live="polite"
        variant="detail"
        color="text"
        style={styles.label}>
        {label}
      </AppText>
      <Button kind="plain" icon="undo" label="Undo" onPress={undo} />
    </View>
  ) : null;
}

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACE.m,
      borderRadius: RADIUS.control,
      backgroundColor: colors.page,
    },
    label: {flex: 1},
  }),
);
