import {createSpeaker} from './createSpeaker';

export const speaker = createSpeaker(() => new AudioContext());
