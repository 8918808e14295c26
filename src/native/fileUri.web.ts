import {readFile} from './opfs.web';

/** An address for `<Image>`. Close it once the picture is no longer shown. */
export async function openFileUri(
  path: string,
): Promise<{uri: string; close(): void}> {
  const uri = URL.createObjectURL(await readFile(path));
  return {uri, close: () => URL.revokeObjectURL(uri)};
}
