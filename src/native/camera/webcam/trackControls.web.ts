import {clamp} from 'es-toolkit/math';
import {delay} from 'es-toolkit/promise';
import type {CameraControls} from '../../../types/camera';
import type {Point} from '../../../types/geometry';

// The Image Capture additions to a track, which the DOM's types leave out.
type ModeName = 'focusMode' | 'exposureMode' | 'whiteBalanceMode';
type LevelName =
  'zoom' | 'exposureCompensation' | 'colorTemperature' | 'focusDistance';
type Range = {min: number; max: number; step?: number};
type Capabilities = Partial<
  Record<ModeName, string[]> & Record<LevelName, Range> & {torch: boolean}
>;
type Values = Partial<
  Record<ModeName, 'continuous' | 'manual'> &
    Record<LevelName, number> & {torch: boolean; pointsOfInterest: Point[]}
>;

const MODES: ModeName[] = ['focusMode', 'exposureMode', 'whiteBalanceMode'];
// A browser does not say when metering has finished.
const METERING_MS = 800;

function isAdjustable(range: Range | undefined): range is Range {
  return !!range && Number.isFinite(range.max) && range.max > range.min;
}

export function trackControls(
  track: MediaStreamTrack,
): Omit<CameraControls, 'shoot'> {
  const can = (track.getCapabilities?.() ?? {}) as Capabilities;
  const canHold = (mode: ModeName) =>
    ['continuous', 'manual'].every(value => can[mode]?.includes(value));
  const holdable = MODES.filter(canHold);

  const set = (values: Values) =>
    track.applyConstraints({advanced: [values as MediaTrackConstraintSet]});

  const setModes = (modes: ModeName[], value: Values[ModeName]) =>
    set(Object.fromEntries(modes.map(mode => [mode, value])));

  // A value out of range is ignored without an error.
  async function setLevel(name: LevelName, pick: (range: Range) => number) {
    const range = can[name];
    if (isAdjustable(range)) {
      const {min, max, step} = range;
      const value = pick(range);
      const stepped = step
        ? min + Math.round((value - min) / step) * step
        : value;
      await set({[name]: clamp(stepped, min, max)});
    }
  }

  // Webcams often count zoom from 100, and phones from 1 or below.
  const unzoomed = Math.max(can.zoom?.min ?? 1, 1);

  return {
    abilities: {
      manualFocus: canHold('focusMode') && isAdjustable(can.focusDistance),
      lock: holdable.length > 0,
      // A range with no darker half is a brightness scale, not EV.
      exposureBias:
        isAdjustable(can.exposureCompensation) &&
        can.exposureCompensation.min < 0,
      whiteBalance:
        canHold('whiteBalanceMode') && isAdjustable(can.colorTemperature),
      maxZoom: isAdjustable(can.zoom) ? can.zoom.max / unzoomed : 1,
      torch: can.torch === true,
    },

    release: () => setModes(holdable, 'continuous'),

    setZoom: factor => setLevel('zoom', () => factor * unzoomed),

    setTorch: torch => set({torch}),

    setExposureBias: ev => setLevel('exposureCompensation', () => ev),

    async setWhiteBalance(kelvin) {
      await set({whiteBalanceMode: 'manual'});
      await setLevel('colorTemperature', () => kelvin);
    },

    async setFocus(position) {
      await set({focusMode: 'manual'});
      await setLevel(
        'focusDistance',
        ({min, max}) => min + position * (max - min),
      );
    },

    async lockOn(point, scope) {
      const modes = holdable.filter(
        mode =>
          (scope.focus || mode !== 'focusMode') &&
          (scope.whiteBalance || mode !== 'whiteBalanceMode'),
      );
      await setModes(modes, 'continuous');
      // A camera that cannot meter at a point meters the whole picture.
      await set({pointsOfInterest: [point]}).catch(() => {});
      await delay(METERING_MS);
      await setModes(modes, 'manual');
    },
  };
}
