import {useRef, useState, type ReactNode} from 'react';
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
  /** For a quick action that must not run twice on a double tap. */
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
  const [isResting, setResting] = useState(false);

  const handlePress = async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setResting(!!once);
    const rest = once && new Promise(done => setTimeout(done, DOUBLE_TAP_MS));
    try {
      await onPress();
    } catch (error) {
      showFailure(error);
    }
    await rest;
    isRunning.current = false;
    setResting(false);
  };

  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled || isResting}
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
