import {measureImage} from '../../imaging/images';
import {capturesIn} from '../../rules/places';
import {getSession, updateCaptures} from '../../store/sessionRecords';
import {imagePath} from '../storage/paths';

/** A read can fail once and work later, so no photo stays flagged for that. */
export async function recheckBrokenPhotos(sessionId: string): Promise<void> {
  const readable: string[] = [];
  for (const {id, broken} of capturesIn(getSession(sessionId).slots)) {
    if (broken) {
      await measureImage(imagePath('photos', sessionId, id)).then(
        () => readable.push(id),
        () => {},
      );
    }
  }
  await updateCaptures(sessionId, readable, () => ({broken: false}));
}
