import {capturesIn} from '../../rules/places';
import {planImage} from '../../rules/recipes';
import type {Session} from '../../types/records';
import {imagePath, runFolder, sessionFolder, stemOf} from '../storage/paths';
import {discardAllBut, namesIn} from '../storage/safeFiles';

/** The final images on disk, by key: drawn ahead, or left by the last Process. */
export async function listFinals(
  session: Session,
): Promise<Map<string, string>> {
  const {id, output} = session;
  const keys = (await namesIn(sessionFolder('finals', id))).map(stemOf);
  const paths = new Map(keys.map(key => [key, imagePath('finals', id, key)]));
  if (output) {
    const folder = runFolder(id, output.id);
    const present = new Set(await namesIn(folder));
    for (const {fileName, imageKey} of output.files) {
      if (present.has(fileName)) {
        paths.set(imageKey, `${folder}/${fileName}`);
      }
    }
  }
  return paths;
}

/** Drops the images of recipes and photos that the session no longer has. */
export async function discardStaleImages(session: Session): Promise<void> {
  const wanted = new Set([
    ...capturesIn(session.slots).map(capture => capture.id),
    ...session.slots.map((_, index) => planImage(session, index)?.key),
  ]);
  for (const kind of ['finals', 'thumbs', 'small'] as const) {
    await discardAllBut(sessionFolder(kind, session.id), name =>
      wanted.has(stemOf(name)),
    );
  }
}
