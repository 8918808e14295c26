import {expect, test} from '@jest/globals';
import {strFromU8, unzipSync} from 'fflate';
import fs from 'node:fs';
import {archive} from '../../src/native/archive';
import {phone} from '../doubles/phone';
import {storeFile} from './storedFiles';

const TARGET = 'lot.zip';

function unzipTarget() {
  const entries = unzipSync(fs.readFileSync(phone.path(TARGET)));
  return Object.entries(entries).map(([name, bytes]) => [
    name,
    strFromU8(bytes),
  ]);
}

test('zips files from several folders under their base names', async () => {
  const front = storeFile('outputs/run/lot_0001_F.jpg', 'front');
  const manifest = storeFile('exports/manifest.csv', 'rows');
  await archive.zip([front, manifest], TARGET);
  expect(unzipTarget()).toEqual([
    ['lot_0001_F.jpg', 'front'],
    ['manifest.csv', 'rows'],
  ]);
});

test('keeps nothing from an earlier archive of the same name', async () => {
  await archive.zip([storeFile('old.jpg', 'old')], TARGET);
  await archive.zip([storeFile('new.jpg', 'new')], TARGET);
  expect(unzipTarget()).toEqual([['new.jpg', 'new']]);
});

test('rejects and leaves no archive when the disk fills', async () => {
  phone.freeBytes = 500;
  const photo = storeFile('a.jpg', new Uint8Array(1000));
  await expect(archive.zip([photo], TARGET)).rejects.toThrow();
  expect(fs.existsSync(phone.path(TARGET))).toBe(false);
});

test('rejects and leaves no archive when a file is missing', async () => {
  const paths = [storeFile('a.jpg', 'a'), 'gone.jpg'];
  await expect(archive.zip(paths, TARGET)).rejects.toThrow('gone.jpg');
  expect(fs.existsSync(phone.path(TARGET))).toBe(false);
});
