import type {Size} from '../../types/geometry';

export interface OrientationTag {
  /** From 1 to 8. */
  value: number;
  /** Of the byte in the file that holds the value. */
  position: number;
  /** Set where Skia's decoder does not look, and so will not apply it. */
  isHiddenFromSkia?: boolean;
}

export interface ImageHeader {
  /** Before any orientation is applied. */
  storedSize: Size;
  orientationTag?: OrientationTag;
  isDisplayP3: boolean;
}
