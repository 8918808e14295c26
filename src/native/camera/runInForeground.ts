import type {
  CameraSession,
  InterruptionReason,
} from 'react-native-vision-camera';
import type {StopReason} from '../../types/camera';
import {followForeground} from './followForeground';

const INTERRUPTIONS: Partial<Record<InterruptionReason, StopReason>> = {
  'video-device-in-use-by-another-client': 'borrowed',
  'video-device-not-available-with-multiple-foreground-apps': 'borrowed',
  'video-device-not-available-due-to-system-pressure': 'overheated',
};

/**
 * Starts a configured session and stops it while the app is in the background,
 * which Android would not do. Returns a function that stops listening.
 */
export function runInForeground(
  session: CameraSession,
  listener: {onStarted(): void; onStopped(reason: StopReason): void},
): () => void {
  // Native events are queued, so some arrive after their listener is removed.
  let isListening = true;
  let isWanted = false;
  let isLive = false;

  // A start is announced in up to three ways, and by none of them always.
  function reportStart() {
    if (isListening && isWanted && !isLive) {
      isLive = true;
      listener.onStarted();
    }
  }

  function reportStartIfRunning() {
    if (session.isRunning) {
      reportStart();
    }
  }

  function reportStop(reason: StopReason) {
    isLive = false;
    if (isListening) {
      listener.onStopped(reason);
    }
  }

  async function setRunning(shouldRun: boolean) {
    isWanted = shouldRun;
    try {
      if (shouldRun) {
        await session.start();
        // Android sends no event if the last session left the camera open.
        reportStartIfRunning();
      } else {
        // Said first, since a shot on a stopping session can crash iOS.
        reportStop('paused');
        await session.stop();
      }
    } catch {
      reportStop('broken');
    }
  }

  const subscriptions = [
    session.addOnStartedListener(reportStart),
    session.addOnStoppedListener(() => isLive && reportStop('paused')),
    session.addOnErrorListener(() => reportStop('broken')),
    session.addOnInterruptionStartedListener(reason =>
      reportStop(INTERRUPTIONS[reason] ?? 'paused'),
    ),
    session.addOnInterruptionEndedListener(reportStartIfRunning),
    followForeground(setRunning),
  ];

  return () => {
    isListening = false;
    subscriptions.forEach(subscription => subscription.remove());
  };
}
