import {toFileUri} from './appFolder';

/** An address for `<Image>`. Close it once the picture is no longer shown. */
export async function openFileUri(
  path: string,
): Promise<{uri: string; close(): void}> {
  return {uri: toFileUri(path), close() {}};
}
