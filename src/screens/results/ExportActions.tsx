import {useState} from 'react';
import {Button} from '../../components/Button';
import {ask} from '../../components/dialogs/ask';
import {Row} from '../../components/Row';
import {MAX_FILES_PER_SHARE} from '../../rules/limits';
import {counted} from '../../rules/wording';
import {exportZip, planZipParts} from '../../services/export/exportZip';
import {planShareBatches, shareFiles} from '../../services/export/shareFiles';
import type {OutputFile, Session} from '../../types/records';
import {PartsDialog, type PartedExport} from './PartsDialog';
import {SaveToPhotosButton} from './SaveToPhotosButton';

interface Props {
  session: Session;
  files: OutputFile[];
  selected: OutputFile[];
}

export function ExportActions({session, files, selected}: Props) {
  const [parted, setParted] = useState<PartedExport | null>(null);
  const [isZipping, setZipping] = useState(false);
  const isEmpty = files.length === 0;

  const begin = (job: PartedExport) =>
    job.parts.length === 1 ? job.send(job.parts[0]) : setParted(job);

  const handleShare = (chosen: OutputFile[]) =>
    begin({
      title: 'Share in batches',
      reason: `Each holds up to ${MAX_FILES_PER_SHARE} files, and no pair is split. Export ZIP sends everything at once.`,
      parts: planShareBatches(chosen),
      send: batch => shareFiles(session.id, batch),
    });

  const chooseZipFiles = async () => {
    if (selected.length === 0 || selected.length === files.length) {
      return files;
    }
    const answer = await ask({
      title: 'Which files?',
      message: `You have selected ${selected.length} of ${counted(files.length, 'file')}.`,
      choices: [{label: 'All Files', kind: 'secondary'}, {label: 'Selected'}],
    });
    return answer && (answer === 'Selected' ? selected : files);
  };

  const handleZip = async () => {
    const chosen = await chooseZipFiles();
    if (!chosen) {
      return;
    }
    setZipping(true);
    try {
      await begin({
        title: 'Export in parts',
        reason:
          'One ZIP would be too large. Each part holds whole cards and its own manifest. Let one arrive before you start the next.',
        parts: await planZipParts(session.id, chosen),
        send: part => exportZip(session.id, part),
      });
    } finally {
      setZipping(false);
    }
  };

  return (
    <Row>
      <Button
        icon="share-variant"
        label="Share All"
        fills
        once
        disabled={isEmpty}
        onPress={() => handleShare(files)}
      />
      <Button
        kind="secondary"
        label="Share Selected"
        fills
        once
        disabled={selected.length === 0}
        onPress={() => handleShare(selected)}
      />
      <Button
        kind="secondary"
        label={isZipping ? 'Zipping…' : 'Export ZIP'}
        fills
        once
        disabled={isEmpty}
        onPress={handleZip}
      />
      <SaveToPhotosButton session={session} fileCount={files.length} />
      {parted && <PartsDialog job={parted} onClose={() => setParted(null)} />}
    </Row>
  );
}
