import {expect, test} from '@jest/globals';
import {trackControls} from '../../../src/native/camera/webcam/trackControls.web';

const MODES = ['manual', 'continuous'];
const USB_WEBCAM = {
  zoom: {min: 100, max: 400, step: 1},
  exposureMode: MODES,
  exposureCompensation: {min: 0, max: 255, step: 1},
  focusMode: MODES,
  focusDistance: {min: 0, max: 250, step: 5},
  whiteBalanceMode: MODES,
  colorTemperature: {min: 2000, max: 6000, step: 10},
};

function controlsFor(capabilities: object) {
  const values = {};
  const track: Partial<MediaStreamTrack> = {
    getCapabilities: () => capabilities,
    async applyConstraints(constraints) {
      Object.assign(values, ...constraints!.advanced!);
    },
  };
  return {values, controls: trackControls(track as MediaStreamTrack)};
}

test('a webcam without capabilities offers no control', () => {
  expect(controlsFor({}).controls.abilities).toEqual({
    manualFocus: false,
    lock: false,
    exposureBias: false,
    whiteBalance: false,
    maxZoom: 1,
    torch: false,
  });
});

test("settings arrive in the webcam's own units, steps and limits", async () => {
  const {controls, values} = controlsFor(USB_WEBCAM);

  await controls.setZoom(2.5);
  await controls.setFocus(0.325);
  await controls.setWhiteBalance(6500);

  expect(controls.abilities).toMatchObject({maxZoom: 4, exposureBias: false});
  expect(values).toEqual({
    zoom: 250,
    focusMode: 'manual',
    focusDistance: 80,
    whiteBalanceMode: 'manual',
    colorTemperature: 6000,
  });
});

test('a lock touches only what its scope names', async () => {
  const {controls, values} = controlsFor(USB_WEBCAM);
  const point = {x: 0.4, y: 0.6};

  await controls.lockOn(point, {focus: false, whiteBalance: true});

  expect(values).toEqual({
    pointsOfInterest: [point],
    exposureMode: 'manual',
    whiteBalanceMode: 'manual',
  });
});
