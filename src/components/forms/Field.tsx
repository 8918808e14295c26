import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Row} from '../Row';

interface Props {
  label: string;
  /** The current value, shown across from the label. */
  reading?: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  children?: ReactNode;
}

export function Field({label, reading, hint, error, children}: Props) {
  return (
    <View style={styles.field}>
      <Row style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        {reading ? <AppText color="detail">{reading}</AppText> : null}
      </Row>
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="detail"
          color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="detail">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  heading: {justifyContent: 'space-between'},
});
