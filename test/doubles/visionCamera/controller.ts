import {setTimeout} from 'node:timers';
import {setTimeout as sleep} from 'node:timers/promises';
import type {
  CameraController,
  CameraDevice,
  MeteringMode,
} from 'react-native-vision-camera';
import {fault, neverSettles} from '../nativeCall';
import {hardware, isIos, type Lens} from './hardware';

const HELD_BY = {AE: 'exposure', AF: 'focus', AWB: 'whiteBalance'} as const;
const ALL_MODES: MeteringMode[] = ['AE', 'AF', 'AWB'];
const KELVIN_PER_RED_GAIN = 2500;

const set = (change: Partial<Lens>) => {
  hardware().lens = {...hardware().lens, ...change};
};

function setModes(modes: MeteringMode[], value: 'auto' | 'locked') {
  modes.forEach(mode => set({[HELD_BY[mode]]: value}));
  if (modes.includes('AE')) {
    set({meteredOn: value === 'locked' ? hardware().scene : null});
  }
}

function within(value: number, min: number, max: number) {
  if (!(value >= min && value <= max)) {
    throw new Error(`${value} is not within ${min} to ${max}.`);
  }
  return value;
}

async function call(name: keyof CameraController, action: () => unknown) {
  const camera = hardware();
  camera.calls.push(name);
  await sleep(1);
  const isActive = camera.bound?.isLive && camera.frames > 0;
  if (camera !== hardware() || (!isIos && !isActive)) {
    throw new Error('Camera is not active.');
  }
  if (camera.refusedCalls.has(name)) {
    throw new Error(`${name} failed.`);
  }
  await action();
}

/** Android throws before it returns a promise, and iOS does not check at all. */
function need(isSupported: boolean) {
  if (!isSupported) {
    const problem = 'The camera does not support this lock.';
    throw isIos ? fault(problem) : new Error(problem);
  }
}

export function createController(device: CameraDevice) {
  const controller: Partial<CameraController> = {
    device,
    minZoom: 1,
    get maxZoom() {
      return isIos || hardware().bound?.isLive ? device.maxZoom : 1;
    },
    dispose() {},

    setZoom: zoom =>
      call('setZoom', () => set({zoom: within(zoom, 1, device.maxZoom)})),

    setTorchMode: mode =>
      call('setTorchMode', () => {
        const torch = mode === 'on';
        if (!device.hasTorch && (torch || !isIos)) {
          throw new Error('No flash unit.');
        }
        if (torch !== hardware().lens.torch) {
          hardware().framesInThisLight = 0;
        }
        set({torch});
      }),

    setExposureBias: bias =>
      call('setExposureBias', () => {
        const {minExposureBias: min, maxExposureBias: max} = device;
        set({exposureBias: within(isIos ? bias : Math.trunc(bias), min, max)});
      }),

    resetFocus: () =>
      call('resetFocus', () => {
        setModes(ALL_MODES, 'auto');
        set({meteredAt: null});
      }),

    focusTo: (point, {modes = ALL_MODES, adaptiveness, autoResetAfter = 5}) =>
      call('focusTo', async () => {
        within(modes.length, 1, ALL_MODES.length);
        set({meteredAt: {x: point.normalizedX, y: point.normalizedY}});
        setModes(modes, 'auto');
        // iOS finishes only once each value has moved and come to rest.
        if (isIos && hardware().isAlreadyMetered) {
          await neverSettles();
        }
        setModes(modes, adaptiveness === 'locked' ? 'locked' : 'auto');
        if (autoResetAfter !== null) {
          setTimeout(setModes, autoResetAfter * 1000, modes, 'auto').unref();
        }
      }),

    setFocusLocked(position) {
      need(device.supportsFocusLocking);
      return call('setFocusLocked', () => set({focus: within(position, 0, 1)}));
    },
    lockCurrentFocus() {
      need(device.supportsFocusLocking);
      return call('lockCurrentFocus', () => setModes(['AF'], 'locked'));
    },
    lockCurrentExposure() {
      need(device.supportsExposureLocking);
      return call('lockCurrentExposure', () => setModes(['AE'], 'locked'));
    },
    lockCurrentWhiteBalance() {
      need(device.supportsWhiteBalanceLocking);
      return call('lockCurrentWhiteBalance', () => setModes(['AWB'], 'locked'));
    },

    // As on an iPhone, the gains can lie outside what the camera accepts.
    convertWhiteBalanceTemperatureAndTintValues({temperature}) {
      need(isIos);
      const redGain = temperature / KELVIN_PER_RED_GAIN;
      return {redGain, greenGain: 0.99, blueGain: 6 / redGain};
    },
    setWhiteBalanceLocked(gains) {
      need(device.supportsWhiteBalanceLocking);
      return call('setWhiteBalanceLocked', () => {
        for (const gain of Object.values(gains)) {
          within(gain, 1, device.maxWhiteBalanceGain);
        }
        set({whiteBalance: Math.round(gains.redGain * KELVIN_PER_RED_GAIN)});
      });
    },
  };
  return controller as CameraController;
}
