import type {CameraState, StopReason} from '../../types/camera';

/** An interruption ends by itself, whereas a failure needs Retry. */
export const STOPS: Record<
  StopReason,
  Pick<CameraState, 'phase' | 'message'>
> = {
  closed: {phase: 'starting', message: null},
  paused: {
    phase: 'interrupted',
    message: 'The camera is paused. It resumes as soon as it is available.',
  },
  borrowed: {
    phase: 'interrupted',
    message: 'Another app is using the camera. Close that app to carry on.',
  },
  overheated: {
    phase: 'interrupted',
    message: 'The phone is too warm. The camera resumes once it has cooled.',
  },
  busy: {
    phase: 'failed',
    message: 'The camera is in use. Close the other app or tab, then retry.',
  },
  refused: {
    phase: 'failed',
    message: 'The browser blocked the camera. Allow it, then retry.',
  },
  disconnected: {
    phase: 'failed',
    message: 'The camera was disconnected. Connect it again, then retry.',
  },
  noPicture: {phase: 'failed', message: 'The camera is sending no picture.'},
  broken: {phase: 'failed', message: 'The camera stopped working.'},
  missing: {phase: 'missing', message: 'No camera was found on this device.'},
};
