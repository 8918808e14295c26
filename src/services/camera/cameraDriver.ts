import {createStore, type StoreApi} from 'zustand/vanilla';
import {DEFAULT_CAMERA} from '../../rules/defaults';
import type {CameraEvents, CameraState, ShotOptions} from '../../types/camera';
import type {Point} from '../../types/geometry';
import type {CameraSettings} from '../../types/records';
import {createRun, NOT_READY, type CameraRun} from './cameraRun';
import type {SampleListener} from './sampleGate';
import {STOPS} from './stops';
import {createWatchdog} from './watchdog';

export interface CameraDriver {
  store: StoreApi<CameraState>;
  /** For the camera view. */
  events: CameraEvents;
  /** Remembered, and applied again after every start. A change ends a lock. */
  apply(settings: CameraSettings): void;
  /**
   * Meters at a point, then locks the exposure, and also focus and white
   * balance unless the settings fix them. Never rejects.
   */
  lockOn(point: Point): Promise<void>;
  /** Back to the settings alone, so that the next shot locks afresh. */
  unlock(): Promise<void>;
  /** Writes a JPEG, or rejects in a seller's words. Shots take turns. */
  takePhoto(path: string, shot?: ShotOptions): Promise<void>;
}

export function createCameraDriver(listener: SampleListener): CameraDriver {
  const store = createStore<CameraState>(() => ({
    phase: 'starting',
    message: null,
    aspect: 3 / 4,
    locked: false,
    abilities: null,
  }));
  const watchdog = createWatchdog(() => events.onStopped('noPicture'));
  let settings = DEFAULT_CAMERA;
  let run: CameraRun | null = null;

  function endRun() {
    watchdog.stop();
    run?.end();
    run = null;
  }

  const events: CameraEvents = {
    onStarted(camera) {
      endRun();
      run = createRun(camera, {
        settings: () => settings,
        report: store.setState,
        onSample: (sample, timeMs) => listener.onSample(sample, timeMs),
        onRestart() {
          listener.onRestart();
          store.setState({phase: 'ready'});
        },
      });
      run.tune();
      watchdog.start();
      store.setState({
        phase: 'starting',
        message: null,
        locked: false,
        abilities: camera.abilities,
      });
    },

    onStopped(reason) {
      endRun();
      // A plain stop often follows its cause, which is the better thing to show.
      if (reason !== 'paused' || store.getState().message === null) {
        store.setState({...STOPS[reason], locked: false});
      }
    },

    onSample(sample, timeMs, aspect) {
      watchdog.feed();
      if (aspect !== store.getState().aspect) {
        store.setState({aspect});
      }
      run?.see(sample, timeMs);
    },
  };

  return {
    store,
    events,
    apply(next) {
      settings = next;
      run?.tune();
    },
    lockOn: async point => run?.lockOn(point),
    unlock: async () => run?.unlock(),
    async takePhoto(path, shot = {}) {
      if (!run) {
        throw new Error(NOT_READY);
      }
      await run.takePhoto(path, shot);
    },
  };
}
