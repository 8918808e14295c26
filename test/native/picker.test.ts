import {beforeEach, expect, test} from '@jest/globals';
import fs from 'node:fs';
import {files} from '../../src/native/files';
import {picker} from '../../src/native/picker';
import {phone} from '../doubles/phone';

const picture = (name: string) => ({
  name,
  bytes: Buffer.from(`pixels of ${name}`),
});
const stored = (path: string) => fs.readFileSync(phone.path(path), 'utf8');

beforeEach(() => files.prepare());

test('gives every photo, in the order picked', async () => {
  phone.pickerAnswer = ['c', 'a', 'b'].map(picture);
  const photos = await picker.pickPhotos();
  await Promise.all(photos.map((photo, index) => photo.storeAt(`${index}`)));
  expect(['0', '1', '2'].map(stored)).toEqual([
    'pixels of c',
    'pixels of a',
    'pixels of b',
  ]);
  expect(photos[0].bytes).toBe('pixels of c'.length);
});

test('HEIC arrives converted, as a photo or as a watermark', async () => {
  phone.pickerAnswer = [{...picture('a'), heic: true}];
  await (await picker.pickPhotos())[0].storeAt('photo');
  await (await picker.pickWatermark())?.storeAt('watermark');
  expect(stored('photo')).toBe('pixels of a');
  expect(stored('watermark')).toBe('pixels of a');
});

test('a JPEG is compressed again only on iOS', async () => {
  phone.pickerAnswer = [picture('a')];
  await picker.pickPhotos();
  expect(phone.picked).toEqual([
    {name: 'a', recompressed: phone.platform === 'ios'},
  ]);
});

test('release drops the temporary copy and spares the stored one', async () => {
  phone.pickerAnswer = ['kept', 'refused'].map(picture);
  const [kept, refused] = await picker.pickPhotos();
  await kept.storeAt('kept');
  await Promise.all([kept.release(), refused.release()]);
  expect(fs.readdirSync(phone.temporaryFolder)).toEqual([]);

  phone.relaunch();
  expect(stored('kept')).toBe('pixels of kept');
});

test('a cancel gives nothing', async () => {
  expect(await picker.pickPhotos()).toEqual([]);
  expect(await picker.pickWatermark()).toBeNull();
});

test('a failure is not taken for a cancel', async () => {
  phone.pickerAnswer = 'error';
  await expect(picker.pickPhotos()).rejects.toThrow('The picker failed');
});
