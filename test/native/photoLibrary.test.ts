import {beforeEach, expect, test} from '@jest/globals';
import {photoLibrary} from '../../src/native/photoLibrary';
import {phone} from '../doubles/phone';
import {storeFile} from './storedFiles';

const FRONT = 'outputs/run/lot_0001_F.jpg';

beforeEach(() => {
  storeFile(FRONT, 'front');
  phone.permissions.photoLibrary = 'granted';
});

test('add-only access saves once, into an album only on Android', async () => {
  await photoLibrary.save(FRONT, 'lot');
  expect(phone.saved).toEqual([
    {
      name: 'lot_0001_F.jpg',
      bytes: Buffer.from('front'),
      album: phone.platform === 'android' ? 'lot' : null,
    },
  ]);
  expect(phone.prompts).toEqual([]);
});

test('full access saves into the album', async () => {
  phone.permissions.fullPhotoLibrary = 'granted';
  await photoLibrary.save(FRONT, 'lot');
  expect(phone.saved).toMatchObject([{album: 'lot'}]);
});

test('a save that fails rejects, and can be tried again', async () => {
  phone.failingSave = 1;
  await expect(photoLibrary.save(FRONT, 'lot')).rejects.toThrow();
  await photoLibrary.save(FRONT, 'lot');
  expect(phone.saved).toHaveLength(1);
});

test('rejects without permission', async () => {
  phone.androidApi = 28;
  phone.permissions.photoLibrary = 'refused';
  await expect(photoLibrary.save(FRONT, 'lot')).rejects.toThrow();
  expect(phone.saved).toEqual([]);
});

test('a missing file never reaches the library', async () => {
  await expect(photoLibrary.save('gone.jpg', 'lot')).rejects.toThrow(
    'gone.jpg is missing',
  );
});
