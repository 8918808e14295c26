import {Mutex} from 'async-mutex';
import {
  getDefaultCameraDevice,
  VisionCamera,
  type CameraController,
  type CameraOutput,
} from 'react-native-vision-camera';
import type {StopReason} from '../../types/camera';
import {runInForeground} from './runInForeground';

interface SessionListener {
  onStarted(controller: CameraController): void;
  onStopped(reason: StopReason): void;
}

// On Android, configuring or disposing any session unbinds every camera in the
// process. So a session begins only when the last has been taken down, a moment
// that the library's <Camera> does not report.
const oneAtATime = new Mutex();

/**
 * Runs the rear camera until the returned function is called, and reports
 * nothing after that. Earlier outputs have more say in the camera's format.
 */
export function openSession(
  outputs: CameraOutput[],
  listener: SessionListener,
): () => void {
  let isClosed = false;
  let endRun = () => {};

  async function run() {
    const device = await getDefaultCameraDevice('back');
    if (isClosed) {
      return;
    }
    if (!device) {
      listener.onStopped('missing');
      return;
    }
    const session = await VisionCamera.createCameraSession(false);
    try {
      const [controller] = await session.configure([
        {
          input: device,
          outputs: outputs.map(output => ({output, mirrorMode: 'auto'})),
          constraints: outputs.map(output => ({resolutionBias: output})),
        },
      ]);
      if (isClosed) {
        return;
      }
      const stopListening = runInForeground(session, {
        onStarted: () => listener.onStarted(controller),
        onStopped: listener.onStopped,
      });
      await new Promise<void>(resolve => {
        endRun = () => {
          stopListening();
          resolve();
        };
      });
    } finally {
      await session.stop();
      await session.configure([]);
    }
  }

  oneAtATime.runExclusive(run).catch(() => {
    if (!isClosed) {
      listener.onStopped('broken');
    }
  });

  return () => {
    isClosed = true;
    endRun();
    listener.onStopped('closed');
  };
}
