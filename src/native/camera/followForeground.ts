import {AppState} from 'react-native';

/**
 * Reports now and at each change. The `inactive` state, as under Control
 * Centre, counts as the foreground, since a stop would cost the camera's locks.
 */
export function followForeground(report: (inForeground: boolean) => void): {
  remove(): void;
} {
  let inForeground = AppState.currentState !== 'background';
  report(inForeground);
  return AppState.addEventListener('change', state => {
    if (inForeground !== (state !== 'background')) {
      inForeground = !inForeground;
      report(inForeground);
    }
  });
}
