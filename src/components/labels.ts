import type {Mode} from '../types/records';

export const MODE_LABELS: Record<Mode, string> = {
  front: 'Front only',
  frontBack: 'Front and back',
};

export function dayOf(isoTime: string): string {
  return new Date(isoTime).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function namesById(
  items: {id: string; name: string}[],
): Record<string, string> {
  return Object.fromEntries(items.map(({id, name}) => [id, name]));
}
