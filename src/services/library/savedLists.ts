import {commit} from '../../store/recordsStore';
import type {Records} from '../../types/records';

// Sessions hold their own copies, so nothing here changes a session.

export type SavedList = 'presets' | 'calibrations';

interface Saved {
  id: string;
  name: string;
}

function changeList(
  list: SavedList,
  change: (items: Saved[]) => Saved[],
): Promise<void> {
  return commit(records => ({...records, [list]: change(records[list])}));
}

export function editSaved<List extends SavedList>(
  list: List,
  id: string,
  change: Partial<Records[List][number]>,
): Promise<void> {
  return changeList(list, items =>
    items.map(item => (item.id === id ? {...item, ...change} : item)),
  );
}

/** New sessions take the first of each list. */
export function makeDefault(list: SavedList, id: string): Promise<void> {
  return changeList(list, items => [
    ...items.filter(item => item.id === id),
    ...items.filter(item => item.id !== id),
  ]);
}

/** A new session needs a preset to start from. */
export function canDeleteFrom(list: SavedList, items: Saved[]): boolean {
  return list !== 'presets' || items.length > 1;
}

export function deleteSaved(list: SavedList, id: string): Promise<void> {
  return changeList(list, items =>
    canDeleteFrom(list, items) ? items.filter(item => item.id !== id) : items,
  );
}
