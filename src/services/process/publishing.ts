import {files} from '../../native/files';
import {newId} from '../../rules/ids';
import {planOutputs} from '../../rules/outputs';
import {getSession, updateSession} from '../../store/sessionRecords';
import {listFinals} from '../images/drawnImages';
import {exclusively} from '../storage/exclusive';
import {runFolder, sessionFolder} from '../storage/paths';
import {discard} from '../storage/safeFiles';

/**
 * Moves the final images into a new folder under their names, and switches the
 * session to it. False, with nothing done, while any is still to be drawn.
 */
export function publishOutputs(sessionId: string): Promise<boolean> {
  return exclusively(async () => {
    const session = getSession(sessionId);
    const planned = planOutputs(session);
    const drawn = await listFinals(session);
    if (!planned?.every(file => drawn.has(file.imageKey))) {
      return false;
    }
    const output = {id: newId(), files: planned};
    const folder = runFolder(sessionId, output.id);
    try {
      await files.makeFolder(folder);
      await Promise.all(
        planned.map(({imageKey, fileName}) =>
          files.move(drawn.get(imageKey)!, `${folder}/${fileName}`),
        ),
      );
      await updateSession(sessionId, () => ({output, status: 'processed'}));
    } catch (error) {
      await discard(folder);
      throw error;
    }
    if (session.output) {
      await discard(runFolder(sessionId, session.output.id));
    }
    await discard(
      sessionFolder('exports', sessionId),
      sessionFolder('finals', sessionId),
    );
    return true;
  });
}
