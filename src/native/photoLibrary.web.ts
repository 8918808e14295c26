import type {PhotoLibrary} from '../types/device';
import {download} from './download.web';
import {readFile} from './opfs.web';

export const photoLibrary: PhotoLibrary = {
  name: 'Downloads',
  save: async path => download(await readFile(path)),
};
