import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import * as z from 'zod';
import {nameField} from '../../rules/fields';
import {Button} from '../Button';
import {TextField} from '../forms/TextField';
import {showFailure} from './ask';
import {Dialog} from './Dialog';

interface Props {
  title: string;
  name?: string;
  /** Names that others in the same list have. */
  taken: string[];
  onSave(name: string): Promise<void>;
  onClose(): void;
}

export function NameDialog({title, name = '', taken, onSave, onClose}: Props) {
  const freeName = nameField.refine(
    typed => !taken.some(other => other.toLowerCase() === typed.toLowerCase()),
    'That name is taken.',
  );
  const form = useForm({
    defaultValues: {name},
    resolver: zodResolver(z.object({name: freeName})),
  });

  const handleSave = form.handleSubmit(async values => {
    await onSave(values.name);
    onClose();
  });

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={<Button label="Save" onPress={handleSave} />}>
      <FormProvider {...form}>
        <TextField
          name="name"
          label="Name"
          autoFocus
          onSubmitEditing={() => handleSave().catch(showFailure)}
        />
      </FormProvider>
    </Dialog>
  );
}
