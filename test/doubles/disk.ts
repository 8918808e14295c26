// Free space, failures and kills, for the doubles that touch files.

import fs from 'node:fs';
import path from 'node:path';
import {neverSettles} from './nativeCall';
import {currentLaunch, type FileOperation, phone} from './phone';

/** Throws, leaving a short file, if the bytes do not all get written. */
export type Write = (file: string, bytes: Uint8Array) => void;

const WRITES = ['writeFile', 'zip'];
const CHANGES = [...WRITES, 'mkdir', 'moveFile', 'unlink'];

const launch = currentLaunch();

export function sizeOnDisk(file: string): number {
  const stats = fs.statSync(file, {throwIfNoEntry: false});
  if (!stats?.isDirectory()) {
    return stats?.size ?? 0;
  }
  return fs
    .readdirSync(file)
    .reduce((total, name) => total + sizeOnDisk(path.join(file, name)), 0);
}

function write(file: string, bytes: Uint8Array, share: number) {
  const room = phone.freeBytes + sizeOnDisk(file);
  const length = Math.min(Math.floor(bytes.length * share), room);
  fs.writeFileSync(file, bytes.subarray(0, length));
  phone.freeBytes = room - length;
  if (length < bytes.length) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

interface Call<T> {
  name: FileOperation['name'];
  file: string;
  to?: string;
  run(write: Write): T;
  /** Turns a failure into the library's own error. */
  toError(cause: NodeJS.ErrnoException): Error;
}

/** Runs one file call, as far as the test lets it. */
export async function onDisk<T>({
  name,
  file,
  to,
  run,
  toError,
}: Call<T>): Promise<T> {
  // Native code starts only after the caller has moved on.
  await Promise.resolve();
  if (!launch.isRunning) {
    return neverSettles();
  }
  const mishap = phone.beforeFileOperation({
    name,
    path: path.relative(phone.path(), file),
    to: to && path.relative(phone.path(), to),
    changesDisk: CHANGES.includes(name),
  });
  if (mishap === 'kill' || mishap === 'killMidWrite') {
    phone.kill();
  }
  try {
    if (!mishap && launch.isRunning) {
      return run((target, bytes) => write(target, bytes, 1));
    }
    if (
      WRITES.includes(name) &&
      (mishap === 'short' || mishap === 'killMidWrite')
    ) {
      const result = run((target, bytes) => write(target, bytes, 0.5));
      return launch.isRunning ? result : neverSettles();
    }
    throw new Error('EIO (I/O error)');
  } catch (cause) {
    if (!launch.isRunning) {
      return neverSettles();
    }
    throw toError(cause as Error);
  }
}
