import {useEffect, useState} from 'react';
import {
  createCameraDriver,
  type CameraDriver,
} from '../../services/camera/cameraDriver';
import type {CameraSettings} from '../../types/records';

/** A camera for a screen that shows the view but does not watch it for cards. */
export function useCamera(settings: CameraSettings): CameraDriver {
  const [camera] = useState(() =>
    createCameraDriver({onSample() {}, onRestart() {}}),
  );
  useEffect(() => camera.apply(settings), [camera, settings]);
  return camera;
}
