import {useController} from 'react-hook-form';
import {StyleSheet, type TextInputProps} from 'react-native';
import {TextInput} from 'react-native-paper';
import {CONTROL_HEIGHT} from '../../theme/metrics';
import {Field} from './Field';

interface Props extends Pick<
  TextInputProps,
  'autoFocus' | 'inputMode' | 'placeholder' | 'onSubmitEditing'
> {
  /** The field's name in the surrounding form. */
  name: string;
  label: string;
  hint?: string;
  /** For codes, which the keyboard must not capitalise or correct. */
  verbatim?: boolean;
  onTyped?(text: string): void;
}

export function TextField({
  name,
  label,
  hint,
  verbatim,
  onTyped,
  ...input
}: Props) {
  const {field, fieldState} = useController({name});
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        mode="outlined"
        dense
        value={field.value}
        error={fieldState.invalid}
        autoCapitalize={verbatim ? 'none' : 'sentences'}
        autoCorrect={!verbatim}
        returnKeyType="done"
        onBlur={field.onBlur}
        onChangeText={text => {
          field.onChange(text);
          onTyped?.(text);
        }}
        contentStyle={styles.input}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: CONTROL_HEIGHT},
});
