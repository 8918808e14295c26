import {Mutex} from 'async-mutex';

const mutex = new Mutex();

/** Runs a step that changes both files and records with no other between. */
export function exclusively<T>(step: () => Promise<T>): Promise<T> {
  return mutex.runExclusive(step);
}
