import {useFormContext} from 'react-hook-form';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {TextField} from '../../components/forms/TextField';
import {firstCardNames} from '../../rules/fileNames';
import type {Mode, Naming} from '../../types/records';
import {detailsForm, type TypedDetails} from './sessionForm';

const NAMING_LABELS: Record<Naming, string> = {
  letters: '_F / _B',
  digits: '_1 / _2',
  words: '-front / -back',
  running: 'Running number',
};

const NAMING_USES: Record<Naming, string> = {
  letters: 'Easy to read, but backs sort first.',
  digits: 'Pairs in most bulk listers.',
  words: 'For listers that look for the side’s name.',
  running: 'For listers that take files two at a time.',
};

const namingForm = detailsForm.omit({name: true});

/** The first card's file names, or nothing while a field is not valid. */
function useExample(mode: Mode, fallbackPrefix = '') {
  const typed = useFormContext<TypedDetails>().watch();
  const {data} = namingForm.safeParse({
    ...typed,
    prefix: typed.prefix || fallbackPrefix,
  });
  return data && {...data, names: firstCardNames({...data, mode}).join(', ')};
}

export function PrefixField({
  mode,
  onTyped,
}: {
  mode: Mode;
  onTyped?(prefix: string): void;
}) {
  const example = useExample(mode);
  const start =
    example && example.startNumber > 1
      ? `Starts at card ${example.startNumber}: `
      : '';
  return (
    <TextField
      name="prefix"
      label="File name prefix"
      verbatim
      hint={example ? start + example.names : 'Letters, digits, _ and -'}
      onTyped={onTyped}
    />
  );
}

export function NumberingFields({
  mode,
  onStartTyped,
}: {
  mode: Mode;
  onStartTyped?(): void;
}) {
  const example = useExample(mode, 'cards');
  return (
    <>
      <ChoiceField
        name="naming"
        label="File names"
        options={NAMING_LABELS}
        hints={
          example && {
            [example.naming]: `${example.names}\n${NAMING_USES[example.naming]}`,
          }
        }
      />
      <TextField
        name="startNumber"
        label="Start number"
        inputMode="numeric"
        onTyped={onStartTyped}
      />
    </>
  );
}
