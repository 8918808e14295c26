import {Linking, Platform} from 'react-native';
import {
  check,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {PermissionName, Permissions} from '../types/device';

// From Android 10 on, adding to the gallery needs no permission.
const ANDROID_10 = 29;

function systemPermissions(): Record<PermissionName, Permission | null> {
  if (Platform.OS === 'android') {
    const {CAMERA, WRITE_EXTERNAL_STORAGE} = PERMISSIONS.ANDROID;
    return {
      camera: CAMERA,
      photoLibrary:
        Platform.Version < ANDROID_10 ? WRITE_EXTERNAL_STORAGE : null,
    };
  }
  const {CAMERA, PHOTO_LIBRARY_ADD_ONLY} = PERMISSIONS.IOS;
  return {camera: CAMERA, photoLibrary: PHOTO_LIBRARY_ADD_ONLY};
}

async function isAllowed(
  name: PermissionName,
  getStatus: (permission: Permission) => Promise<PermissionStatus>,
) {
  const permission = systemPermissions()[name];
  if (permission === null) {
    return true;
  }
  const status = await getStatus(permission);
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const permissions: Permissions = {
  isGranted: name => isAllowed(name, check),

  request: name => isAllowed(name, request),

  async openSettings() {
    await Linking.openSettings();
    return true;
  },
};
