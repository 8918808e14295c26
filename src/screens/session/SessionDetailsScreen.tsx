import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {askAboutNameClash} from '../../components/dialogs/askAboutNameClash';
import {FormColumn} from '../../components/forms/FormColumn';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {withSession} from '../../components/withSession';
import {changeDetails} from '../../services/sessions/sessions';
import type {ScreenProps} from '../../types/routes';
import {NumberingFields, PrefixField} from './NamingFields';
import {detailsForm} from './sessionForm';

export const SessionDetailsScreen = withSession<ScreenProps<'SessionDetails'>>(
  ({navigation, session}) => {
    const {name, prefix, naming, mode} = session;
    const form = useForm({
      mode: 'onChange',
      resolver: zodResolver(detailsForm),
      defaultValues: {
        name,
        prefix,
        naming,
        startNumber: String(session.startNumber),
      },
    });
    const markSaved = useDiscardGuard(form.formState.isDirty);

    const handleSave = form.handleSubmit(async details => {
      const startNumber = await askAboutNameClash({...details, mode}, session);
      if (startNumber) {
        await changeDetails(session.id, {...details, startNumber});
        markSaved();
        navigation.goBack();
      }
    });

    return (
      <FormProvider {...form}>
        <Screen
          title="Names and Numbers"
          footer={<Button label="Save" once onPress={handleSave} />}>
          <FormColumn>
            {session.exportedSlots > 0 && (
              <Notice message="This session was already exported. Those copies keep their old names and numbers." />
            )}
            <Card>
              <TextField name="name" label="Name" />
              <PrefixField mode={mode} />
              <NumberingFields mode={mode} />
            </Card>
          </FormColumn>
        </Screen>
      </FormProvider>
    );
  },
);
