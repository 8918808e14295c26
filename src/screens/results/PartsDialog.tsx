import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/dialogs/Dialog';
import {ListRow} from '../../components/ListRow';
import {cardRange} from '../../rules/outputs';
import {counted} from '../../rules/wording';
import type {OutputFile} from '../../types/records';

export interface PartedExport {
  title: string;
  reason: string;
  parts: OutputFile[][];
  send(part: OutputFile[]): Promise<void>;
}

/** One tap a part, since only the seller knows when the last has arrived. */
export function PartsDialog({
  job,
  onClose,
}: {
  job: PartedExport;
  onClose(): void;
}) {
  const [opened, setOpened] = useState<number[]>([]);
  const [sending, setSending] = useState<number | null>(null);

  const handleSend = async (index: number) => {
    setSending(index);
    await job.send(job.parts[index]).finally(() => setSending(null));
    setOpened([...opened, index]);
  };

  return (
    <Dialog title={job.title} dismissLabel="Done" onDismiss={onClose}>
      <AppText color="detail">{job.reason}</AppText>
      <View>
        {job.parts.map((part, index) => {
          const [first, last] = cardRange(part);
          const wasOpened = opened.includes(index);
          const state =
            sending === index ? ' · Preparing…' : wasOpened ? ' · Opened' : '';
          return (
            <ListRow
              key={index}
              icon={wasOpened ? 'check' : 'share-variant'}
              title={
                first === last ? `Card ${first}` : `Cards ${first} to ${last}`
              }
              subtitle={counted(part.length, 'file') + state}
              flush
              disabled={sending !== null}
              onPress={() => handleSend(index)}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
