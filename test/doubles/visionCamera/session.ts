import {EventEmitter} from 'node:events';
import {clearInterval, setInterval} from 'node:timers';
import {setTimeout as sleep} from 'node:timers/promises';
import type {CameraOutput, CameraSession} from 'react-native-vision-camera';
import {fault} from '../nativeCall';
import {currentLaunch, phone} from '../phone';
import {createController} from './controller';
import type {FrameOutput} from './frames';
import {automaticLens, hardware, isIos, type BoundSession} from './hardware';

const FRAME_MS = 33;
const configuredOutputs = new WeakSet<CameraOutput>();

export function createSession() {
  const camera = hardware();
  const launch = currentLaunch();
  const events = new EventEmitter();
  let outputs: Partial<FrameOutput>[] = [];
  let isWanted = false;
  let isInterrupted = false;
  let isRunning = false;
  let stream: NodeJS.Timeout | undefined;

  const listenFor = (name: string) => (listener: (detail: never) => void) => {
    events.on(name, listener as () => void);
    return {remove: () => events.off(name, listener as () => void)};
  };

  function sendFrame() {
    if (!launch.isRunning) {
      clearInterval(stream);
    } else if (bound.isLive && camera.sendsFrames) {
      camera.frames++;
      camera.framesInThisLight++;
      outputs.forEach(output => output.sendFrame?.());
    }
  }

  function loseSettings() {
    camera.lens = automaticLens();
    camera.frames = camera.framesInThisLight = 0;
  }

  // Through an interruption iOS counts as running, whereas Android stops.
  function update() {
    const shouldRun =
      isWanted && camera.bound === bound && (isIos || !isInterrupted);
    if (shouldRun !== isRunning) {
      isRunning = shouldRun;
      loseSettings();
      clearInterval(stream);
      stream = isRunning ? setInterval(sendFrame, FRAME_MS) : undefined;
      events.emit(isRunning ? 'started' : 'stopped');
    }
  }

  const bound: BoundSession = {
    get isLive() {
      return launch.isRunning && isRunning && !isInterrupted;
    },
    get isOwned() {
      return launch.isRunning;
    },
    unbind() {
      camera.bound = null;
      update();
    },
    interrupt(reason) {
      isInterrupted = true;
      loseSettings();
      update();
      events.emit('interrupted', isIos ? reason : 'unknown');
    },
    resume() {
      isInterrupted = false;
      update();
      events.emit('resumed');
    },
    fail() {
      isWanted = false;
      const report = () => events.emit('failed', new Error('Fatal error.'));
      (isIos ? [report, update] : [update, report]).forEach(step => step());
    },
  };

  // Android unbinds every camera in the process, whichever session holds it.
  function unbind() {
    if (!isIos || camera.bound === bound || !camera.bound?.isOwned) {
      camera.bound?.unbind();
    }
  }

  async function setWanted(wanted: boolean) {
    await sleep(1);
    isWanted = wanted;
    // Android answers first and opens the camera later.
    if (isIos || !wanted) {
      update();
    } else {
      sleep(10).then(update);
    }
  }

  const session: Partial<CameraSession> = {
    get isRunning() {
      return isRunning;
    },
    async configure([connection]) {
      await sleep(1);
      const other = camera.bound !== bound && camera.bound?.isOwned;
      unbind();
      if (!connection) {
        return [];
      }
      if (phone.permissions.camera !== 'granted' || !camera.device) {
        throw new Error('The camera is not permitted, or not there.');
      }
      const attached = connection.outputs.map(({output}) => output);
      if (other) {
        fault('Two camera sessions were configured at once.');
      }
      if (attached.some(output => configuredOutputs.has(output))) {
        fault('A mounted camera was configured again.');
      }
      attached.forEach(output => configuredOutputs.add(output));
      outputs = attached;
      camera.bound = bound;
      return [createController(camera.device)];
    },
    start: () => setWanted(true),
    stop: () => setWanted(false),
    dispose: () => sleep(1).then(unbind),
    addOnStartedListener: listenFor('started'),
    addOnStoppedListener: listenFor('stopped'),
    addOnErrorListener: listenFor('failed'),
    addOnInterruptionStartedListener: listenFor('interrupted'),
    addOnInterruptionEndedListener: listenFor('resumed'),
  };
  return session as CameraSession;
}
