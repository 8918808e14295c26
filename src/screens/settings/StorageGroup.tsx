import prettyBytes from 'pretty-bytes';
import {useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {confirmLoss, showFailure} from '../../components/dialogs/ask';
import {Field} from '../../components/forms/Field';
import {ListRow} from '../../components/ListRow';
import {
  clearProcessedFiles,
  measureStorage,
  type StorageUse,
} from '../../services/storage/space';
import {ControlRow} from './ControlRow';
import {Group} from './Group';

export function StorageGroup() {
  const [use, setUse] = useState<StorageUse>();
  useEffect(() => {
    measureStorage().then(setUse, showFailure);
  }, []);

  const handleClear = async () => {
    const isSure = await confirmLoss(
      'Clear processed files?',
      'Finished pictures and ZIPs are removed. Your photos stay, and any session can be processed again.',
      'Clear',
    );
    if (isSure) {
      await clearProcessedFiles();
      setUse(await measureStorage());
    }
  };

  return (
    <Group title="Storage">
      <ListRow
        icon="harddisk"
        title="Storage used"
        subtitle={
          use
            ? `${prettyBytes(use.usedBytes)} · ${prettyBytes(use.freeBytes)} free`
            : 'Measuring…'
        }
      />
      <ControlRow icon="broom">
        <Field
          label="Processed files"
          reading={use && prettyBytes(use.processedBytes)}>
          <Button
            kind="secondary"
            label="Clear processed files"
            onPress={handleClear}
          />
        </Field>
      </ControlRow>
    </Group>
  );
}
