import {StyleSheet} from 'react-native';
import type {Colors} from '../theme/colors';
import {RADIUS, SPACE, TOUCH_TARGET} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type Action} from './Touchable';

interface Props extends Action {
  icon: IconName;
  label: string;
  color?: keyof Colors;
  /** Shows the label under the icon, and takes a share of its row. */
  captioned?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  captioned,
  ...action
}: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, captioned && styles.captioned]}
      {...action}>
      <Icon name={icon} color={color} />
      {captioned && (
        <AppText variant="caption" color={color} style={styles.caption}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
  },
  captioned: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  caption: {textAlign: 'center'},
});
