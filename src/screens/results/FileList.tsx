import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {Choices} from '../../components/forms/Choices';
import {toggled} from '../../rules/toggled';
import {SPACE} from '../../theme/metrics';
import type {OutputFile, Session} from '../../types/records';
import {FileRow} from './FileRow';
import {ResultNotices} from './ResultNotices';

interface Props {
  session: Session;
  files: OutputFile[];
  selection: Set<string>;
  onSelect(fileNames: Set<string>): void;
}

export function FileList({session, files, selection, onSelect}: Props) {
  const saved = new Set(session.savedImageKeys);
  const picks: Record<string, OutputFile[]> = {
    None: [],
    'Select all': files,
    ...(session.mode === 'frontBack' && {
      'Fronts only': files.filter(file => file.side === 'front'),
    }),
  };
  const labels = Object.keys(picks);
  const currentPick = labels.find(
    label =>
      picks[label].length === selection.size &&
      picks[label].every(file => selection.has(file.fileName)),
  );

  return (
    <FlashList
      data={files}
      keyExtractor={file => file.fileName}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <ResultNotices session={session} files={files} />
          <Choices
            label="Selection"
            options={Object.fromEntries(labels.map(label => [label, label]))}
            value={selection.size > 0 ? currentPick : undefined}
            onChange={label =>
              onSelect(new Set(picks[label].map(file => file.fileName)))
            }
          />
        </View>
      }
      renderItem={({item}) => (
        <FileRow
          session={session}
          file={item}
          isSaved={saved.has(item.imageKey)}
          isSelected={selection.has(item.fileName)}
          onPress={() => onSelect(toggled(selection, item.fileName))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: SPACE.m},
  header: {gap: SPACE.m, padding: SPACE.l, paddingBottom: SPACE.s},
});
