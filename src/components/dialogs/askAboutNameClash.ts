import type {NamingScheme} from '../../rules/fileNames';
import {findNameClash, nextFreeNumber} from '../../rules/numbering';
import {useRecords} from '../../store/recordsStore';
import type {Session} from '../../types/records';
import {ask} from './ask';

/** The start number to go on with, or null when the seller backs out. */
export async function askAboutNameClash(
  scheme: NamingScheme,
  own?: Session,
): Promise<number | null> {
  const records = useRecords.getState();
  const sessions = records.sessions.filter(({id}) => id !== own?.id);
  const clash = findNameClash(scheme, own?.slots.length ?? 0, sessions);
  if (!clash) {
    return scheme.startNumber;
  }
  let free = nextFreeNumber({...records, sessions}, scheme.prefix);
  // Running numbers of two-sided cards reach beyond the card numbers.
  while (findNameClash({...scheme, startNumber: free}, 0, sessions)) {
    free++;
  }
  const answer = await ask({
    title: 'These file names are in use',
    message: `“${clash.name}” has files of the same names. Uploaded together, one could replace the other.`,
    warning: own?.exportedSlots
      ? 'A new start number renumbers files that were already exported.'
      : undefined,
    choices: [
      {label: 'Keep Names', kind: 'secondary'},
      {label: `Start at ${free}`},
    ],
  });
  return answer && (answer === 'Keep Names' ? scheme.startNumber : free);
}
