import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import {MAX_NAME_LENGTH, MAX_PREFIX_LENGTH, RANGES, type Range} from './limits';

// What each typed field accepts, and the clean value that it gives.

const PREFIX_CHARACTER = /^[A-Za-z0-9_-]$/;
/** Direction marks and the like, which come along with pasted text. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Arabic and Persian keypads. Each digit's code ends in its value. */
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:[,. '’]\d{3})+)(?:[.,]00?)?$/;

/** Free text in any script, on one line. */
export function cleanText(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A code, in which full-width and eastern forms stand for plain ones. */
function cleanCode(typed: string): string {
  return cleanText(typed.normalize('NFKC')).replace(EASTERN_DIGIT, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

function textField(whenEmpty: string) {
  return z
    .string()
    .overwrite(cleanText)
    .min(1, whenEmpty)
    .refine(
      text => countGraphemes(text) <= MAX_NAME_LENGTH,
      `Use at most ${MAX_NAME_LENGTH} characters.`,
    );
}

function wholeNumberField({min, max}: Range, strip: (code: string) => string) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z
    .string()
    .transform(typed => {
      const digits = WHOLE_NUMBER.exec(strip(cleanCode(typed)))?.[1];
      return Number(digits?.replace(/\D/g, ''));
    })
    .pipe(z.number(message).min(min, message).max(max, message));
}

export const nameField = textField('Enter a name.');

export const watermarkTextField = textField('Enter the watermark text.');

export const prefixField = z
  .string()
  .overwrite(cleanCode)
  .min(1, 'Enter a file name prefix.')
  .superRefine((prefix, context) => {
    const bad = [...splitGraphemes(prefix)].find(
      character => !PREFIX_CHARACTER.test(character),
    );
    if (bad) {
      const named = bad === ' ' ? 'A space' : `“${bad}”`;
      context.addIssue(`${named} can’t be used. Use A–Z, a–z, 0–9, _ or -.`);
    }
  })
  .max(MAX_PREFIX_LENGTH, `Use at most ${MAX_PREFIX_LENGTH} characters.`);

export const startNumberField = wholeNumberField(RANGES.startNumber, code =>
  code.replace(/^# ?/, ''),
);

export const outputSizeField = wholeNumberField(RANGES.outputSize, code =>
  code.replace(/ ?(px|pixels?)/gi, '').replace(/^(.+?) ?[x×] ?\1$/i, '$1'),
);

export const colorField = z
  .string()
  .overwrite(typed => cleanCode(typed).replace(/^# ?/, '').toLowerCase())
  .regex(/^([0-9a-f]{3}){1,2}$/, 'Enter 3 or 6 hex digits, such as #ffffff.')
  .transform(hex => `#${hex.length === 3 ? hex.replace(/./g, '$&$&') : hex}`);

export function suggestPrefix(name: string): string {
  const plain = cleanCode(name).toLowerCase().normalize('NFD');
  const prefix = plain.replace(/[^a-z0-9]/g, '').slice(0, MAX_PREFIX_LENGTH);
  return plain && (prefix || 'cards');
}
