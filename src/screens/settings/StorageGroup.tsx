import prettyBytes from 'pretty-bytes';
import {useEffect, useState} from 'react';
import {confirmLoss, showFailure} from '../../components/dialogs/ask';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {
  clearProcessedFiles,
  measureStorage,
  type StorageUse,
} from '../../services/storage/space';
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
      <ListRow
        icon="broom"
        title="Clear processed files"
        subtitle={
          use
            ? `Frees ${prettyBytes(use.processedBytes)}. Your photos stay.`
            : 'Your photos stay.'
        }
        onPress={handleClear}>
        <Icon name="chevron-right" />
      </ListRow>
    </Group>
  );
}
