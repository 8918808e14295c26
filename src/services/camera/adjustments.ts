import type {CameraAbilities, CameraControls} from '../../types/camera';
import type {CameraSettings, WhiteBalance} from '../../types/records';

const KELVIN: Record<WhiteBalance, number | null> = {
  auto: null,
  tungsten: 3200,
  fluorescent: 4000,
  daylight: 5500,
  cloudy: 6500,
};

/** Settings as one camera can take them. Null leaves a value to the camera. */
export interface Target {
  zoom: number | null;
  torch: boolean | null;
  exposureBias: number | null;
  kelvin: number | null;
  focus: number | null;
}

export function targetFor(
  settings: CameraSettings,
  can: CameraAbilities,
): Target {
  return {
    zoom: can.maxZoom > 1 ? Math.min(settings.zoom, can.maxZoom) : null,
    torch: can.torch ? settings.torch : null,
    exposureBias: can.exposureBias ? settings.exposureBias : null,
    kelvin: can.whiteBalance ? KELVIN[settings.whiteBalance] : null,
    focus: can.manualFocus ? settings.focus : null,
  };
}

/**
 * The calls, in order, that take a camera from one target to the next. `from`
 * is null when nothing is known of it. `unlock` also ends a lock on a point.
 */
export function adjustments(
  camera: CameraControls,
  from: Target | null,
  to: Target,
  unlock: boolean,
): (() => Promise<void>)[] {
  const returnsToAuto = (name: 'kelvin' | 'focus') =>
    from !== null && from[name] !== null && to[name] === null;
  const release =
    (unlock && camera.abilities.lock) ||
    returnsToAuto('kelvin') ||
    returnsToAuto('focus');
  // A release frees focus and white balance together.
  const held = from && release ? {...from, kelvin: null, focus: null} : from;

  function change<Name extends keyof Target>(
    name: Name,
    set: (value: NonNullable<Target[Name]>) => Promise<void>,
  ) {
    const value = to[name];
    return value === null || value === held?.[name] ? [] : [() => set(value)];
  }

  return [
    ...(release ? [camera.release] : []),
    ...change('zoom', camera.setZoom),
    ...change('torch', camera.setTorch),
    ...change('exposureBias', camera.setExposureBias),
    ...change('kelvin', camera.setWhiteBalance),
    ...change('focus', camera.setFocus),
  ];
}
