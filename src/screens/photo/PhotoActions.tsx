import {Button} from '../../components/Button';
import {ask} from '../../components/dialogs/ask';
import {renumberingWarning} from '../../components/repair/renumbering';
import {Row} from '../../components/Row';
import {placeAt} from '../../rules/places';
import {removeCard, removeSlot} from '../../services/sessions/repairs';
import type {SlotProps} from './SlotProps';

export function PhotoActions({navigation, session, index}: SlotProps) {
  const {id: slotId, capture} = session.slots[index];
  const sessionId = session.id;

  const handleDelete = async () => {
    const {cardNumber} = placeAt(session, index);
    const alone = capture ? 'This Photo Only' : 'This Slot Only';
    const warning = renumberingWarning(session, index);
    const answer = await ask<string>(
      session.mode === 'front'
        ? {
            title: `Delete card ${cardNumber}?`,
            message: 'Later cards move up by one number.',
            warning,
            choices: [{label: 'Delete', kind: 'danger'}],
          }
        : {
            title: 'Remove the whole pair?',
            message: `Removing both sides of card ${cardNumber} keeps the other pairs as they are. Removing one side moves every later photo up, which mends an extra shot.`,
            warning,
            choices: [
              {label: alone, kind: 'secondary'},
              {label: 'Remove Pair', kind: 'danger'},
            ],
          },
    );
    if (answer) {
      await (answer === alone ? removeSlot : removeCard)(sessionId, slotId);
    }
  };

  return (
    <Row>
      <Button
        kind="secondary"
        icon="delete-outline"
        label="Delete"
        fills
        onPress={handleDelete}
      />
      <Button
        icon="camera-retake-outline"
        label={capture ? 'Retake' : 'Shoot'}
        fills
        onPress={() => navigation.navigate('Capture', {sessionId, slotId})}
      />
    </Row>
  );
}
