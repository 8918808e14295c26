import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {readBytes, writeBase64} from '../../src/native/fileBytes';
import {files} from '../../src/native/files';
import {openFileUri} from '../../src/native/fileUri';
import type {Files} from '../../src/types/device';
import {excludedFromBackup} from '../doubles/fs';
import {phone} from '../doubles/phone';
import {storeFile} from './storedFiles';

beforeEach(() => files.prepare());

test('keeps the app folder out of cloud backups', () => {
  expect([...excludedFromBackup]).toEqual([phone.path()]);
});

test('reads back the text that it wrote', async () => {
  await files.writeAscii('records.json', '{"name":"Pok\\u00e9mon"}');
  expect(await files.readAscii('records.json')).toBe(
    '{"name":"Pok\\u00e9mon"}',
  );
});

test('writes any script as UTF-8', async () => {
  await files.writeUtf8('manifest.csv', '\ufeffPokémon 遊戯王 🃏');
  expect(fs.readFileSync(phone.path('manifest.csv'), 'utf8')).toBe(
    '\ufeffPokémon 遊戯王 🃏',
  );
});

test('accepts missing files and folders', async () => {
  expect(await files.readAscii('missing')).toBeNull();
  expect(await files.size('missing')).toBeNull();
  expect(await files.list('missing')).toEqual([]);
  expect(await files.sizeOfFilesIn('missing')).toBe(0);
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

test('does not mistake an unreadable file for a missing one', async () => {
  storeFile('records.json', '{}');
  phone.beforeFileOperation = ({name}) =>
    name === 'readFile' ? 'fail' : undefined;
  await expect(files.readAscii('records.json')).rejects.toThrow('I/O error');
});

test('lists a folder, and counts only the files directly in it', async () => {
  storeFile('a.jpg', '12345');
  storeFile('inner/b.jpg', '123');
  expect(new Set(await files.list(''))).toEqual(
    new Set([
      {name: 'a.jpg', isFolder: false},
      {name: 'inner', isFolder: true},
    ]),
  );
  expect(await files.sizeOfFilesIn('')).toBe(5);
});

test('makes nested folders, moves a file in and removes them whole', async () => {
  storeFile('a.jpg', '12345');
  await files.makeFolder('trash/today');
  await files.makeFolder('trash/today');
  await files.move('a.jpg', 'trash/today/b.jpg');
  expect(await files.size('trash/today/b.jpg')).toBe(5);

  await files.remove('trash');
  expect(await files.list('')).toEqual([]);
});

test('rejects a write that fills the disk, and frees the space again', async () => {
  phone.freeBytes = 4;
  await expect(files.writeAscii('a.json', '1234567890')).rejects.toThrow(
    'ENOSPC',
  );
  expect(await files.freeBytes()).toBe(0);

  await files.remove('a.json');
  expect(await files.freeBytes()).toBe(4);
});

test('gives an address that survives spaces and signs in a name', async () => {
  const {uri} = await openFileUri('100% foil #1.jpg');
  expect(fileURLToPath(uri)).toBe(phone.path('100% foil #1.jpg'));
});

test.each([
  {position: 1, length: 2, bytes: [216, 0]},
  {position: 2, length: 99, bytes: [0, 128]},
  {position: 4, length: 2, bytes: []},
  {position: 0, length: 0, bytes: []},
])(
  'reads up to $length of 4 bytes from $position',
  async ({position, length, bytes}) => {
    await writeBase64(
      'a.jpg',
      Buffer.from([255, 216, 0, 128]).toString('base64'),
    );
    expect([...(await readBytes('a.jpg', position, length))]).toEqual(bytes);
  },
);

describe('after a relaunch', () => {
  function relaunch(): Files {
    phone.relaunch();
    return require('../../src/native/files').files;
  }

  test('the same path finds the file, though iOS has moved it', async () => {
    const before = phone.path();
    await files.writeAscii('records.json', '{}');
    expect(await relaunch().readAscii('records.json')).toBe('{}');
    expect(phone.path() !== before).toBe(phone.platform === 'ios');
  });

  test('a killed write stays half done, and the old run does no more', async () => {
    const settled = jest.fn();
    phone.beforeFileOperation = ({path}) =>
      path === 'a.json' ? 'killMidWrite' : undefined;
    files.writeAscii('a.json', '12345678').then(settled, settled);
    await phone.whenKilled();

    const relaunched = relaunch();
    files.writeAscii('b.json', '{}').then(settled, settled);
    expect(await relaunched.sizeOfFilesIn('')).toBe(4);
    expect(settled).not.toHaveBeenCalled();
  });
});
