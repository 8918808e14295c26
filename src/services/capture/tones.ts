import {speaker} from '../../native/speaker';
import {useRecords} from '../../store/recordsStore';
import type {Note} from '../../types/device';

function melody(pitches: number[], durationMs: number, volume = 0.5): Note[] {
  const restMs = 30;
  return pitches.map((hertz, index) => ({
    hertz,
    startMs: index * (durationMs + restMs),
    durationMs,
    volume,
  }));
}

// They differ in rhythm as well as pitch, to be told apart without looking.
const TONES = {
  front: melody([880], 130),
  back: melody([1175, 1568], 80),
  trouble: melody([392, 311], 240, 0.7),
  slip: melody([988, 659, 988, 659], 110, 0.6),
  tick: melody([1760], 30, 0.12),
};

type Tone = keyof typeof TONES;

/** The tones that the outline flashes for too. */
export type Cue = Exclude<Tone, 'tick'>;

/** A retake leaves Capture as its tone begins. */
const LONGEST_TONE_MS = 700;

let sleepTimer: ReturnType<typeof setTimeout> | undefined;

/** Wakes the speaker until what this returns is called. */
export function readyTones(): () => void {
  clearTimeout(sleepTimer);
  speaker.setAwake(true);
  return () => {
    sleepTimer = setTimeout(() => speaker.setAwake(false), LONGEST_TONE_MS);
  };
}

export function playTone(tone: Tone): void {
  if (useRecords.getState().settings.tones) {
    speaker.play(TONES[tone]);
  }
}
