import type {GreyImage, Size} from '../../types/geometry';
import {createMachine} from './machine';
import type {Reading, Trigger, TriggerOptions} from './types';

export type {Hold, Reading, TriggerOptions, TriggerState} from './types';

const NOTHING_SEEN: Reading = {
  state: 'waiting',
  fire: false,
  hold: null,
  unshotCard: false,
};
/** Black is 16 in video, and 0 elsewhere. */
const BLACK = 16;

/** A camera that is starting up gives such frames, and the first real one is not motion. */
function isBlank({grey}: GreyImage): boolean {
  return grey[0] <= BLACK && grey.every(level => level === grey[0]);
}

/** Decides when to shoot: once for each card side laid down. See docs/auto-capture.md. */
export function createTrigger(options: TriggerOptions): Trigger {
  let machine: Trigger | null = null;
  let size: Size | null = null;
  let paused = false;
  let storedPhoto: GreyImage | null = null;
  // A stored photo that arrives after a shot or a retake is no longer the last one.
  let photoIsStale = false;

  function machineFor(sample: GreyImage): Trigger {
    if (
      !machine ||
      sample.width !== size?.width ||
      sample.height !== size.height
    ) {
      size = {width: sample.width, height: sample.height};
      machine = createMachine(options, sample);
      machine.setPaused(paused);
      if (storedPhoto && !photoIsStale) {
        machine.rememberShot(storedPhoto);
      }
    }
    return machine;
  }

  return {
    see(sample, timeMs) {
      if (isBlank(sample)) {
        return NOTHING_SEEN;
      }
      const reading = machineFor(sample).see(sample, timeMs);
      photoIsStale ||= reading.fire;
      return reading;
    },
    shutterOpened() {
      photoIsStale = true;
      machine?.shutterOpened();
    },
    movedSinceShutter: () => machine?.movedSinceShutter() ?? false,
    forgetShot() {
      photoIsStale = true;
      machine?.forgetShot();
    },
    rememberShot(photo) {
      storedPhoto = photo;
      if (!photoIsStale) {
        machine?.rememberShot(photo);
      }
    },
    setPaused(next) {
      paused = next;
      machine?.setPaused(next);
    },
    restart: () => machine?.restart(),
  };
}
