import type {Face} from '../types';

// The row of gems at the foot of a card says which card and side it is. Both
// colours have the same brightness, so in grey all backs are one picture.
// Nothing else in the booth is magenta.
export const GEM_ON = '#eb28c8';
export const GEM_OFF = '#0096ff';

const NUMBER_BITS = 10;
const LAST_CARD = 2 ** NUMBER_BITS - 1;

// Both ends are on, so the row can be found, and the gems next to them differ,
// so it cannot be read backwards.
const OPENING = '10';
const CLOSING = '11';
export const GEM_COUNT = OPENING.length + 1 + NUMBER_BITS + CLOSING.length;

/** The gems from left to right, as ones and zeros. */
export function encodeMark({card, side}: Face): string {
  if (!Number.isInteger(card) || card < 1 || card > LAST_CARD) {
    throw new RangeError(`Practice cards run from 1 to ${LAST_CARD}.`);
  }
  const number = card.toString(2).padStart(NUMBER_BITS, '0');
  return OPENING + (side === 'back' ? '1' : '0') + number + CLOSING;
}

/** Null when the gems do not read from left to right. */
export function decodeMark(gems: string): Face | null {
  if (!gems.startsWith(OPENING) || !gems.endsWith(CLOSING)) {
    return null;
  }
  const body = gems.slice(OPENING.length, -CLOSING.length);
  return {
    card: parseInt(body.slice(1), 2),
    side: body.startsWith('1') ? 'back' : 'front',
  };
}
