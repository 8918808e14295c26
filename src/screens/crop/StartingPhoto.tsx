import {AppText} from '../../components/AppText';
import {Stepper} from '../../components/Stepper';
import {
  describePlace,
  indexOfCapture,
  inShootingOrder,
  placeAt,
} from '../../rules/places';
import {counted} from '../../rules/wording';
import type {Session} from '../../types/records';

interface Props {
  session: Session;
  captureId: string;
  onChoose(captureId: string): void;
}

/** Chooses the photo from which an adjusted crop holds. */
export function StartingPhoto({session, captureId, onChoose}: Props) {
  const ids = inShootingOrder(session.slots).map(capture => capture.id);
  const at = ids.indexOf(captureId);
  const place = placeAt(session, indexOfCapture(session.slots, captureId));
  return (
    <Stepper
      noun="photo"
      previous={ids[at - 1]}
      next={ids[at + 1]}
      onStep={onChoose}>
      <AppText variant="label">From {describePlace(place)}</AppText>
      <AppText variant="detail">
        {counted(ids.length - at, 'photo')}, and any still to come
      </AppText>
    </Stepper>
  );
}
