// Stands in for @react-native-camera-roll/camera-roll.

import type * as Library from '@react-native-camera-roll/camera-roll';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {fault, nativeError} from './nativeCall';
import {PERMISSIONS, request} from './permissions';
import {phone} from './phone';

const ANDROID_SAME_NAME_LIMIT = 32;

let isSaving = false;

function store(file: string, album: string | null, failure: Error) {
  if (!fs.existsSync(file)) {
    throw fault(`Saving the missing ${file} would crash or leave a blank`);
  }
  if (++phone.saveAttempts === phone.failingSave) {
    throw failure;
  }
  phone.saved.push({
    name: path.basename(file),
    bytes: fs.readFileSync(file),
    album,
  });
}

async function saveOnIos(file: string, album: string | null) {
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY);
  if (status === 'unavailable') {
    throw nativeError(
      'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
      'Access to photo library is restricted',
    );
  }
  if (status !== 'granted') {
    throw nativeError(
      'E_PHOTO_LIBRARY_AUTH_DENIED',
      'Access to photo library was denied',
    );
  }
  const failure = nativeError(
    'E_UNABLE_TO_SAVE',
    'The operation couldn’t be completed. (PHPhotosErrorDomain error -1.)',
  );
  const mayRead = phone.permissions.fullPhotoLibrary === 'granted';
  if (album && !mayRead) {
    throw failure;
  }
  store(file, album, failure);
  if (!mayRead) {
    throw nativeError('E_UNABLE_TO_SAVE', 'Unknown error from a native module');
  }
}

async function saveOnAndroid(file: string, album: string | null) {
  if (phone.androidApi <= 28 && phone.permissions.photoLibrary !== 'granted') {
    throw nativeError('E_UNABLE_TO_LOAD', 'Album Directory not created.');
  }
  const namesakes = phone.saved.filter(
    saved => saved.album === album && saved.name === path.basename(file),
  );
  if (namesakes.length >= ANDROID_SAME_NAME_LIMIT) {
    throw fault(`One more ${path.basename(file)} in this album would crash`);
  }
  store(file, album, nativeError('EUNSPECIFIED', 'No space left on device'));
}

const saveAsset: typeof Library.CameraRoll.saveAsset = async (uri, options) => {
  if (isSaving) {
    throw fault('Saves that overlap reach the library in any order');
  }
  const save = phone.platform === 'ios' ? saveOnIos : saveOnAndroid;
  isSaving = true;
  try {
    await save(fileURLToPath(uri), options?.album || null);
  } finally {
    isSaving = false;
  }
  return {node: {image: {uri}}} as Library.PhotoIdentifier;
};

export const CameraRoll = {saveAsset};
