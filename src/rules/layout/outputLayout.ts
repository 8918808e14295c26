'worklet';
import type {Point, Size} from '../../types/geometry';
import type {Style, WatermarkPosition} from '../../types/recipe';
import {type Box, withLongSide} from './boxes';

/** From the output's edges, as a share of its short side. */
const WATERMARK_INSET = 0.03;

/** The share of the free room that lies to the left of and above the mark. */
const ANCHORS: Record<WatermarkPosition, Point> = {
  topLeft: {x: 0, y: 0},
  topRight: {x: 1, y: 0},
  center: {x: 0.5, y: 0.5},
  bottomLeft: {x: 0, y: 1},
  bottomRight: {x: 1, y: 1},
};

/** In whole pixels, so that no edge of the picture blends with the background. */
export function layOutOutput(
  pictureRatio: number,
  style: Pick<Style, 'outputSize' | 'outputShape' | 'paddingPct'>,
): {output: Size; picture: Box} {
  const {outputSize, outputShape, paddingPct} = style;
  const padding = Math.round((outputSize * paddingPct) / 100);
  const {width, height} = withLongSide(
    {width: pictureRatio, height: 1},
    outputSize - 2 * padding,
  );
  const output =
    outputShape === 'square'
      ? {width: outputSize, height: outputSize}
      : {width: width + 2 * padding, height: height + 2 * padding};
  const x = Math.floor((output.width - width) / 2);
  const y = Math.floor((output.height - height) / 2);
  return {output, picture: {x, y, width, height}};
}

/** As wide as the style asks, unless it would then be too tall to fit. */
export function placeWatermark(
  mark: Size,
  output: Size,
  style: Pick<Style, 'watermarkPos' | 'watermarkSizePct'>,
): Box {
  const inset = WATERMARK_INSET * Math.min(output.width, output.height);
  const scale = Math.min(
    (output.width * style.watermarkSizePct) / 100 / mark.width,
    (output.height - 2 * inset) / mark.height,
  );
  const width = mark.width * scale;
  const height = mark.height * scale;
  const anchor = ANCHORS[style.watermarkPos];
  return {
    x: inset + anchor.x * (output.width - 2 * inset - width),
    y: inset + anchor.y * (output.height - 2 * inset - height),
    width,
    height,
  };
}
