import {usePreventRemove} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {rotatePhotos} from '../../services/sessions/framing';
import {TurnButtons} from './TurnButtons';

interface Props {
  sessionId: string;
  selection: Set<string>;
  onDone(): void;
}

export function SelectionActions({sessionId, selection, onDone}: Props) {
  // Back ends the selection before it leaves Preview.
  usePreventRemove(true, onDone);
  return (
    <Row>
      <AppText variant="label" aria-live="polite" style={styles.count}>
        {selection.size} selected
      </AppText>
      <TurnButtons
        subject="selected"
        disabled={selection.size === 0}
        onTurn={by => rotatePhotos(sessionId, selection, by)}
      />
      <Button label="Done" onPress={onDone} />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {flexGrow: 1},
});
