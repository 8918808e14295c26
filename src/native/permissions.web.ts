import type {Permissions} from '../types/device';
import {isDomError} from './domError.web';

// A browser goes on saying "prompt" after a grant for this visit only, and on a
// machine that has no camera to ask about.
let lastRequestPassed = false;

async function isCameraGranted() {
  const {state} = await navigator.permissions.query({name: 'camera'});
  return state === 'prompt' ? lastRequestPassed : state === 'granted';
}

async function requestCamera() {
  if (await isCameraGranted()) {
    return true;
  }
  try {
    const stream = await navigator.mediaDevices.getUserMedia({video: true});
    stream.getTracks().forEach(track => track.stop());
    lastRequestPassed = true;
  } catch (error) {
    // A missing or busy camera is for the camera view to explain.
    lastRequestPassed = !isDomError(error, 'NotAllowedError');
  }
  return lastRequestPassed;
}

// The photo library is the downloads folder, which needs no permission.
export const permissions: Permissions = {
  isGranted: async name => name === 'photoLibrary' || isCameraGranted(),
  request: async name => name === 'photoLibrary' || requestCamera(),
  openSettings: async () => false,
};
