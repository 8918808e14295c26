import type {Records, Session} from '../types/records';
import {numberInName, type NamingScheme} from './fileNames';
import {placeAt} from './places';

// Most computers treat Box_0001 and box_0001 as one file.
function isSamePrefix(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

function lastCardNumber(session: Session): number {
  const count = session.slots.length;
  return count === 0 ? 0 : placeAt(session, count - 1).cardNumber;
}

export function nextFreeNumber(
  {sessions, retiredNumbers}: Pick<Records, 'sessions' | 'retiredNumbers'>,
  prefix: string,
): number {
  const used = sessions
    .filter(session => isSamePrefix(session.prefix, prefix))
    .map(lastCardNumber);
  const retired = retiredNumbers.find(old => isSamePrefix(old.prefix, prefix));
  return Math.max(retired?.lastNumber ?? 0, ...used) + 1;
}

/** Exported files outlive their session, so their numbers stay taken. */
export function withNumbersRetired(
  retiredNumbers: Records['retiredNumbers'],
  session: Session,
): Records['retiredNumbers'] {
  if (session.exportedSlots === 0) {
    return retiredNumbers;
  }
  const {prefix} = session;
  const next = nextFreeNumber({sessions: [session], retiredNumbers}, prefix);
  return [
    ...retiredNumbers.filter(old => !isSamePrefix(old.prefix, prefix)),
    {prefix, lastNumber: next - 1},
  ];
}

/**
 * Another session that has a file name in common with this scheme. One with no
 * slots yet may grow to any length.
 */
export function findNameClash(
  scheme: NamingScheme,
  slotCount: number,
  others: Session[],
): Session | undefined {
  const first = numberInName(scheme, 0);
  const last = slotCount ? numberInName(scheme, slotCount - 1) : Infinity;
  return others.find(
    other =>
      other.slots.length > 0 &&
      other.naming === scheme.naming &&
      isSamePrefix(other.prefix, scheme.prefix) &&
      numberInName(other, 0) <= last &&
      numberInName(other, other.slots.length - 1) >= first,
  );
}
