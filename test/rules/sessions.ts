import {blankSession, newCapture} from '../../src/rules/defaults';
import {newId} from '../../src/rules/ids';
import {slotFor} from '../../src/rules/slotEdits';

export function sessionOf(photoCount, fields = {}) {
  return {
    ...blankSession(newId()),
    name: 'Box',
    prefix: 'box',
    mode: 'frontBack',
    slots: Array.from({length: photoCount}, () =>
      slotFor(newCapture(newId(), 'auto')),
    ),
    ...fields,
  };
}
