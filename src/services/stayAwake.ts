import {AppState} from 'react-native';
import {screenLock} from '../native/screenLock';

let holders = 0;

function tellSystem(): void {
  screenLock.keepAwake(holders > 0);
}

/** Keeps the screen on until every holder has called what this returns. */
export function stayAwake(): () => void {
  holders++;
  tellSystem();
  // The system forgets the request while the app is away.
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      tellSystem();
    }
  });
  return () => {
    subscription.remove();
    holders--;
    tellSystem();
  };
}
