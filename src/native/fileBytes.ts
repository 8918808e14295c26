import {read, stat, writeFile} from '@dr.pogodin/react-native-fs';
import {absolutePath} from './appFolder';

export function writeBase64(path: string, text: string): Promise<void> {
  return writeFile(absolutePath(path), text, 'base64');
}

/** Gives fewer bytes where the file ends. Rejects if there is no such file. */
export async function readBytes(
  path: string,
  position: number,
  length: number,
): Promise<Uint8Array> {
  const file = absolutePath(path);
  const available = Math.min(length, (await stat(file)).size - position);
  // Android rejects a read at the end, and iOS takes a length of 0 as "all".
  if (available <= 0) {
    return new Uint8Array();
  }
  const text = atob(await read(file, available, position, 'base64'));
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}
