import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Choices} from '../../components/forms/Choices';
import {UndoBar} from '../../components/repair/UndoBar';
import {Screen} from '../../components/Screen';
import {importAndShow} from '../../components/importFlow';
import {withSession} from '../../components/withSession';
import {findDoubts} from '../../rules/doubts';
import {capturesIn} from '../../rules/places';
import {toggled} from '../../rules/toggled';
import {SPACE} from '../../theme/metrics';
import type {Slot} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {PhotoGrid} from './PhotoGrid';
import {PreviewActions} from './PreviewActions';
import {PreviewMenu} from './PreviewMenu';
import {SelectionActions} from './SelectionActions';

export const PreviewScreen = withSession<ScreenProps<'Preview'>>(
  ({navigation, route, session}) => {
    const {sessionId, needsLook} = route.params;
    const doubts = useMemo(() => findDoubts(session), [session]);
    /** The ids of the photos chosen for rotating, or null when not choosing. */
    const [selection, setSelection] = useState<Set<string> | null>(null);
    const photoCount = capturesIn(session.slots).length;
    const doubtCount = doubts.filter(Boolean).length;

    const handleSlot = ({id, capture}: Slot) => {
      if (!selection) {
        navigation.navigate('Photo', {sessionId, slotId: id, needsLook});
      } else if (capture) {
        setSelection(toggled(selection, capture.id));
      }
    };

    return (
      <Screen
        title="Preview"
        subtitle={session.name}
        actions={
          <PreviewMenu
            navigation={navigation}
            session={session}
            onSelect={() => setSelection(new Set())}
          />
        }
        footer={
          selection ? (
            <SelectionActions
              sessionId={sessionId}
              selection={selection}
              onDone={() => setSelection(null)}
            />
          ) : (
            <>
              <UndoBar />
              <PreviewActions navigation={navigation} session={session} />
            </>
          )
        }>
        {photoCount === 0 ? (
          <EmptyState
            icon="image-multiple-outline"
            title="No photos yet"
            message="Add cards in the booth, or bring photos that you already have.">
            <Button
              label="Import Photos"
              onPress={() => importAndShow(navigation, sessionId)}
            />
          </EmptyState>
        ) : (
          <>
            <View style={styles.filter}>
              <Choices
                label="Show"
                options={{
                  all: `All (${photoCount})`,
                  doubtful: `Needs a look (${doubtCount})`,
                }}
                value={needsLook ? 'doubtful' : 'all'}
                onChange={shown =>
                  navigation.setParams({needsLook: shown === 'doubtful'})
                }
              />
            </View>
            {needsLook && doubtCount === 0 ? (
              <EmptyState
                icon="check-circle-outline"
                title="Nothing needs a look"
                message="No slips, clipped cards, empty slots or missed edges were found."
              />
            ) : (
              <PhotoGrid
                session={session}
                doubts={doubts}
                onlyDoubtful={!!needsLook}
                selection={selection}
                onPress={handleSlot}
              />
            )}
          </>
        )}
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  filter: {
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.m / 2,
  },
});
