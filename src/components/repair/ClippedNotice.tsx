import {useNavigation} from '@react-navigation/native';
import {describePlace, indexOfCapture, placeAt} from '../../rules/places';
import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {Button} from '../Button';
import {Notice} from '../Notice';

export function ClippedNotice({
  session,
  captureId,
}: {
  session: Session;
  captureId: string;
}) {
  const navigation = useNavigation<Navigation>();
  const place = placeAt(session, indexOfCapture(session.slots, captureId));
  return (
    <Notice
      title={`The crop cuts off ${describePlace(place)}`}
      message="The phone may have been bumped. Nothing needs reshooting.">
      <Button
        label="Adjust Crop"
        onPress={() =>
          navigation.navigate('CropSetup', {
            sessionId: session.id,
            fromCaptureId: captureId,
          })
        }
      />
    </Notice>
  );
}
