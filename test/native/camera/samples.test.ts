import {expect, test} from '@jest/globals';
import {toSample} from '../../../src/native/camera/toSample';
import {camera} from '../../doubles/visionCamera';
import {ORIENTATIONS} from '../../doubles/visionCamera/frames';
import {hardware} from '../../doubles/visionCamera/hardware';
import {
  cardOnMat,
  meanDifference,
  startCamera,
} from '../../services/camera/rig';

test.each(ORIENTATIONS)(
  'from the first, samples of frames that lie %s are upright, lit and calm',
  async orientation => {
    hardware().sensor = orientation;
    const scene = cardOnMat(200);
    camera.show(scene);

    const {samples, state, log} = await startCamera();

    expect(log.slice(0, 2)).toEqual(['restart', 'sample']);
    expect(samples[0]).toMatchObject({width: 96, height: 128});
    // Single pixels are off by more than 2 on average.
    expect(meanDifference(samples[0], scene)).toBeLessThan(1);
    expect(state().aspect).toBe(3 / 4);
  },
);

test('of 30 frames a second, each eighth of a second gives one sample at most', async () => {
  const rig = await startCamera();

  const samples = await rig.moreSamples(8);

  const eighths = samples.map(({timeMs}) => Math.floor(timeMs / 125));
  expect(new Set(eighths).size).toBe(samples.length);
});

test('a wide frame keeps its proportions', () => {
  const sample = toSample({
    luma: new Uint8Array(1920 * 1080).fill(255),
    width: 1920,
    height: 1080,
    bytesPerRow: 1920,
    turns: 0,
  });

  expect(sample).toMatchObject({width: 128, height: 72});
  expect(new Set(sample.grey)).toEqual(new Set([255]));
});
