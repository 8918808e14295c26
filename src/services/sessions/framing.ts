import {withCropFrom} from '../../rules/crops';
import {newId} from '../../rules/ids';
import {addTurns} from '../../rules/recipes';
import {commit} from '../../store/recordsStore';
import {updateCaptures, updateSession} from '../../store/sessionRecords';
import type {Quad} from '../../types/geometry';
import type {QuarterTurns} from '../../types/recipe';
import type {CropRegion, Side} from '../../types/records';

/** The crop holds from the given photo on, or else from the next to be taken. */
export async function saveCrop(
  sessionId: string,
  region: CropRegion,
  fromId: string = newId(),
): Promise<void> {
  await Promise.all([
    updateSession(sessionId, ({crops}) => ({
      crops: withCropFrom(crops, {fromId, region}),
    })),
    commit(records => ({...records, lastCrop: region})),
  ]);
}

/** Null goes back to the session's crop or the detected outline. */
export function saveCorners(
  sessionId: string,
  captureId: string,
  corners: Quad | null,
): Promise<void> {
  return updateCaptures(sessionId, [captureId], () => ({corners}));
}

/** Holds for photos still to come as well. */
export function rotateSides(
  sessionId: string,
  sides: Side[],
  by: QuarterTurns,
): Promise<void> {
  return updateSession(sessionId, session => {
    const turns = {...session.turns};
    for (const side of sides) {
      turns[side] = addTurns(turns[side], by);
    }
    return {turns};
  });
}

export function rotatePhotos(
  sessionId: string,
  captureIds: Iterable<string>,
  by: QuarterTurns,
): Promise<void> {
  return updateCaptures(sessionId, captureIds, ({turns}) => ({
    turns: addTurns(turns, by),
  }));
}
