import {Button} from '../../components/Button';
import {ask} from '../../components/dialogs/ask';
import {askAboutNameClash} from '../../components/dialogs/askAboutNameClash';
import {Row} from '../../components/Row';
import {showSession} from '../../components/showSession';
import {suspectedSlips} from '../../rules/doubts';
import {describePlace, endsOnLoneFront, placeAt} from '../../rules/places';
import {processSession} from '../../services/process/processing';
import {changeDetails, resumeCapture} from '../../services/sessions/sessions';
import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';

export function PreviewActions({
  navigation,
  session,
}: {
  navigation: Navigation;
  session: Session;
}) {
  const {id: sessionId, status, slots} = session;
  const showResults = () => navigation.navigate('Results', {sessionId});

  const goOnShooting = async (next: 'newCard' | 'missingBack') => {
    await resumeCapture(sessionId, next);
    showSession(navigation, sessionId);
  };

  const acceptsLoneFront = async () => {
    const [slip] = suspectedSlips(session);
    const answer = await ask({
      title: 'Last card has no back',
      message: 'Continue with only its front, or capture the back now.',
      warning:
        slip &&
        `The pairs may have slipped at ${describePlace(placeAt(session, slip.index))}.`,
      choices: [
        ...(slip ? [{label: 'Show Slip', kind: 'secondary'} as const] : []),
        {label: 'Continue', kind: 'secondary'},
        {label: 'Capture Back'},
      ],
    });
    if (answer === 'Capture Back') {
      await goOnShooting('missingBack');
    } else if (answer === 'Show Slip') {
      navigation.navigate('Photo', {sessionId, slotId: slip.slotId});
    }
    return answer === 'Continue';
  };

  const handleProcess = async () => {
    if (endsOnLoneFront(session) && !(await acceptsLoneFront())) {
      return;
    }
    const startNumber = await askAboutNameClash(session, session);
    if (!startNumber) {
      return;
    }
    if (startNumber !== session.startNumber) {
      await changeDetails(sessionId, {startNumber});
    }
    processSession(sessionId);
    showResults();
  };

  return (
    <>
      <Row>
        <Button
          kind="secondary"
          icon="camera-plus-outline"
          label="Add Cards"
          fills
          onPress={() => goOnShooting('newCard')}
        />
        <Button
          kind="secondary"
          icon="palette-outline"
          label="Edit Style"
          fills
          onPress={() => navigation.navigate('Style', {sessionId})}
        />
      </Row>
      {status === 'processed' || status === 'processing' ? (
        <Button label="View Results" onPress={showResults} />
      ) : (
        <Button
          label="Process"
          disabled={slots.length === 0}
          onPress={handleProcess}
        />
      )}
    </>
  );
}
