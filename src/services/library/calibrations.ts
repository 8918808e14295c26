import {newId} from '../../rules/ids';
import {commit} from '../../store/recordsStore';
import {updateSession} from '../../store/sessionRecords';
import type {Calibration, CameraSettings} from '../../types/records';

export function cameraSettingsOf(source: CameraSettings): CameraSettings {
  const {focus, exposureBias, whiteBalance, zoom, torch} = source;
  return {focus, exposureBias, whiteBalance, zoom, torch};
}

function freeName(calibrations: Calibration[]): string {
  const taken = new Set(calibrations.map(({name}) => name));
  let number = calibrations.length + 1;
  while (taken.has(`Booth ${number}`)) {
    number++;
  }
  return `Booth ${number}`;
}

/** Stores the settings for new sessions, and gives them to this one. */
export async function saveCalibration(
  settings: CameraSettings,
  sessionId?: string,
): Promise<void> {
  const text = (values: CameraSettings) =>
    JSON.stringify(cameraSettingsOf(values));
  await Promise.all([
    commit(records => {
      const {calibrations} = records;
      const saved = calibrations.find(old => text(old) === text(settings)) ?? {
        ...settings,
        id: newId(),
        name: freeName(calibrations),
        createdAt: new Date().toISOString(),
      };
      const others = calibrations.filter(other => other !== saved);
      return {...records, calibrations: [saved, ...others]};
    }),
    sessionId && updateSession(sessionId, () => ({calibration: settings})),
  ]);
}
