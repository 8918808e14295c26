import {create} from 'zustand';
import {FRESH_RECORDS} from '../rules/defaults';
import type {Records} from '../types/records';
import type {Repository} from './Repository';

type Change = (records: Records) => Records;

interface Batch {
  changes: Change[];
  saved: Promise<void>;
}

/** Holds only what is safely saved. Change it through `commit`. */
export const useRecords = create<Records>(() => FRESH_RECORDS);

let repository: Repository | null = null;
let waiting: Batch | null = null;
let lastSave: Promise<void> = Promise.resolve();

export function openRecords(source: Repository, records: Records): void {
  repository = source;
  useRecords.setState(records, true);
}

async function saveBatch(changes: Change[]): Promise<void> {
  waiting = null;
  if (!repository) {
    throw new Error('The records are not open.');
  }
  const before = useRecords.getState();
  const after = changes.reduce((records, change) => change(records), before);
  if (after !== before) {
    await repository.save(after);
    useRecords.setState(after, true);
  }
}

/**
 * Saves a change and only then shows it. One save runs at a time, and changes
 * that arrive meanwhile share the next.
 */
export function commit(change: Change): Promise<void> {
  if (!waiting) {
    const changes: Change[] = [];
    waiting = {changes, saved: lastSave.then(() => saveBatch(changes))};
    lastSave = waiting.saved.catch(() => {});
  }
  waiting.changes.push(change);
  return waiting.saved;
}

/** Saves again, so that the backup copy cannot bring back what was deleted. */
export function renewBackup(): Promise<void> {
  return commit(records => ({...records}));
}
