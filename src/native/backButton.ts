import type {BackButton} from '../types/device';

// The navigator itself hears Android's button and the swipe on iOS.
export const backButton: BackButton = {
  setHandler() {},
};
