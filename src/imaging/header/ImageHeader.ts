import type {Size} from '../../types/geometry';

export interface OrientationTag {
  /** From 1 to 8. */
  value: number;
  /** Of the byte in the file that holds the value. */
  position: number;
}

export interface ImageHeader {
  /** Before any orientation is applied. */
  storedSize: Size;
  orientationTag?: OrientationTag;
  isDisplayP3: boolean;
}
