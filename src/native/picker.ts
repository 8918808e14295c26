import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {
  type Asset,
  type ImageLibraryOptions,
  launchImageLibrary,
} from 'react-native-image-picker';
import type {PickedImage, Picker} from '../types/device';
import {absolutePath} from './appFolder';

// The widest that a watermark is ever drawn: 40 % of 3000 px.
const WATERMARK_SIDE = 1200;

// At quality 1 Android converts HEIC and leaves the rest untouched. iOS would
// let HEIC through under a .jpg name, so there it has to encode afresh.
const QUALITY = Platform.OS === 'ios' ? 0.9 : 1;

function toPickedImage({uri, fileName, fileSize}: Asset): PickedImage {
  if (!uri) {
    throw new Error('The picker gave no file');
  }
  const copy = decodeURIComponent(uri.replace('file://', ''));
  return {
    name: fileName ?? copy.slice(copy.lastIndexOf('/') + 1),
    bytes: fileSize ?? 0,
    storeAt: path => moveFile(copy, absolutePath(path)),
    async release() {
      if (await exists(copy)) {
        await unlink(copy);
      }
    },
  };
}

async function pick(options: Partial<ImageLibraryOptions>) {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    quality: QUALITY,
    ...options,
  });
  if (errorCode) {
    throw new Error(errorMessage ?? `The picker failed (${errorCode})`);
  }
  return (assets ?? []).map(toPickedImage);
}

export const picker: Picker = {
  async pickWatermark() {
    const [picked] = await pick({
      maxWidth: WATERMARK_SIDE,
      maxHeight: WATERMARK_SIDE,
    });
    return picked ?? null;
  },

  pickPhotos: () => pick({selectionLimit: 0}),
};
