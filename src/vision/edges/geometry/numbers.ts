'worklet';

/** 0 at `none`, 1 at `full`, a straight slope between and level beyond. */
export function degree(value: number, none: number, full: number): number {
  const share = (value - none) / (full - none);
  return share < 0 ? 0 : share > 1 ? 1 : share;
}

/** Sorts the values in place. */
export function middleOf(values: Int32Array): number {
  return values.sort()[values.length >> 1];
}

/** How unlikely an error is, given the `usual` one. It grows slowly, so one odd measure cannot veto the rest. */
export function surprise(error: number, usual: number): number {
  return Math.log(1 + (error / usual) ** 2);
}
