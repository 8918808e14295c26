import {exists} from '@dr.pogodin/react-native-fs';
import {absolutePath, toFileUri} from './appFolder';

/** For libraries that hand a URI to the system without looking for the file. */
export async function existingFileUri(path: string): Promise<string> {
  if (!(await exists(absolutePath(path)))) {
    throw new Error(`${path} is missing`);
  }
  return toFileUri(path);
}
