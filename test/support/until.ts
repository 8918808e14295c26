import {setTimeout as sleep} from 'node:timers/promises';

/** Keeps to real time while a test fakes the app's timers. */
export async function until(isMet: () => unknown): Promise<void> {
  for (let tries = 0; !isMet(); tries++) {
    if (tries > 2000) {
      throw new Error(`Never met: ${isMet}`);
    }
    await sleep(10);
  }
}
