import {measureImage, readGrey} from '../../imaging/images';
import {sampleSize} from '../../native/camera/toSample';
import {WHOLE_FRAME} from '../../rules/crops';
import {newestCapture} from '../../rules/places';
import type {GreyImage} from '../../types/geometry';
import type {Session} from '../../types/records';
import {withSmallCopy} from '../images/drawings';

/** The session's last photo as the trigger would have seen it. */
export async function sampleLastShot(
  session: Session,
): Promise<GreyImage | null> {
  const last = newestCapture(session.slots);
  if (!last || last.broken || last.trigger === 'import') {
    return null;
  }
  return withSmallCopy(
    {sessionId: session.id, captureId: last.id},
    async small =>
      readGrey(
        small,
        {crop: WHOLE_FRAME},
        sampleSize(await measureImage(small)),
      ),
  );
}
