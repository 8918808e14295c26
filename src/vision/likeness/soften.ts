'worklet';

import type {GreyImage} from '../../types/geometry';

/** A 3x3 blur, which hides sensor noise, compression and slight refocusing. */
export function soften({grey, width, height}: GreyImage): GreyImage {
  const soft = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const above = y > 0 ? -width : 0;
    const below = y < height - 1 ? width : 0;
    const last = (y + 1) * width - 1;
    let at = y * width;
    let column = grey[at + above] + 2 * grey[at] + grey[at + below];
    let pair = 2 * column;
    while (at < last) {
      at++;
      const nextColumn = grey[at + above] + 2 * grey[at] + grey[at + below];
      const nextPair = column + nextColumn;
      soft[at - 1] = (pair + nextPair + 8) >> 4;
      column = nextColumn;
      pair = nextPair;
    }
    soft[last] = (pair + 2 * column + 8) >> 4;
  }
  return {grey: soft, width, height};
}
