import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../theme/metrics';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';

const KINDS = {
  info: {icon: 'information-outline', color: 'link'},
  success: {icon: 'check-circle-outline', color: 'success'},
  warning: {icon: 'alert-outline', color: 'warning'},
  danger: {icon: 'alert-circle-outline', color: 'danger'},
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  title?: string;
  message?: string;
  onDismiss?(): unknown;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({
  kind = 'warning',
  title,
  message,
  onDismiss,
  children,
}: Props) {
  const {icon, color} = KINDS[kind];
  const backgroundColor = useColors()[`${color}Tint`];
  return (
    <View style={[styles.notice, {backgroundColor}]}>
      <View role="alert" aria-live="polite" style={styles.body}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="detail" color="text">
              {message}
            </AppText>
          ) : null}
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {children ? <Row style={styles.actions}>{children}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card},
  body: {flexDirection: 'row', gap: SPACE.s},
  text: {flex: 1, gap: 2},
  dismiss: {marginTop: -SPACE.m, marginHorizontal: -SPACE.m},
  actions: {justifyContent: 'flex-end'},
});
