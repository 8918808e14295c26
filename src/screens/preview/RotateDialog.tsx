import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/dialogs/Dialog';
import {SlotPicture} from '../../components/pictures/SlotPicture';
import {Row} from '../../components/Row';
import {sidesPerCard} from '../../rules/places';
import {capitalized} from '../../rules/wording';
import {rotateSides} from '../../services/sessions/framing';
import type {Session, Side} from '../../types/records';
import {TurnButtons} from './TurnButtons';

/** Each shows the slot at its own index: the first front, the first back. */
const GROUPS: {subject: string; sides: Side[]}[] = [
  {subject: 'all photos', sides: ['front', 'back']},
  {subject: 'all backs', sides: ['back']},
];

interface Props {
  session: Session;
  onSelect(): void;
  onClose(): void;
}

export function RotateDialog({session, onSelect, onClose}: Props) {
  const handleSelect = () => {
    onClose();
    onSelect();
  };

  return (
    <Dialog title="Rotate" dismissLabel="Done" onDismiss={onClose}>
      {GROUPS.slice(0, sidesPerCard(session.mode)).map(
        ({subject, sides}, index) => (
          <Row key={subject}>
            <SlotPicture
              session={session}
              index={index}
              style={styles.picture}
            />
            <AppText style={styles.label}>{capitalized(subject)}</AppText>
            <TurnButtons
              subject={subject}
              onTurn={by => rotateSides(session.id, sides, by)}
            />
          </Row>
        ),
      )}
      <Button kind="secondary" label="Select Photos" onPress={handleSelect} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: {width: 56},
  label: {flex: 1},
});
