import {useController, useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {Field} from '../../components/forms/Field';
import {TextField} from '../../components/forms/TextField';
import {Notice} from '../../components/Notice';
import {pickWatermarkImage} from '../../services/library/styles';
import type {Style, WatermarkPosition} from '../../types/recipe';
import {PercentField} from './PercentField';
import type {TypedStyle} from './styleForm';

const TYPE_LABELS: Record<Style['watermarkType'], string> = {
  none: 'Off',
  text: 'Text',
  image: 'Image',
};

const POSITION_LABELS: Record<WatermarkPosition, string> = {
  topLeft: 'Top left',
  center: 'Centre',
  topRight: 'Top right',
  bottomLeft: 'Bottom left',
  bottomRight: 'Bottom right',
};

export function WatermarkFields() {
  const type = useWatch<TypedStyle>({name: 'watermarkType'});
  const {field: image, fieldState} = useController<TypedStyle>({
    name: 'watermarkImagePath',
  });

  const handlePick = async () =>
    image.onChange((await pickWatermarkImage()) ?? image.value);

  return (
    <>
      <ChoiceField
        name="watermarkType"
        label="Watermark"
        options={TYPE_LABELS}
      />
      {type === 'text' && (
        <TextField name="watermarkText" label="Watermark text" verbatim />
      )}
      {type === 'image' && (
        <Field
          label="Watermark image"
          hint="A PNG keeps its transparency."
          error={fieldState.error?.message}>
          <Button
            kind="secondary"
            icon="image-outline"
            label={image.value ? 'Change Image' : 'Choose Image'}
            onPress={handlePick}
          />
        </Field>
      )}
      {type !== 'none' && (
        <>
          <Notice message="eBay forbids watermarks in listing photos, and other marketplaces may too." />
          <ChoiceField
            name="watermarkPos"
            label="Watermark position"
            options={POSITION_LABELS}
          />
          <PercentField name="watermarkOpacity" label="Watermark opacity" />
          <PercentField name="watermarkSizePct" label="Watermark size" />
        </>
      )}
    </>
  );
}
