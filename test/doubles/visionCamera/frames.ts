import type {
  CameraFrameOutput,
  CameraOrientation,
  Frame,
  FrameOutputOptions,
  FramePlane,
  NativeThread,
} from 'react-native-vision-camera';
import {fault} from '../nativeCall';
import {hardware, isIos} from './hardware';

/** By clockwise quarter turns that stand the picture upright. */
export const ORIENTATIONS: CameraOrientation[] = [
  'up',
  'left',
  'down',
  'right',
];
const LONG_SIDE = isIos ? 512 : 384;
const ROW_PADDING = 64;
const BUFFERS = 3;
const RAMP_FRAMES = 8;

export interface FrameOutput extends CameraFrameOutput {
  sendFrame(): void;
}

let noise = 1;

function drawLuma(width: number, height: number, bytesPerRow: number) {
  const {scene, sensor, framesInThisLight} = hardware();
  const gain = Math.min(1, 0.3 + (0.7 * framesInThisLight) / RAMP_FRAMES);
  const turns = ORIENTATIONS.indexOf(sensor);
  // Android's last row has no padding.
  const length = bytesPerRow * height - (isIos ? 0 : ROW_PADDING);
  const luma = new Uint8ClampedArray(length).fill(255);
  for (let row = 0; row < height; row++) {
    const y = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const x = (column + 0.5) / width;
      const u = turns === 0 ? x : turns === 1 ? 1 - y : turns === 2 ? 1 - x : y;
      const v = turns === 0 ? y : turns === 1 ? x : turns === 2 ? 1 - y : 1 - x;
      const at =
        ((v * scene.height) | 0) * scene.width + ((u * scene.width) | 0);
      noise ^= noise << 13;
      noise ^= noise >>> 17;
      noise ^= noise << 5;
      luma[row * bytesPerRow + column] =
        scene.grey[at] * gain + ((noise >>> 8) % 9) - 4;
    }
  }
  return luma.buffer;
}

function createFrame(
  options: FrameOutputOptions,
  outputOrientation: CameraOrientation,
  onDispose: () => void,
) {
  const {width: long, height: short} = options.targetResolution;
  const shortSide = Math.round(
    LONG_SIDE * Math.min(short / long, long / short),
  );
  const turns = ORIENTATIONS.indexOf(hardware().sensor);
  const [width, height] =
    turns % 2 === 1 ? [LONG_SIDE, shortSide] : [shortSide, LONG_SIDE];
  const bytesPerRow = width + ROW_PADDING;
  let pixels: ArrayBuffer | undefined;

  const plane: Partial<FramePlane> = {
    bytesPerRow,
    width: isIos ? width : bytesPerRow,
    height: isIos ? height : height - ROW_PADDING / bytesPerRow,
    // Drawn on demand, so that a skipped frame costs nothing.
    getPixelBuffer: () => (pixels ??= drawLuma(width, height, bytesPerRow)),
  };
  const frame: Partial<Frame> = {
    width,
    height,
    bytesPerRow: isIos ? bytesPerRow * 1.5 : 0,
    orientation: ORIENTATIONS.at(
      turns - ORIENTATIONS.indexOf(outputOrientation),
    ),
    timestamp: process.uptime() * (isIos ? 1 : 1e9),
    getPlanes() {
      if (options.pixelFormat !== 'yuv') {
        throw fault(`A ${options.pixelFormat} frame has no luma to read.`);
      }
      return [plane as FramePlane];
    },
    dispose() {
      // The camera reuses the memory.
      new Uint8Array(pixels ?? []).fill(0);
      onDispose();
    },
  };
  return frame as Frame;
}

export function createFrameOutput(options: FrameOutputOptions) {
  let onFrame: ((frame: Frame) => boolean) | undefined;
  let held = 0;
  const output: Partial<FrameOutput> = {
    thread: {id: 'frames'} as NativeThread,
    outputOrientation: 'up',
    setOnFrameDroppedCallback() {},
    setOnFrameCallback(callback) {
      onFrame = callback;
    },
    sendFrame() {
      if (onFrame && held < BUFFERS) {
        held++;
        onFrame(createFrame(options, output.outputOrientation!, () => held--));
      }
    },
  };
  return output as FrameOutput;
}
