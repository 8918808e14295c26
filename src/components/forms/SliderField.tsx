import {clamp} from 'es-toolkit/math';
import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Range} from '../../rules/limits';
import {TOUCH_TARGET} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {showFailure} from '../dialogs/ask';
import {IconButton} from '../IconButton';
import {Field} from './Field';

interface Props {
  label: string;
  range: Range;
  value: number;
  format(value: number): string;
  onChange(value: number): unknown;
  /** Reports a drag only when it ends, for a value that is saved at once. */
  onRelease?: boolean;
  hint?: string;
}

export function SliderField({
  label,
  range,
  value,
  format,
  onChange,
  onRelease,
  hint,
}: Props) {
  const colors = useColors();
  const [dragged, setDragged] = useState<number | null>(null);
  const {min, max, step} = range;
  const shown = dragged ?? value;

  const snap = (raw: number) =>
    clamp(Number((Math.round(raw / step) * step).toFixed(2)), min, max);
  const settle = async (raw: number) => {
    await Promise.resolve(onChange(snap(raw))).catch(showFailure);
    setDragged(null);
  };
  const handleMove = (raw: number) =>
    onRelease && dragged !== null ? setDragged(snap(raw)) : settle(raw);

  return (
    <Field label={label} reading={format(shown)} hint={hint}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={`Less ${label.toLowerCase()}`}
          disabled={shown <= min}
          onPress={() => settle(value - step)}
        />
        <Slider
          aria-label={label}
          // Phones take whole numbers only.
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(((shown - min) / (max - min)) * 100)}
          aria-valuetext={format(shown)}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          onSlidingStart={() => setDragged(value)}
          onValueChange={handleMove}
          onSlidingComplete={settle}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={`More ${label.toLowerCase()}`}
          disabled={shown >= max}
          onPress={() => settle(value + step)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  slider: {flex: 1, height: TOUCH_TARGET},
});
