import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {withSession} from '../../components/withSession';
import {useState} from 'react';
import {
  cancelProcessing,
  processSession,
  useProcessing,
} from '../../services/process/processing';
import type {ScreenProps} from '../../types/routes';
import {ExportActions} from './ExportActions';
import {FileList} from './FileList';
import {ProcessProgress} from './ProcessProgress';

export const ResultsScreen = withSession<ScreenProps<'Results'>>(
  ({navigation, session}) => {
    const {id, name, status} = session;
    const {progress, failure} = useProcessing(state => state[id]) ?? {};
    /** File names. */
    const [selection, setSelection] = useState(new Set<string>());
    const files = status === 'processed' ? session.output?.files : undefined;

    const handleCancel = () => {
      navigation.goBack();
      return cancelProcessing(id);
    };

    return (
      <Screen
        title="Results"
        subtitle={name}
        footer={
          files && (
            <ExportActions
              session={session}
              files={files}
              selected={files.filter(file => selection.has(file.fileName))}
            />
          )
        }>
        {files ? (
          <FileList
            session={session}
            files={files}
            selection={selection}
            onSelect={setSelection}
          />
        ) : progress ? (
          <ProcessProgress progress={progress} onCancel={handleCancel} />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={failure ? 'Processing stopped' : 'The files are not current'}
            message={
              failure ??
              'Your photos are safe. Process them again to get new files.'
            }>
            <Button label="Try Again" onPress={() => processSession(id)} />
          </EmptyState>
        )}
      </Screen>
    );
  },
);
