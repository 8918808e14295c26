import type {Instance} from '../types/device';

const LOCK_NAME = 'cardstill';

let claimed: Promise<void> | undefined;

/** Says whether it got the lock, which it then holds until the tab closes. */
function holdLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

async function waitForLock(onWait: () => void) {
  if (!(await holdLock({ifAvailable: true}))) {
    onWait();
    await holdLock({});
  }
}

export const instance: Instance = {
  // A tab that claims again must not wait for itself.
  claim: onWait => (claimed ??= waitForLock(onWait)),
};
