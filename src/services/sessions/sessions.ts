import {blankSession} from '../../rules/defaults';
import {newId} from '../../rules/ids';
import {withNumbersRetired} from '../../rules/numbering';
import {withoutEmptyEnd, withWholeCards} from '../../rules/slotEdits';
import {commit, renewBackup} from '../../store/recordsStore';
import {sessionIn, updateSession} from '../../store/sessionRecords';
import type {FileNaming, Session} from '../../types/records';
import {finishSharedTasks} from '../images/workQueue';
import {cameraSettingsOf} from '../library/calibrations';
import {changeSettings} from '../library/settings';
import {cancelProcessing} from '../process/processing';
import {exclusively} from '../storage/exclusive';
import {SESSION_FOLDERS, sessionFolder} from '../storage/paths';
import {discard} from '../storage/safeFiles';
import {withdrawUndo} from './undo';

type SessionDetails = FileNaming & Pick<Session, 'name'>;

type SessionChoices = SessionDetails &
  Pick<Session, 'mode' | 'cropMethod' | 'shape'> & {presetId: string};

export async function createSession({
  presetId,
  ...choices
}: SessionChoices): Promise<string> {
  const id = newId();
  await commit(records => {
    const {presets, calibrations, lastCrop, settings} = records;
    const fallback = choices.cropMethod === 'smartEdge' && lastCrop;
    const session: Session = {
      ...blankSession(id),
      ...choices,
      style: (presets.find(preset => preset.id === presetId) ?? presets[0])
        .style,
      calibration: calibrations.length
        ? cameraSettingsOf(calibrations[0])
        : null,
      crops: fallback ? [{fromId: '', region: fallback}] : [],
    };
    return {
      ...records,
      sessions: [session, ...records.sessions],
      settings: {...settings, naming: choices.naming},
    };
  });
  return id;
}

export async function changeDetails(
  sessionId: string,
  details: Partial<SessionDetails>,
): Promise<void> {
  const {naming} = details;
  await Promise.all([
    updateSession(sessionId, () => details),
    naming && changeSettings({naming}),
  ]);
}

/** A lone last front keeps an empty back, unless it is to be shot now. */
export async function resumeCapture(
  sessionId: string,
  next: 'newCard' | 'missingBack',
): Promise<void> {
  await cancelProcessing(sessionId);
  await exclusively(() =>
    updateSession(sessionId, ({slots, mode}) => ({
      status: 'capturing',
      slots: next === 'newCard' ? withWholeCards(slots, mode) : slots,
    })),
  );
}

export function finishCapture(sessionId: string): Promise<void> {
  return exclusively(() =>
    updateSession(sessionId, ({slots}) => ({
      // This becomes `ready` unless the files of an earlier Process still hold.
      status: 'processed',
      slots: withoutEmptyEnd(slots),
    })),
  );
}

export async function deleteSession(sessionId: string): Promise<void> {
  await cancelProcessing(sessionId);
  await exclusively(async () => {
    await commit(records => {
      const session = sessionIn(records, sessionId);
      return session
        ? {
            ...records,
            sessions: records.sessions.filter(other => other !== session),
            retiredNumbers: withNumbersRetired(records.retiredNumbers, session),
          }
        : records;
    });
    await renewBackup().catch(() => {});
    await withdrawUndo();
    await finishSharedTasks();
    await discard(
      ...SESSION_FOLDERS.map(kind => sessionFolder(kind, sessionId)),
    );
  });
}
