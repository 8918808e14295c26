import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CAMERA, LIGHT} from '../theme/colors';
import {PINNED_TEXT_SCALE, SPACE} from '../theme/metrics';
import {themed, useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {useOpenDialogCount} from './dialogs/Dialog';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({title, subtitle, actions, footer, children}: Props) {
  const styles = useStyles();
  const isLight = useColors() === LIGHT;
  const {top, bottom} = useSafeAreaInsets();
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const isFocused = useIsFocused();
  // Screen readers and the Tab key stay inside an open dialog.
  const covered = useOpenDialogCount() > 0 && {
    'aria-hidden': true,
    inert: true,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} {...covered}>
      {isFocused && (
        <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      )}
      <View style={[styles.header, {paddingTop: top + SPACE.s}]}>
        {!isHome && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.title}>
          <AppText
            role="heading"
            variant={isHome ? 'screenTitle' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="detail"
              numberOfLines={1}
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
      <View
        style={
          footer
            ? [styles.footer, {paddingBottom: bottom + SPACE.m}]
            : {height: bottom}
        }>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(colors => {
  const bar =
    colors === CAMERA
      ? {backgroundColor: colors.page, borderColor: colors.page}
      : {backgroundColor: colors.surface, borderColor: colors.rule};
  return StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    header: {
      ...bar,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.s,
      paddingBottom: SPACE.s,
      borderBottomWidth: 1,
    },
    title: {flex: 1, marginHorizontal: SPACE.s},
    body: {flex: 1},
    footer: {
      ...bar,
      gap: SPACE.s,
      paddingHorizontal: SPACE.l,
      paddingTop: SPACE.m,
      borderTopWidth: 1,
    },
  });
});
