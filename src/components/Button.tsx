import {StyleSheet, useWindowDimensions} from 'react-native';
import type {Colors} from '../theme/colors';
import {CONTROL_HEIGHT, RADIUS, SPACE} from '../theme/metrics';
import {themed} from '../theme/useColors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type Action} from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'link',
  plain: 'link',
} satisfies Record<string, keyof Colors>;

/** Two fit on the narrowest phone, and large text gets a row of its own. */
const FILL_WIDTH = 116;

interface Props extends Action {
  label: string;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Takes a share of its row's width. */
  fills?: boolean;
  /** To be hit from arm's length. */
  large?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  fills,
  large,
  ...action
}: Props) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[kind],
        fills && [styles.fills, {flexBasis: FILL_WIDTH * fontScale}],
        large && styles.large,
      ]}
      {...action}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={large ? 'heading' : 'label'}
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.s,
      minHeight: CONTROL_HEIGHT,
      minWidth: 64,
      maxWidth: '100%',
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.control,
    },
    primary: {backgroundColor: colors.fill},
    danger: {backgroundColor: colors.dangerFill},
    secondary: {backgroundColor: colors.linkTint},
    plain: {paddingHorizontal: SPACE.m},
    fills: {flexGrow: 1, paddingHorizontal: SPACE.s},
    large: {minHeight: 64},
    label: {flexShrink: 1, textAlign: 'center'},
  }),
);
