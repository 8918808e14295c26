import type {Session} from '../../types/records';
import {ask} from '../dialogs/ask';

/** What to say before an edit at `index`, if it renames exported files. */
export function renumberingWarning(
  {exportedSlots}: Session,
  index: number,
): string | undefined {
  return index < exportedSlots
    ? 'This renumbers files that were already exported. Export them again afterwards.'
    : undefined;
}

/** For an edit that has no dialog of its own. Asks only if there is a warning. */
export async function mayRenumber(
  session: Session,
  index: number,
): Promise<boolean> {
  const warning = renumberingWarning(session, index);
  return (
    !warning ||
    (await ask({
      title: 'Change file names?',
      warning,
      choices: [{label: 'Continue'}],
    })) !== null
  );
}
