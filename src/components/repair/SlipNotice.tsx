import type {SuspectedSlip} from '../../rules/doubts';
import {describePlace, placeAt} from '../../rules/places';
import {
  dismissSlip,
  insertSlotBefore,
  removeSlot,
} from '../../services/sessions/repairs';
import type {Session} from '../../types/records';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {mayRenumber} from './renumbering';

const SYMPTOMS = {
  extra: 'It looks like the photo before it.',
  missed: 'Fronts and backs change places here.',
};

export function SlipNotice({
  session,
  slip,
}: {
  session: Session;
  slip: SuspectedSlip;
}) {
  const {index, slotId, likely} = slip;
  const repairBy =
    (repair: (sessionId: string, slotId: string) => Promise<unknown>) =>
    async () =>
      (await mayRenumber(session, index)) && repair(session.id, slotId);

  return (
    <Notice
      title={`Possible slip at ${describePlace(placeAt(session, index))}`}
      message={`${SYMPTOMS[likely]} An extra shot is removed; a missed one gets an empty slot.`}
      onDismiss={() => dismissSlip(session.id, slotId)}>
      <Button
        kind={likely === 'extra' ? 'primary' : 'secondary'}
        label="Extra shot"
        fills
        once
        onPress={repairBy(removeSlot)}
      />
      <Button
        kind={likely === 'missed' ? 'primary' : 'secondary'}
        label="Missed shot"
        fills
        once
        onPress={repairBy(insertSlotBefore)}
      />
    </Notice>
  );
}
