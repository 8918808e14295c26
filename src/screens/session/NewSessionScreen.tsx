import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {askAboutNameClash} from '../../components/dialogs/askAboutNameClash';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormColumn} from '../../components/forms/FormColumn';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {importAndShow} from '../../components/importFlow';
import {MODE_LABELS, namesById} from '../../components/labels';
import {Screen} from '../../components/Screen';
import {showSession} from '../../components/showSession';
import {prefixField, suggestPrefix} from '../../rules/fields';
import {nextFreeNumber} from '../../rules/numbering';
import {createSession, finishCapture} from '../../services/sessions/sessions';
import {useRecords} from '../../store/recordsStore';
import type {CardShape} from '../../types/geometry';
import type {CropMethod} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {NumberingFields, PrefixField} from './NamingFields';
import {RoomLeft} from './RoomLeft';
import {newSessionForm} from './sessionForm';

const CROP_LABELS: Record<CropMethod, string> = {
  manual: 'Manual crop',
  smartEdge: 'Smart edge (beta)',
};

const CROP_HINTS: Record<CropMethod, string> = {
  manual: 'One crop for every photo. Lay each card in the same spot.',
  smartEdge: 'Finds and straightens each card, wherever it lies.',
};

const SHAPE_LABELS: Record<CardShape, string> = {
  standard: 'Standard',
  yugioh: 'Yu-Gi-Oh',
  topLoader: 'Top-loader',
  slab: 'Slab',
};

export function NewSessionScreen({navigation}: ScreenProps<'NewSession'>) {
  const records = useRecords();
  const [showsMore, setShowsMore] = useState(false);
  // Suggestions stop for a field once the seller has typed in it.
  const typed = useRef({prefix: false, startNumber: false}).current;
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(newSessionForm),
    defaultValues: {
      name: '',
      prefix: '',
      mode: records.settings.defaultMode,
      cropMethod: 'manual' as const,
      presetId: records.presets[0].id,
      shape: 'standard' as const,
      naming: records.settings.naming,
      startNumber: '1',
    },
  });
  const {name, mode} = form.watch();
  const markSaved = useDiscardGuard(name.trim() !== '');

  const suggestStartFor = (prefix: string) => {
    if (!typed.startNumber) {
      const next = nextFreeNumber(
        records,
        prefixField.safeParse(prefix).data ?? '',
      );
      form.setValue('startNumber', String(next));
    }
  };

  const handleName = (text: string) => {
    if (!typed.prefix) {
      const prefix = suggestPrefix(text);
      form.setValue('prefix', prefix, {shouldValidate: prefix !== ''});
      suggestStartFor(prefix);
    }
  };

  const handlePrefix = (text: string) => {
    typed.prefix = text !== '';
    suggestStartFor(text);
  };

  const createAnd = (goOn: (sessionId: string) => unknown) =>
    form.handleSubmit(
      async choices => {
        const startNumber = await askAboutNameClash(choices);
        if (startNumber) {
          const sessionId = await createSession({...choices, startNumber});
          markSaved();
          await goOn(sessionId);
        }
      },
      errors => errors.startNumber && setShowsMore(true),
    );

  const handleContinue = createAnd(sessionId =>
    showSession(navigation, sessionId),
  );

  const handleImport = createAnd(async sessionId => {
    await finishCapture(sessionId);
    showSession(navigation, sessionId);
    await importAndShow(navigation, sessionId);
  });

  return (
    <FormProvider {...form}>
      <Screen
        title="New Session"
        footer={<Button label="Continue" once onPress={handleContinue} />}>
        <FormColumn>
          <Card>
            <TextField
              name="name"
              label="Name"
              placeholder="Binder 3"
              autoFocus
              onTyped={handleName}
            />
            <PrefixField mode={mode} onTyped={handlePrefix} />
          </Card>
          <Card>
            <ChoiceField name="mode" label="Mode" options={MODE_LABELS} />
            <ChoiceField
              name="cropMethod"
              label="Crop method"
              options={CROP_LABELS}
              hints={CROP_HINTS}
            />
            <ChoiceField
              name="presetId"
              label="Style preset"
              options={namesById(records.presets)}
            />
          </Card>
          {showsMore ? (
            <Card>
              <ChoiceField
                name="shape"
                label="Card shape"
                options={SHAPE_LABELS}
              />
              <NumberingFields
                mode={mode}
                onStartTyped={() => (typed.startNumber = true)}
              />
              <Button
                kind="secondary"
                icon="image-plus-outline"
                label="Import Photos"
                once
                onPress={handleImport}
              />
            </Card>
          ) : (
            <Button
              kind="plain"
              icon="chevron-down"
              label="More options"
              onPress={() => setShowsMore(true)}
            />
          )}
          <RoomLeft mode={mode} />
        </FormColumn>
      </Screen>
    </FormProvider>
  );
}
