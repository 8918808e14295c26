import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {SPACE} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type Action} from './Touchable';

interface Props extends Partial<Action>, AccessibilityProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Drops the side padding, for a row inside a padded card. */
  flush?: boolean;
  /** Shown at the row's end. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  title,
  subtitle,
  flush,
  children,
  onPress,
  ...rest
}: Props) {
  const style = [styles.row, !flush && styles.inset];
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable style={style} onPress={onPress} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    minHeight: 56,
    paddingVertical: SPACE.s,
  },
  inset: {paddingHorizontal: SPACE.l, paddingVertical: SPACE.m},
  text: {flex: 1, gap: 2},
});
