import {useController} from 'react-hook-form';
import {Choices} from './Choices';
import {Field} from './Field';

interface Props {
  /** The field's name in the surrounding form. */
  name: string;
  label: string;
  options: Record<string, string>;
  /** By value: the chosen one's shows. */
  hints?: Record<string, string>;
}

export function ChoiceField({name, label, options, hints}: Props) {
  const {field} = useController({name});
  return (
    <Field label={label} hint={hints?.[field.value]}>
      <Choices
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
