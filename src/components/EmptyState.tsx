import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: Props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={64} color="outline" />
      <AppText role="heading" variant="heading" style={styles.centred}>
        {title}
      </AppText>
      <AppText color="detail" style={styles.centred}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.xl,
  },
  centred: {textAlign: 'center'},
  actions: {gap: SPACE.s, minWidth: 180, maxWidth: '100%', marginTop: SPACE.l},
});
