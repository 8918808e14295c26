import {clamp} from 'es-toolkit/math';
import {Platform} from 'react-native';
import type {CameraController, CameraDevice} from 'react-native-vision-camera';
import type {CameraControls} from '../../types/camera';

const FULL_BIAS_EV = 2;

// Android counts in whole steps whose size it does not tell, and no flag gives
// the unit away. Most of its cameras span 2 EV each way.
function toNativeBias(ev: number, device: CameraDevice): number {
  const {minExposureBias: min, maxExposureBias: max} = device;
  const bias =
    Platform.OS === 'android' ? Math.round((ev / FULL_BIAS_EV) * max) : ev;
  return clamp(bias, min, max);
}

/**
 * For a started camera, since the zoom limits are unknown before. Every method
 * is `async` to turn the library's synchronous throws into rejections.
 */
export function lensControls(
  controller: CameraController,
): Omit<CameraControls, 'lockOn' | 'shoot'> {
  const {device} = controller;
  const clampGain = (gain: number) =>
    clamp(gain, 1, device.maxWhiteBalanceGain);

  return {
    abilities: {
      manualFocus: device.supportsFocusLocking,
      lock: device.supportsExposureMetering || device.supportsFocusMetering,
      exposureBias: device.supportsExposureBias,
      whiteBalance: device.supportsWhiteBalanceLocking,
      maxZoom: controller.maxZoom,
      torch: device.hasTorch,
    },

    release: async () => controller.resetFocus(),

    setZoom: async factor =>
      controller.setZoom(clamp(factor, controller.minZoom, controller.maxZoom)),

    setTorch: async on => controller.setTorchMode(on ? 'on' : 'off'),

    setExposureBias: async ev =>
      controller.setExposureBias(toNativeBias(ev, device)),

    async setWhiteBalance(kelvin) {
      const gains = controller.convertWhiteBalanceTemperatureAndTintValues({
        temperature: kelvin,
        tint: 0,
      });
      await controller.setWhiteBalanceLocked({
        redGain: clampGain(gains.redGain),
        greenGain: clampGain(gains.greenGain),
        blueGain: clampGain(gains.blueGain),
      });
    },

    setFocus: async position =>
      controller.setFocusLocked(clamp(position, 0, 1)),
  };
}
