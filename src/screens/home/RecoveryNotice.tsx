import {useState} from 'react';
import {Button} from '../../components/Button';
import {ControlPanel} from '../../components/ControlPanel';
import {ask, confirmLoss} from '../../components/dialogs/ask';
import {MODE_LABELS} from '../../components/labels';
import {Notice} from '../../components/Notice';
import {counted} from '../../rules/wording';
import {useStartUp} from '../../services/startUp';
import {
  deleteFoundPhotos,
  foundPhotosLackSession,
  recoverFoundPhotos,
  useFoundCount,
} from '../../services/storage/foundPhotos';

const DAMAGE = {
  none: null,
  backupOpened:
    'Its last good copy is open, so your latest change may be missing.',
  unreadable:
    'No good copy was left. The damaged file is set aside, and no photo was removed.',
};

async function handleRecover() {
  const answer = (await foundPhotosLackSession())
    ? await ask({
        title: 'How were these cards shot?',
        message:
          'The photos come back in shooting order, in their own sessions.',
        choices: [{label: MODE_LABELS.front}, {label: MODE_LABELS.frontBack}],
      })
    : MODE_LABELS.front;
  if (answer) {
    await recoverFoundPhotos(
      answer === MODE_LABELS.front ? 'front' : 'frontBack',
    );
  }
}

export function RecoveryNotice() {
  const [isRead, setRead] = useState(false);
  const damage = useStartUp(
    start => start.phase === 'open' && DAMAGE[start.damage],
  );
  const foundCount = useFoundCount();
  const photos = counted(foundCount, 'photo');
  const unreadDamage = !isRead && damage;

  const handleDelete = async () => {
    if (await confirmLoss(`Delete ${photos}?`, 'This cannot be undone.')) {
      await deleteFoundPhotos();
    }
  };

  if (!unreadDamage && foundCount === 0) {
    return null;
  }
  return (
    <ControlPanel>
      {unreadDamage ? (
        <Notice
          title="The list of sessions was damaged"
          message={unreadDamage}
          onDismiss={() => setRead(true)}
        />
      ) : null}
      {foundCount > 0 && (
        <Notice kind="info" title={`${photos} can be recovered`}>
          <Button kind="plain" label="Delete Photos" onPress={handleDelete} />
          <Button label="Recover" onPress={handleRecover} />
        </Notice>
      )}
    </ControlPanel>
  );
}
