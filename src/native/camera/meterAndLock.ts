import type {
  CameraController,
  CameraDevice,
  MeteringMode,
  MeteringPoint,
} from 'react-native-vision-camera';
import type {LockScope} from '../../types/camera';
import {withDeadline} from '../withDeadline';

const METERING_SECONDS = 2;

function modesToMeter(device: CameraDevice, scope: LockScope): MeteringMode[] {
  const modes: MeteringMode[] = [];
  if (device.supportsExposureMetering) {
    modes.push('AE');
  }
  if (scope.focus && device.supportsFocusMetering) {
    modes.push('AF');
  }
  // Where it can be locked directly, white balance is not metered at a point.
  if (
    scope.whiteBalance &&
    device.supportsWhiteBalanceMetering &&
    !device.supportsWhiteBalanceLocking
  ) {
    modes.push('AWB');
  }
  return modes;
}

export async function meterAndLock(
  controller: CameraController,
  point: MeteringPoint,
  scope: LockScope,
): Promise<void> {
  const {device} = controller;
  const metering = controller.focusTo(point, {
    modes: modesToMeter(device, scope),
    adaptiveness: 'locked',
    // Left out, this ends the lock after five seconds.
    autoResetAfter: null,
  });

  if (device.supportsExposureLocking) {
    // iOS waits for every metered value to move, and one that is already right
    // never does. What the camera has by then is locked as it stands.
    await withDeadline(metering, METERING_SECONDS).catch(async () => {
      await controller.lockCurrentExposure();
      if (scope.focus && device.supportsFocusLocking) {
        await controller.lockCurrentFocus();
      }
    });
  } else {
    await metering;
  }

  if (scope.whiteBalance && device.supportsWhiteBalanceLocking) {
    await controller.lockCurrentWhiteBalance();
  }
}
