import {useFormContext} from 'react-hook-form';
import {shallow} from 'zustand/shallow';
import {Choices} from '../../components/forms/Choices';
import {Field} from '../../components/forms/Field';
import {namesById} from '../../components/labels';
import {useRecords} from '../../store/recordsStore';
import {asTyped, type TypedStyle} from './styleForm';

export function PresetChoices() {
  const presets = useRecords(records => records.presets);
  const form = useFormContext<TypedStyle>();
  const typed = form.watch();

  const handleChoose = (presetId: string) => {
    const {style} = presets.find(({id}) => id === presetId)!;
    form.reset(asTyped(style), {keepDefaultValues: true});
  };

  return (
    <Field label="Style preset">
      <Choices
        label="Style preset"
        options={namesById(presets)}
        value={presets.find(({style}) => shallow(asTyped(style), typed))?.id}
        onChange={handleChoose}
      />
    </Field>
  );
}
