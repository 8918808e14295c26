import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {NameDialog} from '../../components/dialogs/NameDialog';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormColumn} from '../../components/forms/FormColumn';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {DEFAULT_STYLE} from '../../rules/defaults';
import {planImage, type ImagePlan} from '../../rules/recipes';
import {editSaved} from '../../services/library/savedLists';
import {addPreset, saveSessionStyle} from '../../services/library/styles';
import {useRecords} from '../../store/recordsStore';
import type {Style} from '../../types/recipe';
import type {Session} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {PercentField} from './PercentField';
import {PresetChoices} from './PresetChoices';
import {asTyped, styleForm} from './styleForm';
import {StyleSample} from './StyleSample';
import {WatermarkFields} from './WatermarkFields';

const SHAPE_LABELS: Record<Style['outputShape'], string> = {
  square: 'Square',
  card: 'Card-shaped',
};
const SHAPE_HINTS = {
  card: 'For marketplaces that ask for portrait pictures. With no padding, there is no border.',
};

function firstImageIn(sessions: Session[]): ImagePlan | null {
  for (const session of sessions) {
    const index = session.slots.findIndex((_, at) => planImage(session, at));
    if (index >= 0) {
      return planImage(session, index);
    }
  }
  return null;
}

/** Edits a session's style or a preset, or with neither makes a new preset. */
export function StyleScreen({navigation, route}: ScreenProps<'Style'>) {
  const {sessions, presets} = useRecords();
  const session = sessions.find(({id}) => id === route.params.sessionId);
  const owner = session ?? presets.find(({id}) => id === route.params.presetId);
  const sample = firstImageIn(session ? [session] : sessions);
  const [unnamed, setUnnamed] = useState<Style | null>(null);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(styleForm),
    defaultValues: asTyped(owner?.style ?? DEFAULT_STYLE),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const leave = () => {
    markSaved();
    navigation.goBack();
  };

  const handleSave = (ownerId: string) =>
    form.handleSubmit(async style => {
      await (session
        ? saveSessionStyle(ownerId, style)
        : editSaved('presets', ownerId, {style}));
      leave();
    });

  const handleNamed = async (name: string, style: Style) => {
    await addPreset(name, style);
    if (!session) {
      leave();
    }
  };

  return (
    <FormProvider {...form}>
      <Screen
        title="Style"
        subtitle={owner?.name ?? 'New preset'}
        footer={
          <Row>
            <Button
              kind={owner ? 'secondary' : 'primary'}
              label="Save as Preset"
              fills
              onPress={form.handleSubmit(style => setUnnamed(style))}
            />
            {owner && (
              <Button label="Save" fills once onPress={handleSave(owner.id)} />
            )}
          </Row>
        }>
        {sample && <StyleSample plan={sample} />}
        <FormColumn>
          <Card>
            {session && <PresetChoices />}
            <TextField
              name="bgColor"
              label="Background colour"
              hint="As hex, such as #ffffff"
              verbatim
            />
            <PercentField name="paddingPct" label="Padding" />
          </Card>
          <Card>
            <TextField
              name="outputSize"
              label="Output size"
              hint="In pixels. Marketplaces advise about 1600."
              inputMode="numeric"
            />
            <ChoiceField
              name="outputShape"
              label="Output shape"
              options={SHAPE_LABELS}
              hints={SHAPE_HINTS}
            />
          </Card>
          <Card>
            <WatermarkFields />
          </Card>
        </FormColumn>
        {unnamed && (
          <NameDialog
            title="Save as Preset"
            taken={presets.map(({name}) => name)}
            onSave={name => handleNamed(name, unnamed)}
            onClose={() => setUnnamed(null)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
