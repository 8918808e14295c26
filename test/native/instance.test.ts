import {expect, jest, test} from '@jest/globals';
import {instance} from '../../src/native/instance';

test('a phone never waits for another copy of the app', async () => {
  const onWait = jest.fn();
  await instance.claim(onWait);
  expect(onWait).not.toHaveBeenCalled();
});
