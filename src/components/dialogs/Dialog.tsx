import {useEffect, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';
import {create} from 'zustand';
import {RADIUS, SPACE} from '../../theme/metrics';
import {Theme} from '../../theme/Theme';
import {themed, useColors} from '../../theme/useColors';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Row} from '../Row';

export const useOpenDialogCount = create<number>(() => 0);

interface Props {
  title: string;
  onDismiss(): void;
  dismissLabel?: string;
  actions?: ReactNode;
  /** One action a line, for more than fit side by side. */
  stacked?: boolean;
  /** A stray tap beside the dialog does not dismiss it. */
  sticky?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  onDismiss,
  dismissLabel = 'Cancel',
  actions,
  stacked,
  sticky,
  children,
}: Props) {
  const styles = useStyles();
  useEffect(() => {
    useOpenDialogCount.setState(count => count + 1, true);
    return () => useOpenDialogCount.setState(count => count - 1, true);
  }, []);

  return (
    <Portal>
      <Theme colors={useColors()}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <PaperDialog
              visible
              dismissable={!sticky}
              dismissableBackButton
              onDismiss={onDismiss}
              style={styles.dialog}>
              <View
                role="dialog"
                aria-modal
                aria-label={title}
                style={styles.frame}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {children}
                  <Row style={[styles.actions, stacked && styles.stacked]}>
                    <Button
                      kind="plain"
                      label={dismissLabel}
                      onPress={onDismiss}
                    />
                    {actions}
                  </Row>
                </ScrollView>
              </View>
            </PaperDialog>
          </View>
        </KeyboardAvoidingView>
      </Theme>
    </Portal>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    fill: {flex: 1},
    dialog: {
      maxHeight: '90%',
      marginHorizontal: SPACE.l,
      marginVertical: 0,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    frame: {flexShrink: 1, marginTop: 0},
    content: {gap: SPACE.m, padding: SPACE.xl},
    actions: {justifyContent: 'flex-end', marginTop: SPACE.xs},
    stacked: {
      flexDirection: 'column-reverse',
      flexWrap: 'nowrap',
      alignItems: 'stretch',
    },
  }),
);
