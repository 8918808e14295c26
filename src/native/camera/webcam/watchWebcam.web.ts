import type {CameraEvents, StopReason} from '../../../types/camera';
import {writeFile} from '../../opfs.web';
import {SAMPLE_INTERVAL_MS} from '../toSample';
import {readPhoto, readSample} from './readFrame.web';
import {trackControls} from './trackControls.web';

function whyStopped(track: MediaStreamTrack): StopReason | null {
  if (track.readyState === 'ended') {
    return 'disconnected';
  }
  // A hidden tab's timers are too slow to see a card come and go.
  return track.muted || document.hidden ? 'paused' : null;
}

/** Reports a track's starts, stops and samples until told to stop. */
export function watchWebcam(
  video: HTMLVideoElement,
  track: MediaStreamTrack,
  events: CameraEvents,
): () => void {
  const watching = new AbortController();
  let isLive = false;
  let isSampling = false;

  function fail() {
    if (isLive) {
      isLive = false;
      events.onStopped('broken');
    }
  }

  async function shoot(onExposed: () => void) {
    const jpeg = await readPhoto(video, onExposed);
    return {storeAt: (path: string) => writeFile(path, jpeg)};
  }

  function reportState() {
    const reason = whyStopped(track);
    const wasLive = isLive;
    isLive = reason === null;
    if (reason) {
      events.onStopped(reason);
    } else if (!wasLive) {
      video.play().catch(fail);
      events.onStarted({...trackControls(track), shoot});
    }
  }

  async function reportSample() {
    if (!isLive || isSampling || video.readyState < video.HAVE_CURRENT_DATA) {
      return;
    }
    isSampling = true;
    const timeMs = Date.now();
    const aspect = video.videoWidth / video.videoHeight;
    // One unreadable frame is skipped. The driver notices if all are.
    const sample = await readSample(video).catch(() => null);
    isSampling = false;
    if (sample && isLive) {
      events.onSample(sample, timeMs, aspect);
    }
  }

  const {signal} = watching;
  for (const change of ['mute', 'unmute', 'ended']) {
    track.addEventListener(change, reportState, {signal});
  }
  document.addEventListener('visibilitychange', reportState, {signal});
  const timer = setInterval(reportSample, SAMPLE_INTERVAL_MS);
  reportState();

  return () => {
    isLive = false;
    watching.abort();
    clearInterval(timer);
  };
}
