import {expect, test} from '@jest/globals';
import type {CameraSettings} from '../../../src/types/records';
import {camera} from '../../doubles/visionCamera';
import {AUTO, cardOnMat, isIos, meanDifference, startCamera} from './rig';

const MANUAL: CameraSettings = {
  focus: 0.3,
  exposureBias: -0.7,
  whiteBalance: 'tungsten',
  zoom: 5,
  torch: true,
};

test('a calibration is applied in the units and limits of the camera', async () => {
  const {state} = await startCamera(MANUAL);

  expect(camera.calls[0]).toBe('resetFocus');
  expect(camera.lens).toMatchObject(
    isIos
      ? {zoom: 5, exposureBias: -0.7, focus: 0.3, whiteBalance: 3200}
      : {zoom: 4, exposureBias: -4, focus: 'auto', whiteBalance: 'auto'},
  );
  expect(camera.lens).toMatchObject({torch: true, exposure: 'auto'});
  expect(state().abilities).toEqual({
    manualFocus: isIos,
    whiteBalance: isIos,
    maxZoom: isIos ? 123 : 4,
    lock: true,
    exposureBias: true,
    torch: true,
  });
});

test('a control that the camera lacks is never called', async () => {
  camera.setDevice({
    hasTorch: false,
    maxZoom: 1,
    supportsExposureBias: false,
    supportsFocusLocking: false,
    supportsWhiteBalanceLocking: false,
  });

  await startCamera(MANUAL);

  expect(camera.calls).toEqual(['resetFocus']);
});

test('a refused step skips no other', async () => {
  camera.refuse('resetFocus');
  camera.refuse('setZoom');

  await startCamera({...MANUAL, exposureBias: 1});

  expect(camera.lens).toMatchObject({
    zoom: 1,
    torch: true,
    exposureBias: isIos ? 1 : 6,
  });
});

test('a moving slider sends its latest value alone, and the camera stays ready', async () => {
  const rig = await startCamera(MANUAL);
  const phases = new Set<string>();
  rig.driver.store.subscribe(({phase}) => phases.add(phase));
  camera.calls.length = 0;

  await rig.change(async () => {
    for (let tenths = 11; tenths <= 30; tenths++) {
      rig.driver.apply({...MANUAL, zoom: tenths / 10});
      await Promise.resolve();
    }
  });

  expect(camera.calls).toEqual(['setZoom', 'setZoom']);
  expect(camera.lens.zoom).toBe(3);
  expect([...phases]).toEqual(['ready']);
});

test('the same settings again disturb nothing', async () => {
  const rig = await startCamera(MANUAL);
  camera.calls.length = rig.log.length = 0;

  rig.driver.apply({...MANUAL});
  await rig.moreSamples(2);

  expect(camera.calls).toEqual([]);
  expect(rig.log).not.toContain('restart');
});

test('focus goes back to automatic without the white balance', async () => {
  const rig = await startCamera(MANUAL);

  rig.driver.apply({...MANUAL, focus: null});
  await rig.driver.takePhoto('1.jpg');

  expect(camera.photos[0]).toMatchObject({
    focus: 'auto',
    whiteBalance: isIos ? 3200 : 'auto',
  });
});

test('no sample shows the light settling after the torch comes on', async () => {
  const scene = cardOnMat(200);
  camera.show(scene);
  const rig = await startCamera();

  await rig.change(() => rig.driver.apply({...AUTO, torch: true}));
  await rig.moreSamples(2);

  expect(camera.lens.torch).toBe(true);
  const differences = rig.samples.map(sample => meanDifference(sample, scene));
  expect(Math.max(...differences)).toBeLessThan(1);
});
