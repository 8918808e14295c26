import {getSession} from '../store/sessionRecords';
import type {Session} from '../types/records';
import type {Navigation} from '../types/routes';

function currentStep({status, calibration, cropMethod, crops}: Session) {
  if (status !== 'capturing') {
    return 'Preview';
  }
  if (!calibration) {
    return 'Calibration';
  }
  return cropMethod === 'manual' && crops.length === 0
    ? 'CropSetup'
    : 'Capture';
}

/** Shows the step that a session has reached, with Home right behind it. */
export function showSession(navigation: Navigation, sessionId: string): void {
  const name = currentStep(getSession(sessionId));
  const [home] = navigation.getState().routes;
  navigation.reset({
    index: 1,
    routes: [
      {key: home.key, name: 'Home'},
      {name, params: {sessionId}},
    ],
  });
}
