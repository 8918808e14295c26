import {Mutex} from 'async-mutex';
import type {ScreenLock} from '../types/device';

const queue = new Mutex();
let isWanted = false;
let lock: WakeLockSentinel | undefined;

async function apply() {
  try {
    await queue.runExclusive(async () => {
      await lock?.release();
      lock = isWanted ? await navigator.wakeLock.request('screen') : undefined;
    });
  } catch {
    // Refused in a hidden tab or on a low battery. The screen may then dim.
  }
}

// The browser drops the lock whenever the tab is hidden.
document.addEventListener('visibilitychange', apply);

export const screenLock: ScreenLock = {
  keepAwake(on) {
    isWanted = on;
    apply();
  },
};
