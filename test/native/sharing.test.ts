import {expect, test} from '@jest/globals';
import {sharing} from '../../src/native/sharing';
import {phone} from '../doubles/phone';
import {storeFile} from './storedFiles';

const storeFront = () => storeFile('outputs/run/lot_0001_F.jpg', 'front');

test('shares pictures in order, under their names on disk', async () => {
  const back = storeFile('outputs/run/lot_0001_B.jpg', 'back');
  await sharing.share([storeFront(), back], 'image/jpeg');
  expect(phone.shared).toEqual([
    {
      type: 'image/jpeg',
      files: [
        {name: 'lot_0001_F.jpg', bytes: Buffer.from('front')},
        {name: 'lot_0001_B.jpg', bytes: Buffer.from('back')},
      ],
    },
  ]);
});

test('shares a ZIP from the exports folder', async () => {
  await sharing.share(
    [storeFile('exports/lot #1.zip', 'zip')],
    'application/zip',
  );
  expect(phone.shared).toMatchObject([
    {type: 'application/zip', files: [{name: 'lot #1.zip'}]},
  ]);
});

test('a cancel is no error', async () => {
  phone.shareAnswer = 'cancel';
  await sharing.share([storeFront()], 'image/jpeg');
  expect(phone.shared).toEqual([]);
});

test('opens no sheet for an empty list', async () => {
  await sharing.share([], 'image/jpeg');
  expect(phone.shared).toEqual([]);
});

test('shares nothing when one file is missing', async () => {
  await expect(
    sharing.share([storeFront(), 'outputs/gone.jpg'], 'image/jpeg'),
  ).rejects.toThrow('outputs/gone.jpg is missing');
  expect(phone.shared).toEqual([]);
});

test('a second sheet does not leave the first caller waiting', async () => {
  phone.shareAnswer = 'stayOpen';
  const first = sharing.share([storeFront()], 'image/jpeg');
  sharing.share([storeFront()], 'image/jpeg');
  await expect(first).resolves.toBeUndefined();
});
