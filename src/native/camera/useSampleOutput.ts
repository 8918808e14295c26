import {useMemo} from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type CameraOrientation,
  type Frame,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import type {CameraEvents} from '../../types/camera';
import type {QuarterTurns} from '../../types/recipe';
import {
  SAMPLE_INTERVAL_MS,
  toSample,
  uprightSize,
  type LumaPlane,
} from './toSample';

const TURNS: Record<CameraOrientation, QuarterTurns> = {
  up: 0,
  left: 1,
  down: 2,
  right: 3,
};

// On Android only the frame knows the size, and only the plane the row length.
function lumaPlaneOf(frame: Frame): LumaPlane {
  'worklet';
  const plane = frame.getPlanes()[0];
  return {
    luma: new Uint8Array(plane.getPixelBuffer()),
    bytesPerRow: plane.bytesPerRow,
    width: frame.width,
    height: frame.height,
    turns: TURNS[frame.orientation],
  };
}

function createSampler(onSample: CameraEvents['onSample']) {
  const lastTick = createSynchronizable(0);
  return (frame: Frame) => {
    'worklet';
    try {
      // A frame's own timestamp has a different unit on each platform.
      const timeMs = Date.now();
      const tick = Math.floor(timeMs / SAMPLE_INTERVAL_MS);
      if (tick !== lastTick.getBlocking()) {
        lastTick.setBlocking(tick);
        const plane = lumaPlaneOf(frame);
        const {width, height} = uprightSize(plane);
        scheduleOnRN(onSample, toSample(plane), timeMs, width / height);
      }
    } finally {
      // The camera stalls once its few buffers are all held.
      frame.dispose();
    }
  };
}

export function useSampleOutput(events: CameraEvents): CameraFrameOutput {
  const onFrame = useMemo(() => createSampler(events.onSample), [events]);
  return useFrameOutput({
    // The photo's proportions, in a format that the processor can read.
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enablePreviewSizedOutputBuffers: true,
    onFrame,
    // Most frames are skipped anyway, so a dropped one merits no warning.
    onFrameDropped: () => {},
  });
}
