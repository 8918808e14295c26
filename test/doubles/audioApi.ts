// Stands in for react-native-audio-api, and notes what would be heard.

import type * as Library from 'react-native-audio-api';
import {fault} from './nativeCall';
import {phone} from './phone';

// Not 0, so that a note scheduled without regard to the clock shows.
const NOW_SECONDS = 60;

let mixesWithOthers = phone.platform === 'android';
let hasContext = false;

const toMs = (seconds: number) => Math.round(seconds * 1000);

function requireAudio() {
  if (!phone.audioWorks) {
    throw new Error('The audio output is not available');
  }
}

class AudioNode {
  private next?: AudioNode;

  connect(next: AudioNode) {
    this.next = next;
    return next;
  }

  /** How loud a full signal that enters here comes out of the speaker. */
  peak(): number {
    return this.next?.peak() ?? 0;
  }
}

class Destination extends AudioNode {
  peak() {
    return 1;
  }
}

class GainNode extends AudioNode {
  private levels: number[] = [];

  gain = {
    setValueAtTime: (level: number) => this.levels.push(level),
    linearRampToValueAtTime: (level: number) => this.levels.push(level),
  };

  peak() {
    return Math.max(0, ...this.levels) * super.peak();
  }
}

class OscillatorNode
  extends AudioNode
  implements Pick<Library.OscillatorNode, 'start' | 'stop'>
{
  frequency = {value: 440};
  private startedAt?: number;

  start(when = 0) {
    if (this.startedAt !== undefined) {
      throw new Error('Cannot call start more than once');
    }
    this.startedAt = when;
  }

  stop(when = 0) {
    if (this.startedAt === undefined) {
      throw new Error('Cannot call stop without calling start first');
    }
    phone.sounded.push({
      hertz: this.frequency.value,
      startMs: toMs(this.startedAt - NOW_SECONDS),
      durationMs: toMs(when - this.startedAt),
      volume: this.peak(),
    });
  }
}

export class AudioContext implements Pick<
  Library.AudioContext,
  'currentTime' | 'resume' | 'suspend'
> {
  currentTime = NOW_SECONDS;
  destination = new Destination();

  constructor() {
    if (hasContext) {
      throw fault('Each AudioContext starts a worklet runtime of its own');
    }
    hasContext = true;
  }

  async resume() {
    requireAudio();
    phone.musicPlaying &&= mixesWithOthers;
  }

  async suspend() {
    requireAudio();
  }

  createGain() {
    return new GainNode();
  }

  createOscillator() {
    requireAudio();
    return new OscillatorNode();
  }
}

export const AudioManager: Pick<
  typeof Library.AudioManager,
  'setAudioSessionOptions'
> = {
  setAudioSessionOptions({iosOptions = []}) {
    mixesWithOthers ||= iosOptions.includes('mixWithOthers');
  },
};
