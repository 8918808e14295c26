import type {Note, Speaker} from '../types/device';

// A note that starts or stops at full volume clicks.
const FADE_SECONDS = 0.008;

/** The part of Web Audio that the phone's library and browsers both have. */
interface AudioOutput {
  currentTime: number;
  destination: object;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  createOscillator(): {
    frequency: {value: number};
    connect(node: object): unknown;
    start(seconds: number): void;
    stop(seconds: number): void;
  };
  createGain(): {
    gain: {
      setValueAtTime(value: number, seconds: number): unknown;
      linearRampToValueAtTime(value: number, seconds: number): unknown;
    };
    connect(node: object): unknown;
  };
}

function schedule(output: AudioOutput, note: Note, toneStart: number) {
  const start = toneStart + note.startMs / 1000;
  const end = start + note.durationMs / 1000;
  const fade = Math.min(FADE_SECONDS, (end - start) / 3);

  const envelope = output.createGain();
  envelope.gain.setValueAtTime(0, start);
  envelope.gain.linearRampToValueAtTime(note.volume, start + fade);
  envelope.gain.setValueAtTime(note.volume, end - fade);
  envelope.gain.linearRampToValueAtTime(0, end);
  envelope.connect(output.destination);

  // An oscillator can be started only once.
  const oscillator = output.createOscillator();
  oscillator.frequency.value = note.hertz;
  oscillator.connect(envelope);
  oscillator.start(start);
  oscillator.stop(end);
}

/** Opens one output, on the first waking, and keeps it. */
export function createSpeaker(openOutput: () => AudioOutput): Speaker {
  let output: AudioOutput | undefined;
  let isAwake = false;

  return {
    async setAwake(awake) {
      isAwake = awake;
      try {
        if (awake) {
          output ??= openOutput();
          await output.resume();
        } else {
          await output?.suspend();
        }
      } catch {
        // A phone call can hold the output. Capture goes on in silence.
      }
    },

    play(notes) {
      // A sleeping output would keep the notes and sound them on waking.
      if (!output || !isAwake) {
        return;
      }
      try {
        const {currentTime} = output;
        for (const note of notes) {
          schedule(output, note, currentTime);
        }
      } catch {
        // A lost tone must not cost the photo that it announces.
      }
    },
  };
}
