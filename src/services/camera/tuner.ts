import {shallow} from 'zustand/vanilla/shallow';
import {withDeadline} from '../../native/withDeadline';
import type {CameraControls, CameraState} from '../../types/camera';
import type {Point} from '../../types/geometry';
import type {CameraSettings} from '../../types/records';
import {adjustments, targetFor, type Target} from './adjustments';
import {BRIEF_SETTLING, FULL_SETTLING, type SampleGate} from './sampleGate';

const STEP_DEADLINE_SECONDS = 2;
// Android gives up on focusing after five seconds, and locks what it has.
const LOCK_DEADLINE_SECONDS = 6;
const LOCK_ATTEMPTS = 2;

/** Sets a running camera's lens. Callers take turns, and no call rejects. */
interface Tuner {
  /** Any change ends a lock, which was metered under the old settings. */
  tune(settings: CameraSettings): Promise<void>;
  unlock(settings: CameraSettings): Promise<void>;
  lockOn(point: Point): Promise<void>;
  /** Nothing is locked, and a lock is worth delaying a shot for. */
  wantsLock(): boolean;
}

interface TunerParts {
  camera: CameraControls;
  gate: SampleGate;
  isRunning(): boolean;
  report(change: Partial<CameraState>): void;
}

export function createTuner(parts: TunerParts): Tuner {
  const {camera, gate, isRunning, report} = parts;
  let applied: Target | null = null;
  let locked = false;
  let failedLocks = 0;
  // iOS keeps an earlier screen's locks, and a failed lock may hold in part.
  let mayHoldLock = true;

  const canLock = () => camera.abilities.lock && failedLocks < LOCK_ATTEMPTS;

  async function attempt(step: () => Promise<void>, seconds: number) {
    if (!isRunning()) {
      return false;
    }
    try {
      await withDeadline(step(), seconds);
      return true;
    } catch {
      return false;
    }
  }

  async function adjustTo(target: Target) {
    const steps = adjustments(camera, applied, target, mayHoldLock);
    applied = target;
    locked = mayHoldLock = false;
    report({locked});
    gate.close();
    for (const step of steps) {
      // A refused step gets one more try, and never keeps the next from its own.
      if (!(await attempt(step, STEP_DEADLINE_SECONDS))) {
        await attempt(step, STEP_DEADLINE_SECONDS);
      }
    }
    gate.openOnceSettled(steps.length > 0 ? FULL_SETTLING : BRIEF_SETTLING);
  }

  return {
    async tune(settings) {
      const target = targetFor(settings, camera.abilities);
      if (!shallow(applied, target)) {
        await adjustTo(target);
      }
    },

    async unlock(settings) {
      if (mayHoldLock) {
        await adjustTo(targetFor(settings, camera.abilities));
      }
    },

    async lockOn(point) {
      const scope = {
        focus: applied?.focus === null,
        whiteBalance: applied?.kelvin === null,
      };
      mayHoldLock = true;
      report({locked: false});
      locked = await attempt(
        () => camera.lockOn(point, scope),
        LOCK_DEADLINE_SECONDS,
      );
      failedLocks = locked ? 0 : failedLocks + 1;
      report({locked, abilities: {...camera.abilities, lock: canLock()}});
    },

    wantsLock: () => !locked && canLock(),
  };
}
