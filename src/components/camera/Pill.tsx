import {StyleSheet, View, type ViewProps} from 'react-native';
import {OVERLAY} from '../../theme/colors';
import {RADIUS, SPACE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';

interface Props extends ViewProps {
  icon?: IconName;
  label: string;
}

/** A short reading, laid over the live view. */
export function Pill({icon, label, style, ...view}: Props) {
  return (
    <View style={[styles.pill, style]} {...view}>
      {icon && <Icon name={icon} size={18} color="onFill" />}
      <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY.plate,
  },
});
