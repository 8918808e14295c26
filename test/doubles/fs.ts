// Stands in for @dr.pogodin/react-native-fs, over real files.

import type * as Library from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import path from 'node:path';
import {onDisk, sizeOnDisk, type Write} from './disk';
import {nativeError} from './nativeCall';
import {type FileOperation, phone} from './phone';

type Encoding = Parameters<typeof Library.readFile>[1];

const isIos = phone.platform === 'ios';
// A folder's own size is made up on iOS and is one block on Android.
const FOLDER_SIZE = isIos ? 64 : 4096;

export const DocumentDirectoryPath = phone.documentsFolder;
export const TemporaryDirectoryPath = phone.temporaryFolder;
export const CachesDirectoryPath = phone.temporaryFolder;

/** Not part of the library: the folders that iCloud would skip. */
export const excludedFromBackup = new Set<string>();

// The library drops the scheme, but decodes nothing.
const toPath = (address: string) => address.replace(/^file:\/\//, '');

function toBufferEncoding(options: Encoding): BufferEncoding {
  const name = typeof options === 'string' ? options : options?.encoding;
  return name === 'ascii' ? 'latin1' : (name ?? 'utf8');
}

function errorCode(name: FileOperation['name'], isMissing: boolean) {
  if (isIos) {
    const saysMissing = ['read', 'readFile', 'unlink'].includes(name);
    return name === 'writeFile' || (isMissing && saysMissing)
      ? 'ENOENT'
      : `NSCocoaErrorDomain:${isMissing ? 260 : 512}`;
  }
  const saysMissing = !['readDir', 'unlink'].includes(name);
  return isMissing && saysMissing ? 'ENOENT' : 'EUNSPECIFIED';
}

function call<T>(
  name: FileOperation['name'],
  address: string,
  run: (file: string, write: Write) => T,
  to?: string,
) {
  const file = toPath(address);
  return onDisk({
    name,
    file,
    to,
    run: write => run(file, write),
    toError: ({code, message}) =>
      nativeError(errorCode(name, code === 'ENOENT'), message),
  });
}

function describeFile(file: string) {
  const stats = fs.statSync(file);
  return {
    path: file,
    ctime: stats.ctime,
    mtime: stats.mtime,
    size: stats.isDirectory() ? FOLDER_SIZE : stats.size,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

export const exists: typeof Library.exists = address =>
  call('exists', address, file => fs.existsSync(file));

export const stat: typeof Library.stat = address =>
  call('stat', address, file => ({
    ...describeFile(file),
    mode: 0,
    originalFilepath: file,
  }));

// Neither system promises an order, so give one that nobody would rely on.
export const readDir: typeof Library.readDir = address =>
  call('readDir', address, folder =>
    fs
      .readdirSync(folder)
      .sort()
      .reverse()
      .map(name => ({name, ...describeFile(path.join(folder, name))})),
  );

export const readFile: typeof Library.readFile = (address, encoding) =>
  call('readFile', address, file =>
    fs.readFileSync(file, toBufferEncoding(encoding)),
  );

export const read: typeof Library.read = (
  address,
  length = 0,
  position = 0,
  encoding,
) =>
  call('read', address, file => {
    const rest = fs.readFileSync(file).subarray(position);
    if (!isIos && length > 0 && rest.length === 0) {
      throw new Error('length=-1');
    }
    const bytes = isIos && length === 0 ? rest : rest.subarray(0, length);
    return bytes.toString(toBufferEncoding(encoding));
  });

export const writeFile: typeof Library.writeFile = (address, text, encoding) =>
  call('writeFile', address, (file, write) =>
    write(file, Buffer.from(text, toBufferEncoding(encoding))),
  );

export const mkdir: typeof Library.mkdir = (address, options) =>
  call('mkdir', address, folder => {
    fs.mkdirSync(folder, {recursive: true});
    if (options?.NSURLIsExcludedFromBackupKey) {
      excludedFromBackup.add(folder);
    }
  });

export const moveFile: typeof Library.moveFile = (from, to) => {
  const target = toPath(to);
  const move = (file: string) => {
    if (isIos && fs.existsSync(target)) {
      throw new Error('An item with the same name already exists.');
    }
    const overwritten = sizeOnDisk(target);
    fs.renameSync(file, target);
    phone.freeBytes += overwritten;
  };
  return call('moveFile', from, move, target);
};

export const unlink: typeof Library.unlink = address =>
  call('unlink', address, file => {
    const freed = sizeOnDisk(file);
    fs.rmSync(file, {recursive: true});
    phone.freeBytes += freed;
  });

export const getFSInfo: typeof Library.getFSInfo = () =>
  call('getFSInfo', phone.path(), () => ({
    freeSpace: phone.freeBytes,
    freeSpaceEx: 0,
    totalSpace: 128e9,
    totalSpaceEx: 0,
  }));
