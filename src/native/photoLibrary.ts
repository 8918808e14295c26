import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {check, PERMISSIONS, RESULTS} from 'react-native-permissions';
import type {PhotoLibrary} from '../types/device';
import {existingFileUri} from './existingFileUri';

async function mayUseAlbums() {
  return (
    Platform.OS === 'android' ||
    (await check(PERMISSIONS.IOS.PHOTO_LIBRARY)) === RESULTS.GRANTED
  );
}

// With add-only access iOS saves the picture, cannot read it back, and rejects
// with no cause. A save that really failed carries a message from Photos.
function isFailedReadBack(error: unknown) {
  const {code, message} = error as {code?: string; message?: string};
  return (
    code === 'E_UNABLE_TO_SAVE' &&
    message === 'Unknown error from a native module'
  );
}

export const photoLibrary: PhotoLibrary = {
  name: 'Photos',

  async save(path, album) {
    const uri = await existingFileUri(path);
    const destination = (await mayUseAlbums()) ? {album} : {};
    try {
      await CameraRoll.saveAsset(uri, {type: 'photo', ...destination});
    } catch (error) {
      if (!isFailedReadBack(error)) {
        throw error;
      }
    }
  },
};
