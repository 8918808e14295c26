// Stands in for react-native-zip-archive, and writes real archives.

import {unzipSync, zipSync} from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import type * as Library from 'react-native-zip-archive';
import {onDisk} from './disk';
import {nativeError} from './nativeCall';
import {phone} from './phone';

const isIos = phone.platform === 'ios';

export const NO_COMPRESSION: typeof Library.NO_COMPRESSION = 0;

export const zip: typeof Library.zip = (sources, target) =>
  onDisk({
    name: 'zip',
    file: target,
    run(write) {
      const appends = !isIos && fs.existsSync(target);
      const entries = appends ? unzipSync(fs.readFileSync(target)) : {};
      for (const source of [sources].flat()) {
        entries[path.basename(source)] = fs.readFileSync(source);
      }
      try {
        write(target, zipSync(entries, {level: 0}));
      } catch (error) {
        // Once the archive is open, iOS does not look at write errors.
        if (!isIos || !fs.existsSync(target)) {
          throw error;
        }
      }
      return target;
    },
    toError: ({code, message}) =>
      nativeError(
        !isIos && code === 'ENOENT' ? 'ERR_FILE_NOT_FOUND' : 'ERR_ZIP',
        message,
      ),
  });

export const listContents: typeof Library.listContents = file =>
  onDisk({
    name: 'listContents',
    file,
    run: () =>
      Object.entries(unzipSync(fs.readFileSync(file))).map(([name, bytes]) => ({
        path: name,
        size: bytes.length,
        compressedSize: bytes.length,
        isDirectory: false,
        isEncrypted: false,
      })),
    toError: ({message}) => nativeError('ERR_CORRUPT_ARCHIVE', message),
  });
