import {inShootingOrder} from '../rules/places';
import {importPhotos} from '../services/sessions/importing';
import {counted} from '../rules/wording';
import {getSession} from '../store/sessionRecords';
import type {Session} from '../types/records';
import type {Navigation} from '../types/routes';
import {tell, withProgress} from './dialogs/ask';
import type {MenuItem} from './dialogs/MenuButton';
import {showSession} from './showSession';

const REFUSALS_LISTED = 5;

function explainRefusals(session: Session, refusals: string[]): string {
  const unlisted = refusals.length - REFUSALS_LISTED;
  const hasGaps = session.slots.some(slot => !slot.capture);
  return [
    ...refusals.slice(0, REFUSALS_LISTED),
    unlisted > 0 && `And ${unlisted} more.`,
    hasGaps && '\nEmpty slots hold their places, so the other pairs are right.',
  ]
    .filter(Boolean)
    .join('\n');
}

export async function importAndShow(
  navigation: Navigation,
  sessionId: string,
): Promise<void> {
  const {added, refusals} = await withProgress('Importing photos', watcher =>
    importPhotos(sessionId, watcher),
  );
  const session = getSession(sessionId);
  if (added > 0) {
    showSession(navigation, sessionId);
    if (session.cropMethod === 'manual' && session.crops.length === 0) {
      const fromCaptureId = inShootingOrder(session.slots)[0].id;
      navigation.navigate('CropSetup', {sessionId, fromCaptureId});
    }
  }
  if (refusals.length > 0) {
    await tell(
      `${counted(refusals.length, 'picture')} not imported`,
      explainRefusals(session, refusals),
    );
  }
}

export function importMenuItem(
  navigation: Navigation,
  sessionId: string,
): MenuItem {
  return {
    icon: 'image-plus-outline',
    title: 'Import Photos',
    onPress: () => importAndShow(navigation, sessionId),
  };
}
