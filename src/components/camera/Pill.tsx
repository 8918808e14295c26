import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Chip} from 'react-native-paper';
import {OVERLAY} from '../../theme/colors';
import {PINNED_TEXT_SCALE, RADIUS, TYPE} from '../../theme/metrics';
import {Icon, type IconName} from '../Icon';

interface Props {
  icon?: IconName;
  label: string;
  style?: StyleProp<ViewStyle>;
}

const drawIcon = (name: IconName) => () => (
  <Icon name={name} size={18} color="onFill" />
);

/** A short reading, laid over the live view. */
export function Pill({icon, label, style}: Props) {
  return (
    <Chip
      accessibilityRole="text"
      icon={icon && drawIcon(icon)}
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      style={[styles.pill, style]}
      textStyle={styles.label}>
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  pill: {borderRadius: RADIUS.pill, backgroundColor: OVERLAY.plate},
  label: {...TYPE.label, color: OVERLAY.solid},
});
