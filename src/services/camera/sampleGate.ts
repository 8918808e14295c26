import type {GreyImage} from '../../types/geometry';

/** In samples: how many in a row must be steady, and the most to wait for. */
export interface Settling {
  steady: number;
  limit: number;
}

export const FULL_SETTLING: Settling = {steady: 4, limit: 12};
export const BRIEF_SETTLING: Settling = {steady: 1, limit: 3};

/** The most that a steady picture's mean moves between samples, out of 255. */
const STEADY_LEVELS = 1.5;

export interface SampleListener {
  onSample(sample: GreyImage, timeMs: number): void;
  /** Samples were withheld, and the next may not resemble the last. */
  onRestart(): void;
}

/** Withholds samples while the light changes, which would look like a card. */
export interface SampleGate {
  see(sample: GreyImage, timeMs: number): void;
  close(): void;
  openOnceSettled(settling: Settling): void;
  isOpen(): boolean;
  /** Resolves once another sample has been passed on, or at `stopWaiting`. */
  nextSample(): Promise<void>;
  stopWaiting(): void;
}

function meanLevel({grey}: GreyImage): number {
  return grey.reduce((sum, level) => sum + level, 0) / grey.length;
}

function watchSettling({steady, limit}: Settling) {
  let lastLevel = Infinity;
  let steadyCount = 0;
  let seenCount = 0;
  return (sample: GreyImage) => {
    const level = meanLevel(sample);
    const isSteady = Math.abs(level - lastLevel) <= STEADY_LEVELS;
    steadyCount = isSteady ? steadyCount + 1 : 0;
    seenCount += 1;
    lastLevel = level;
    return steadyCount >= steady || seenCount >= limit;
  };
}

export function createSampleGate(listener: SampleListener): SampleGate {
  const waiting: (() => void)[] = [];
  let isOpen = false;
  let hasSettled: ((sample: GreyImage) => boolean) | null = null;

  function stopWaiting() {
    waiting.splice(0).forEach(resolve => resolve());
  }

  return {
    see(sample, timeMs) {
      if (!isOpen && hasSettled?.(sample)) {
        isOpen = true;
        listener.onRestart();
      }
      if (isOpen) {
        stopWaiting();
        listener.onSample(sample, timeMs);
      }
    },
    close() {
      isOpen = false;
      hasSettled = null;
    },
    openOnceSettled(settling) {
      hasSettled = watchSettling(settling);
    },
    isOpen: () => isOpen,
    nextSample: () => new Promise(resolve => waiting.push(resolve)),
    stopWaiting,
  };
}
