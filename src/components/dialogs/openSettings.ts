import {permissions} from '../../native/permissions';
import {tell} from './ask';

export async function openSettings(): Promise<void> {
  if (!(await permissions.openSettings())) {
    await tell(
      'Allow it in your browser',
      'Open the site settings beside the address bar and allow the camera. Then choose Ask Again.',
    );
  }
}
