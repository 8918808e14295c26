import {beforeEach, expect, test} from '@jest/globals';
import type {Note, Speaker} from '../../src/types/device';
import {phone} from '../doubles/phone';

const TONE: Note[] = [
  {hertz: 660, startMs: 0, durationMs: 80, volume: 0.5},
  {hertz: 880, startMs: 100, durationMs: 10, volume: 0.2},
];

let speaker: Speaker;

beforeEach(() => {
  phone.relaunch();
  speaker = require('../../src/native/speaker').speaker;
});

test("sounds each note at its time, over the seller's music", async () => {
  await speaker.setAwake(true);
  speaker.play(TONE);
  speaker.play(TONE);
  expect(phone.sounded).toEqual([...TONE, ...TONE]);
  expect(phone.musicPlaying).toBe(true);
});

test('is silent while asleep, and sounds again once woken', async () => {
  await speaker.setAwake(true);
  await speaker.setAwake(false);
  speaker.play(TONE);
  await speaker.setAwake(true);
  expect(phone.sounded).toEqual([]);

  speaker.play(TONE);
  expect(phone.sounded).toEqual(TONE);
});

test('an audio output that fails throws nothing at the caller', async () => {
  phone.audioWorks = false;
  await expect(speaker.setAwake(true)).resolves.toBeUndefined();
  expect(() => speaker.play(TONE)).not.toThrow();
});
