import fs from 'node:fs';
import path from 'node:path';
import {phone} from '../doubles/phone';

/** Puts a file in the app's folder, behind the adapters' back. */
export function storeFile(file: string, contents: string | Uint8Array): string {
  fs.mkdirSync(path.dirname(phone.path(file)), {recursive: true});
  fs.writeFileSync(phone.path(file), contents);
  return file;
}
