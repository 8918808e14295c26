import {measureImage, readGrey} from '../../imaging/images';
import {WHOLE_FRAME} from '../../rules/crops';
import {newestCapture} from '../../rules/places';
import type {GreyImage} from '../../types/geometry';
import type {Session} from '../../types/records';
import {withSmallCopy} from '../images/drawings';

const SAMPLE_LONG_SIDE = 128;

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
    async small => {
      const {width, height} = await measureImage(small);
      const scale = SAMPLE_LONG_SIDE / Math.max(width, height);
      return readGrey(
        small,
        {crop: WHOLE_FRAME},
        {width: Math.round(width * scale), height: Math.round(height * scale)},
      );
    },
  );
}
