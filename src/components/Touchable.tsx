import {useEffect, useRef, useState, type ReactNode} from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {showFailure} from './dialogs/ask';

export interface Action {
  /** Further taps wait for a returned promise, and its failure is shown. */
  onPress(): unknown;
  disabled?: boolean;
  /** Ignores the second half of a double tap, even one begun on the screen before. */
  once?: boolean;
}

interface Props extends Action, AccessibilityProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DOUBLE_TAP_MS = 400;

/** Whatever can be tapped. */
export function Touchable({
  onPress,
  disabled,
  once,
  style,
  children,
  ...accessibility
}: Props) {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [isResting, setResting] = useState(!!once);
  useEffect(() => {
    if (isResting) {
      const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isResting]);

  const handlePress = async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(!!once);
    setResting(!!once);
    try {
      await onPress();
    } catch (error) {
      showFailure(error);
    }
    isRunning.current = false;
    setBusy(false);
  };

  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled || isBusy || isResting}
      onPress={handlePress}
      style={[style, disabled && styles.disabled]}
      {...accessibility}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.4},
});
