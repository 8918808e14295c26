import {FRESH_RECORDS} from '../../src/rules/defaults';
import {changeSettings} from '../../src/services/library/settings';
import {openRecords, useRecords} from '../../src/store/recordsStore';
import {createMemoryRepository} from '../doubles/memoryRepository';

test('changes made together share one save, and show only once it is done', async () => {
  const {repository, saves} = createMemoryRepository();
  openRecords(repository, FRESH_RECORDS);
  const changes = [
    changeSettings({stableMs: 900}),
    changeSettings({tones: false}),
  ];
  expect(useRecords.getState()).toBe(FRESH_RECORDS);
  await Promise.all(changes);
  expect(saves).toMatchObject([{settings: {stableMs: 900, tones: false}}]);
  expect(useRecords.getState()).toBe(saves[0]);
});

test('a change that cannot be saved is dropped, and the next one works', async () => {
  const {repository} = createMemoryRepository();
  jest.spyOn(repository, 'save').mockRejectedValueOnce(new Error('full'));
  openRecords(repository, FRESH_RECORDS);
  await expect(changeSettings({stableMs: 900})).rejects.toThrow('full');
  await changeSettings({tones: false});
  expect(useRecords.getState().settings).toMatchObject({
    stableMs: 700,
    tones: false,
  });
});
