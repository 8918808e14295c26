import {findSamePicture, readGrey} from '../../imaging/images';
import {cropFor, WHOLE_FRAME} from '../../rules/crops';
import {capturesIn} from '../../rules/places';
import type {GreyImage, Quad} from '../../types/geometry';
import type {Capture, Session} from '../../types/records';
import {FACE_SIZE} from '../../vision/likeness/samePicture';
import {withSmallCopy} from './drawings';

interface Look {
  id: string;
  count: number;
  /** The photo of it that lies nearest, and so was taken in the same light. */
  nearest: Capture;
  distance: number;
}

/** Far enough to reach the last back across a doubled front. */
const NEARBY = 3;
const COMMON_LOOKS = 2;
const FACES_KEPT = 32;

const faces = new Map<string, GreyImage>();

async function faceOf(
  session: Session,
  captureId: string,
  outline?: Quad | null,
): Promise<GreyImage> {
  const region = outline
    ? {outline}
    : {crop: cropFor(session.crops, captureId) ?? WHOLE_FRAME};
  const face =
    faces.get(captureId) ??
    (await withSmallCopy({sessionId: session.id, captureId}, small =>
      readGrey(small, region, FACE_SIZE),
    ));
  if (faces.size >= FACES_KEPT) {
    faces.clear();
  }
  faces.set(captureId, face);
  return face;
}

function likelyLooks(session: Session, captureId: string): Look[] {
  const captures = capturesIn(session.slots);
  const at = captures.findIndex(capture => capture.id === captureId);
  const looks = new Map<string, Look>();
  captures.forEach((capture, index) => {
    const id = capture.findings?.lookId;
    if (id && !capture.broken) {
      const distance = Math.abs(index - at);
      const known = looks.get(id);
      const closer =
        known && known.distance < distance
          ? known
          : {nearest: capture, distance};
      looks.set(id, {...closer, id, count: (known?.count ?? 0) + 1});
    }
  });
  return [...looks.values()]
    .sort((a, b) => b.count - a.count || a.distance - b.distance)
    .filter((look, rank) => rank < COMMON_LOOKS || look.distance <= NEARBY);
}

/** The look of the photos that show this picture too, or else a new one. */
export async function findLookId(
  session: Session,
  captureId: string,
  outline: Quad | null,
): Promise<string> {
  const known: {id: string; face: GreyImage}[] = [];
  for (const {id, nearest} of likelyLooks(session, captureId)) {
    // A broken neighbour is no reason to fail this photo.
    await faceOf(session, nearest.id, nearest.findings?.outline).then(
      face => known.push({id, face}),
      () => {},
    );
  }
  const match = await findSamePicture(
    await faceOf(session, captureId, outline),
    known.map(({face}) => face),
  );
  return known[match]?.id ?? captureId;
}
