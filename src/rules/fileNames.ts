import type {FileNaming, Mode, Naming} from '../types/records';
import {placeAt, sidesPerCard} from './places';

export interface NamingScheme extends FileNaming {
  mode: Mode;
}

const PATTERNS: Record<Naming, {joint: string; front: string; back: string}> = {
  letters: {joint: '_', front: '_F', back: '_B'},
  digits: {joint: '_', front: '_1', back: '_2'},
  running: {joint: '_', front: '', back: ''},
  words: {joint: '-', front: '-front', back: '-back'},
};
const MIN_DIGITS = 4;

export function padNumber(number: number, digits = MIN_DIGITS): string {
  return String(number).padStart(Math.max(MIN_DIGITS, digits), '0');
}

export function numberInName(scheme: NamingScheme, index: number): number {
  const {seq, cardNumber} = placeAt(scheme, index);
  return scheme.naming === 'running'
    ? (scheme.startNumber - 1) * sidesPerCard(scheme.mode) + seq
    : cardNumber;
}

export function fileNameAt(
  scheme: NamingScheme,
  index: number,
  slotCount: number,
): string {
  const pattern = PATTERNS[scheme.naming];
  // Running numbers pair by sort order, and 10000 would sort before 9999.
  const digits =
    scheme.naming === 'running'
      ? String(numberInName(scheme, slotCount - 1)).length
      : MIN_DIGITS;
  const number = padNumber(numberInName(scheme, index), digits);
  const side = pattern[placeAt(scheme, index).side];
  return `${scheme.prefix}${pattern.joint}${number}${side}.jpg`;
}

export function firstCardNames(scheme: NamingScheme): string[] {
  const length = sidesPerCard(scheme.mode);
  return Array.from({length}, (_, index) => fileNameAt(scheme, index, length));
}
