import {undrawableCharacters} from '../../imaging/images';
import {picker} from '../../native/picker';
import {newId} from '../../rules/ids';
import {commit} from '../../store/recordsStore';
import {updateSession} from '../../store/sessionRecords';
import type {Style} from '../../types/recipe';
import {WATERMARKS} from '../storage/paths';
import {storePicked} from '../storage/pickedImages';

export function saveSessionStyle(
  sessionId: string,
  style: Style,
): Promise<void> {
  return updateSession(sessionId, () => ({style}));
}

export function addPreset(name: string, style: Style): Promise<void> {
  return commit(records => ({
    ...records,
    presets: [...records.presets, {id: newId(), name, style}],
  }));
}

/** The path of the app's own copy, or null when the seller cancels. */
export async function pickWatermarkImage(): Promise<string | null> {
  const picked = await picker.pickWatermark();
  if (!picked) {
    return null;
  }
  const path = `${WATERMARKS}/${newId()}.png`;
  await storePicked(picked, path).finally(() => picked.release());
  return path;
}

/** Why this text cannot be a watermark, or null when it can. */
export async function watermarkTextProblem(
  text: string,
): Promise<string | null> {
  const characters = await undrawableCharacters(text);
  const named = characters.map(character => `“${character}”`).join(', ');
  return named ? `The watermark font can’t draw ${named}.` : null;
}
