import {files} from '../native/files';
import {newId} from '../rules/ids';
import type {Records} from '../types/records';
import {recordsFromText, recordsToText} from './recordsText';
import {NewerFormat, type Repository} from './Repository';

const MAIN = 'records.json';
const NEXT = 'records.next.json';
const BACKUP = 'records.backup.json';
const SET_ASIDE = 'damaged';

/**
 * One JSON file. A phone cannot move a file onto another, so a save writes
 * NEXT, turns MAIN into BACKUP, and then turns NEXT into MAIN.
 */
export function createFileRepository(): Repository {
  /** The file that holds the records in force. */
  let current: string | null = null;
  let damaged: string[] = [];

  async function read(path: string): Promise<Records | null> {
    try {
      const text = await files.readAscii(path);
      return text === null ? null : recordsFromText(text);
    } catch (error) {
      if (error instanceof NewerFormat) {
        throw error;
      }
      // A half-written NEXT is only a save that was cut off.
      if (path !== NEXT) {
        damaged.push(path);
      }
      return null;
    }
  }

  async function promoteNext(): Promise<void> {
    if (current === NEXT) {
      await files.move(NEXT, MAIN);
      current = MAIN;
    }
  }

  return {
    async load() {
      damaged = [];
      for (const path of [MAIN, NEXT, BACKUP]) {
        const records = await read(path);
        if (records) {
          current = path;
          const isDamaged = damaged.length > 0 || path === BACKUP;
          return {records, isLatest: !isDamaged, isDamaged};
        }
      }
      return {records: null, isLatest: false, isDamaged: damaged.length > 0};
    },

    async setDamagedAside() {
      for (const path of damaged) {
        await files.makeFolder(SET_ASIDE);
        await files.move(path, `${SET_ASIDE}/${newId()}-${path}`);
      }
      damaged = [];
    },

    async save(records) {
      await promoteNext();
      if (current === MAIN) {
        // NEXT takes its room, so a session can be deleted on a full disk.
        await files.remove(BACKUP);
      }
      await files.writeAscii(NEXT, recordsToText(records));
      if (current === MAIN) {
        await files.move(MAIN, BACKUP);
      }
      // With no MAIN, NEXT is what opens: the save holds even if this fails.
      current = NEXT;
      await promoteNext().catch(() => {});
    },
  };
}
