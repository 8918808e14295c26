import {expect, test} from '@jest/globals';
import {screenLock} from '../../src/native/screenLock';
import {phone} from '../doubles/phone';

test('the last call wins', () => {
  screenLock.keepAwake(true);
  screenLock.keepAwake(true);
  expect(phone.keptAwake).toBe(true);

  screenLock.keepAwake(false);
  expect(phone.keptAwake).toBe(false);
});

test.each([true, false])(
  'keepAwake(%s) in the background holds on return',
  on => {
    screenLock.keepAwake(!on);
    phone.setAppState('background');
    screenLock.keepAwake(on);
    phone.setAppState('active');
    expect(phone.keptAwake).toBe(on);
  },
);
