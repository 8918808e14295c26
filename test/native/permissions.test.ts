import {expect, test} from '@jest/globals';
import {permissions} from '../../src/native/permissions';
import {phone} from '../doubles/phone';

test('a check never prompts, and a request prompts once', async () => {
  expect(await permissions.isGranted('camera')).toBe(false);
  expect(phone.prompts).toEqual([]);

  expect(await permissions.request('camera')).toBe(true);
  expect(await permissions.request('camera')).toBe(true);
  expect(phone.prompts).toEqual(['camera']);
});

test('after a refusal only Android asks again', async () => {
  phone.answers.camera = 'refuse';
  expect(await permissions.request('camera')).toBe(false);

  phone.answers.camera = 'allow';
  expect(await permissions.request('camera')).toBe(
    phone.platform === 'android',
  );
});

test('a restricted camera is not granted', async () => {
  phone.permissions.camera = 'restricted';
  expect(await permissions.request('camera')).toBe(false);
});

test('opens Settings, and sees what was allowed there', async () => {
  phone.permissions.camera = 'refused';
  expect(await permissions.request('camera')).toBe(false);
  expect(await permissions.openSettings()).toBe(true);
  expect(phone.settingsOpened).toBe(true);

  phone.permissions.camera = 'granted';
  expect(await permissions.isGranted('camera')).toBe(true);
});

test('saving asks for add-only access on iOS and storage on Android 9', async () => {
  phone.androidApi = 28;
  expect(await permissions.request('photoLibrary')).toBe(true);
  expect(phone.prompts).toEqual(['photoLibrary']);
});

test('saving needs no permission from Android 10 on', async () => {
  phone.androidApi = 29;
  phone.answers.photoLibrary = 'refuse';
  expect(await permissions.request('photoLibrary')).toBe(
    phone.platform === 'android',
  );
});
