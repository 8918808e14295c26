// Stands in for react-native-nitro-modules, through which the camera library
// gets every native object and view.

import {setTimeout as sleep} from 'node:timers/promises';
import {useEffect, type ComponentProps} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import type {
  CameraDeviceFactory,
  CameraFactory,
  CameraPreviewOutput,
  MeteringPoint,
  NativePreviewView,
  OrientationManager,
  PreviewView,
} from 'react-native-vision-camera';
import {fault} from '../nativeCall';
import {createFrameOutput} from './frames';
import {hardware} from './hardware';
import {createPhotoOutput} from './photos';
import {createSession} from './session';

const LAYOUT = {x: 0, y: 0, width: 360, height: 480};

const devices: Partial<CameraDeviceFactory> = {
  get cameraDevices() {
    const {device} = hardware();
    return device ? [device] : [];
  },
  getDefaultCamera: position =>
    devices.cameraDevices!.find(device => device.position === position),
  addOnCameraDevicesChangedListener: () => ({remove() {}}),
};

const accelerometer: Partial<OrientationManager> = {
  get currentOrientation() {
    return hardware().tilt;
  },
  startOrientationUpdates: listener => hardware().tiltListeners.add(listener),
  stopOrientationUpdates: () => hardware().tiltListeners.clear(),
};

const factory: Partial<CameraFactory> = {
  createFrameOutput,
  createPhotoOutput,
  createPreviewOutput: () => ({}) as CameraPreviewOutput,
  createDeviceFactory: async () => devices as CameraDeviceFactory,
  createOrientationManager: () => accelerometer as OrientationManager,
  async createCameraSession() {
    const session = createSession();
    const {nextSessionMs} = hardware();
    hardware().nextSessionMs = 0;
    await sleep(nextSessionMs);
    return session;
  },
};

const preview: Partial<PreviewView> = {
  createMeteringPoint: (x, y) =>
    ({
      normalizedX: x / LAYOUT.width,
      normalizedY: y / LAYOUT.height,
    }) as MeteringPoint,
};

let mountedPreviews = 0;

function Preview(props: ComponentProps<typeof NativePreviewView>) {
  const {hybridRef, onLayout, style} = props;

  useEffect(() => {
    if (++mountedPreviews > 1) {
      fault('Two cameras were mounted at once.');
    }
    return () => {
      mountedPreviews--;
    };
  }, []);

  useEffect(() => {
    hybridRef?.f?.(preview as PreviewView);
    onLayout?.({nativeEvent: {layout: LAYOUT}} as LayoutChangeEvent);
  }, [hybridRef, onLayout]);

  return <View testID="camera-preview" style={style} />;
}

export const NitroModules = {createHybridObject: () => factory};
export const getHostComponent = () => Preview;
export const callback = (f: unknown) => (typeof f === 'function' ? {f} : f);
