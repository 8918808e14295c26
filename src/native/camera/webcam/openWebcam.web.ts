import type {CameraEvents, StopReason} from '../../../types/camera';
import {watchWebcam} from './watchWebcam.web';

// Wishes, never demands: a browser answers with the nearest that it has.
const LARGEST_REAR_PICTURE: MediaTrackConstraints = {
  facingMode: {ideal: 'environment'},
  width: {ideal: 8192},
  height: {ideal: 6144},
};

const FAILURES: Record<string, StopReason | undefined> = {
  NotFoundError: 'missing',
  NotAllowedError: 'refused',
  NotReadableError: 'busy',
  // Firefox's name for a camera that another program holds.
  AbortError: 'busy',
};

/** Plays the webcam in `video` until the returned function is called. */
export function openWebcam(
  video: HTMLVideoElement,
  events: CameraEvents,
): () => void {
  let isClosed = false;
  let stream: MediaStream | undefined;
  let stopWatching = () => {};

  function stopTracks() {
    stream?.getTracks().forEach(track => track.stop());
  }

  async function start() {
    // A page that is not served securely has no media devices at all.
    if (!navigator.mediaDevices) {
      throw new DOMException('No media devices', 'NotFoundError');
    }
    stream = await navigator.mediaDevices.getUserMedia({
      video: LARGEST_REAR_PICTURE,
    });
    if (isClosed) {
      stopTracks();
      return;
    }
    video.srcObject = stream;
    stopWatching = watchWebcam(video, stream.getVideoTracks()[0], events);
  }

  start().catch((error: Error) => {
    stopTracks();
    if (!isClosed) {
      events.onStopped(FAILURES[error.name] ?? 'broken');
    }
  });

  return () => {
    isClosed = true;
    stopWatching();
    stopTracks();
    video.srcObject = null;
    events.onStopped('closed');
  };
}
