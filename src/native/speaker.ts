import {AudioContext, AudioManager} from 'react-native-audio-api';
import {createSpeaker} from './createSpeaker';

export const speaker = createSpeaker(() => {
  // Heard with the ringer off, and without stopping the seller's music.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  return new AudioContext();
});
