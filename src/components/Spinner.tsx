import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../theme/useColors';

/** Centred over its parent. */
export function Spinner({label}: {label: string}) {
  const {accent} = useColors();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={accent}
      style={StyleSheet.absoluteFill}
    />
  );
}
