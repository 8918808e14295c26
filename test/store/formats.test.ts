import fs from 'node:fs';
import path from 'node:path';
import {isOutputCurrent} from '../../src/rules/outputs';
import {recordsFromText, recordsToText} from '../../src/store/recordsText';

// Every later release must open this file. Never edit it.
const FIRST_FORMAT = fs.readFileSync(
  path.join(__dirname, '../fixtures/records-v1.json'),
  'utf8',
);

test('records of the first format open whole', () => {
  const {version, ...stored} = JSON.parse(FIRST_FORMAT);
  expect(version).toBe(1);
  expect(recordsFromText(FIRST_FORMAT)).toMatchObject(stored);
});

test('their image keys still hold, so nothing is redrawn or saved twice', () => {
  const processed = recordsFromText(FIRST_FORMAT).sessions[1];
  expect([processed.name, isOutputCurrent(processed)]).toEqual([
    'Pokémon 箱 🎴',
    true,
  ]);
});

test('records are written as ASCII and read back the same', () => {
  const records = recordsFromText(FIRST_FORMAT);
  const text = recordsToText(records);
  expect(text).toMatch(/^[ -~]+$/);
  expect(recordsFromText(text)).toEqual(records);
});

test('fields that a file lacks get their defaults', () => {
  const sparse = JSON.parse(FIRST_FORMAT, (key, value) =>
    ['settings', 'turns', 'shape', 'dismissedSlips'].includes(key)
      ? undefined
      : value,
  );
  expect(recordsFromText(JSON.stringify(sparse))).toMatchObject({
    settings: {motionThreshold: 0.08, stableMs: 700},
    sessions: [
      {shape: 'standard'},
      {turns: {front: 0, back: 0}, dismissedSlips: []},
    ],
  });
});
