import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useRecords} from '../../store/recordsStore';
import {SPACE} from '../../theme/metrics';
import type {ScreenProps} from '../../types/routes';
import {RecoveryNotice} from './RecoveryNotice';
import {SessionRow} from './SessionRow';

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const sessions = useRecords(records => records.sessions);
  const newSession = (
    <Button
      icon="plus"
      label="New Session"
      onPress={() => navigation.navigate('NewSession')}
    />
  );

  return (
    <Screen
      title="Cardstill"
      actions={
        <IconButton
          icon="cog"
          label="Settings"
          color="detail"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={sessions.length > 0 && newSession}>
      <RecoveryNotice />
      {sessions.length === 0 ? (
        <EmptyState
          icon="cards-outline"
          title="No sessions yet"
          message="Fix your phone over the booth, and each card is photographed as you lay it down.">
          {newSession}
        </EmptyState>
      ) : (
        <FlatList
          data={sessions}
          renderItem={({item}) => <SessionRow session={item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: SPACE.l - SPACE.m / 2},
});
