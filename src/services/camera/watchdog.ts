const CHECK_INTERVAL_MS = 1000;
const SILENT_CHECKS = 10;

interface Watchdog {
  start(): void;
  feed(): void;
  stop(): void;
}

/** Counts checks rather than time, so that a frozen app is not a dead camera. */
export function createWatchdog(onStarved: () => void): Watchdog {
  let timer: ReturnType<typeof setInterval> | undefined;
  let silentChecks = 0;

  function check() {
    silentChecks += 1;
    if (silentChecks === SILENT_CHECKS) {
      onStarved();
    }
  }

  return {
    start() {
      silentChecks = 0;
      timer = setInterval(check, CHECK_INTERVAL_MS);
    },
    feed() {
      silentChecks = 0;
    },
    stop: () => clearInterval(timer),
  };
}
