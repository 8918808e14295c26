import {Mutex} from 'async-mutex';
import type {
  CameraControls,
  CameraState,
  ShotOptions,
} from '../../types/camera';
import type {GreyImage, Point} from '../../types/geometry';
import type {CameraSettings} from '../../types/records';
import {
  BRIEF_SETTLING,
  createSampleGate,
  type SampleListener,
} from './sampleGate';
import {shoot} from './shoot';
import {createTuner} from './tuner';

export const NOT_READY = 'The camera is not ready.';

/** The camera from one start to the next stop, doing one thing at a time. */
export interface CameraRun {
  see(sample: GreyImage, timeMs: number): void;
  tune(): void;
  lockOn(point: Point): Promise<void>;
  unlock(): Promise<void>;
  takePhoto(path: string, shot: ShotOptions): Promise<void>;
  end(): void;
}

interface RunOwner extends SampleListener {
  settings(): CameraSettings;
  report(change: Partial<CameraState>): void;
}

export function createRun(camera: CameraControls, owner: RunOwner): CameraRun {
  let isRunning = true;
  const turns = new Mutex();
  const gate = createSampleGate(owner);
  const tuner = createTuner({
    camera,
    gate,
    isRunning: () => isRunning,
    report: change => isRunning && owner.report(change),
  });

  // Android reports a start when the camera opens, which can be before it takes
  // settings. A frame proves that it does, so every turn waits for one.
  let stopWaitingForFrames = () => {};
  const firstFrame = new Promise<void>(resolve => {
    stopWaitingForFrames = resolve;
  });
  turns.runExclusive(() => firstFrame);

  async function nextSample() {
    if (isRunning) {
      await gate.nextSample();
    }
  }

  async function lockOn(point: Point) {
    if (camera.abilities.lock) {
      gate.close();
      await tuner.lockOn(point);
      gate.openOnceSettled(BRIEF_SETTLING);
    }
  }

  async function takePhoto(path: string, shot: ShotOptions) {
    if (!gate.isOpen()) {
      await nextSample();
    }
    if (shot.lockAt && tuner.wantsLock()) {
      // Samples keep flowing, so that a card taken away meanwhile is noticed.
      await tuner.lockOn(shot.lockAt);
      await nextSample();
    }
    if (!isRunning) {
      throw new Error(NOT_READY);
    }
    await shoot(camera, path, shot);
  }

  return {
    see(sample, timeMs) {
      stopWaitingForFrames();
      gate.see(sample, timeMs);
    },
    // Settings are read when their turn comes, which skips a slider's backlog.
    tune: () => turns.runExclusive(() => tuner.tune(owner.settings())),
    unlock: () => turns.runExclusive(() => tuner.unlock(owner.settings())),
    lockOn: point => turns.runExclusive(() => lockOn(point)),
    takePhoto: (path, shot) => turns.runExclusive(() => takePhoto(path, shot)),
    end() {
      isRunning = false;
      stopWaitingForFrames();
      gate.stopWaiting();
    },
  };
}
