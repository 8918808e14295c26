import {useController} from 'react-hook-form';
import {SliderField} from '../../components/forms/SliderField';
import {RANGES} from '../../rules/limits';

interface Props {
  name: 'paddingPct' | 'watermarkOpacity' | 'watermarkSizePct';
  label: string;
}

export function PercentField({name, label}: Props) {
  const {field} = useController({name});
  return (
    <SliderField
      label={label}
      range={RANGES[name]}
      value={field.value}
      format={percent => `${percent}%`}
      onChange={field.onChange}
    />
  );
}
