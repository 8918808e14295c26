import {commit} from '../../store/recordsStore';
import type {Settings} from '../../types/records';

export function changeSettings(change: Partial<Settings>): Promise<void> {
  return commit(records => ({
    ...records,
    settings: {...records.settings, ...change},
  }));
}
