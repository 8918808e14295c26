import type {Records} from '../types/records';

export interface Loaded {
  /** Null when no copy could be read, or none was ever saved. */
  records: Records | null;
  /** These are the records last saved, so a photo they lack was never counted. */
  isLatest: boolean;
  /** A copy could not be read, or the latest is gone. */
  isDamaged: boolean;
}

export interface Repository {
  /** Changes nothing. Rejects with `NewerFormat` for a later release's file. */
  load(): Promise<Loaded>;
  /** Keeps what `load` could not read out of the way of later saves. */
  setDamagedAside(): Promise<void>;
  /** One at a time. On a rejection, the earlier records still stand. */
  save(records: Records): Promise<void>;
}

export class NewerFormat extends Error {}
