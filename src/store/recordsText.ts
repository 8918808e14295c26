import * as z from 'zod';
import type {Records} from '../types/records';
import {recordsSchema} from './recordsSchema';
import {NewerFormat} from './Repository';

const FORMAT_VERSION = 1;

const versioned = z.object({version: z.int().positive()});

/** Plain ASCII, which a phone writes far faster than UTF-8. */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

// A shot changes one slot, so the text of the others is kept.
const texts = new WeakMap<object, string>();

function keptText<T extends object>(value: T, write: (value: T) => string) {
  let text = texts.get(value);
  if (text === undefined) {
    text = write(value);
    texts.set(value, text);
  }
  return text;
}

function withList(fields: object, name: string, items: string[]): string {
  return `${asciiJson(fields).slice(0, -1)},"${name}":[${items.join(',')}]}`;
}

export function recordsToText({sessions, ...rest}: Records): string {
  const sessionTexts = sessions.map(session =>
    keptText(session, ({slots, ...fields}) =>
      withList(
        fields,
        'slots',
        slots.map(slot => keptText(slot, asciiJson)),
      ),
    ),
  );
  return withList({version: FORMAT_VERSION, ...rest}, 'sessions', sessionTexts);
}

/** Throws `NewerFormat`, or another error for text that is not records. */
export function recordsFromText(text: string): Records {
  const json: unknown = JSON.parse(text);
  if (versioned.parse(json).version > FORMAT_VERSION) {
    throw new NewerFormat();
  }
  return recordsSchema.parse(json);
}
