import {Button} from '../../components/Button';
import {ask, tell, withProgress} from '../../components/dialogs/ask';
import {openSettings} from '../../components/dialogs/openSettings';
import {photoLibrary} from '../../native/photoLibrary';
import {counted} from '../../rules/wording';
import {saveToPhotos, unsavedFiles} from '../../services/export/saveToPhotos';
import {explainFailure} from '../../services/storage/space';
import {getSession} from '../../store/sessionRecords';
import type {Session} from '../../types/records';

async function explainRefusal() {
  const answer = await ask({
    title: 'Photo library access is off',
    message:
      'Allow Cardstill to add photos in Settings. You can share the files without it.',
    choices: [{label: 'Open Settings'}],
  });
  if (answer) {
    await openSettings();
  }
}

export function SaveToPhotosButton({
  session,
  fileCount,
}: {
  session: Session;
  fileCount: number;
}) {
  const unsaved = unsavedFiles(session).length;

  const handleSave = async () => {
    try {
      const isAllowed = await withProgress(
        `Saving to ${photoLibrary.name}`,
        watcher => saveToPhotos(session.id, watcher),
      );
      if (!isAllowed) {
        await explainRefusal();
      }
    } catch (error) {
      const left = counted(
        unsavedFiles(getSession(session.id)).length,
        'picture',
      );
      await tell(
        `${left} not saved`,
        `${await explainFailure(error)}\n\nSave again to go on from there.`,
      );
    }
  };

  const labelOnceBegun =
    unsaved > 0 ? `Save ${unsaved} new` : `Saved to ${photoLibrary.name}`;
  return (
    <Button
      kind="secondary"
      label={unsaved === fileCount ? 'Save All to Photos' : labelOnceBegun}
      fills
      once
      disabled={unsaved === 0}
      onPress={handleSave}
    />
  );
}
