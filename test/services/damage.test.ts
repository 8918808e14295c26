import fs from 'node:fs';
import {phone} from '../doubles/phone';
import {filesUnder, launch} from '../support/app';
import {upTo} from '../support/swatches';

const read = name => fs.readFileSync(phone.path(name), 'utf8');
const write = (name, text) => fs.writeFileSync(phone.path(name), text);

describe.each([
  ['empty', () => ''],
  ['cut short', text => text.slice(0, text.length / 2)],
  ['of the wrong shape', () => '{"version":1}'],
  ['a list', () => '[]'],
])('records that are %s', (_, damage) => {
  test('open from the last good copy, and the newest photo is offered back', async () => {
    let app = await launch();
    const id = await app.create();
    for (const number of upTo(3)) {
      await app.shoot(id, number);
    }
    write('records.json', damage(read('records.json')));

    app = await launch();
    expect(app.useStartUp.getState().damage).toBe('backupOpened');
    expect(await app.photos(id)).toEqual([1, 2]);

    app = await launch();
    expect(app.useFoundCount.getState()).toBe(1);
    await app.recoverFoundPhotos('front');
    expect(await app.photos(id)).toEqual([1, 2, 3]);
    expect(app.getSession(id).mode).toBe('frontBack');
  });

  test('with no good copy are set aside, and the photos come back in order', async () => {
    let app = await launch();
    const ids = [await app.sitting([1, 2, 3, 4]), await app.sitting([5, 6])];
    const ruined = damage(read('records.json'));
    write('records.json', ruined);
    write('records.backup.json', ruined);

    app = await launch();
    expect(app.useStartUp.getState().damage).toBe('unreadable');
    expect(app.sessions()).toEqual([]);
    expect(filesUnder('damaged').map(name => read(`damaged/${name}`))).toEqual([
      ruined,
      ruined,
    ]);

    app = await launch();
    await app.recoverFoundPhotos('frontBack');
    expect(await Promise.all(ids.map(app.photos))).toEqual([
      [1, 2, 3, 4],
      [5, 6],
    ]);
    expect(app.sessions().map(session => session.startNumber)).toEqual([3, 1]);
  });
});

test('photos are kept when every records file is gone', async () => {
  await (await launch()).sitting([1, 2]);
  fs.rmSync(phone.path('records.json'));
  fs.rmSync(phone.path('records.backup.json'));
  expect((await launch()).useFoundCount.getState()).toBe(2);
});

test('the last good copy brings back no deleted photo or session', async () => {
  let app = await launch();
  const id = await app.sitting([1, 2, 3, 4]);
  await app.deleteSession(await app.sitting([5, 6]));
  await app.removeCard(id, app.slotId(id, 1));
  write('records.json', '');
  app = await launch();
  expect(app.sessions()).toHaveLength(1);
  expect(await app.photos(id)).toEqual([3, 4]);
  expect(app.useFoundCount.getState()).toBe(0);
});

test('records from a newer version are refused, and nothing is touched', async () => {
  await (await launch()).sitting([1, 2]);
  const newer = '{"version":2,"boxes":[]}';
  write('records.json', newer);
  const before = filesUnder('');
  const app = await launch();
  expect(app.useStartUp.getState().phase).toBe('newerFormat');
  await expect(app.create()).rejects.toThrow();
  expect([filesUnder(''), read('records.json')]).toEqual([before, newer]);
});

test.each([
  ['missing', path => fs.rmSync(path)],
  ['empty', path => fs.truncateSync(path)],
  ['cut short', path => fs.truncateSync(path, fs.statSync(path).size - 8)],
  ['not a picture', path => fs.writeFileSync(path, 'hello')],
])(
  'a photo that is %s is flagged, the others are processed, and it can be retaken',
  async (_, spoil) => {
    const app = await launch();
    const id = await app.sitting([1, 2, 3]);
    spoil(
      phone.path(`photos/${id}/${app.getSession(id).slots[1].capture.id}.jpg`),
    );
    expect(await app.processed(id)).toEqual({
      'box_0001_F.jpg': 1,
      'box_0002_F.jpg': 3,
    });
    expect(app.findDoubts(app.getSession(id))).toEqual([null, 'broken', null]);

    await app.shoot(id, 9, app.slotId(id, 2));
    expect(await app.processed(id)).toMatchObject({'box_0001_B.jpg': 9});
  },
);

test('on a full disk a shot is refused, and a session can still be deleted', async () => {
  const app = await launch();
  const kept = await app.sitting([1, 2]);
  const unwanted = await app.sitting([3, 4]);
  phone.freeBytes = 0;
  const refusal = await app.shoot(kept, 5).catch(app.explainFailure);
  expect(refusal).toMatch(/^Storage nearly full/);
  await app.deleteSession(unwanted);

  const reopened = await launch();
  expect(reopened.sessions()).toHaveLength(1);
  expect(await reopened.photos(kept)).toEqual([1, 2]);
});

test('deleting a session in mid-work leaves none of its files', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(8));
  const leave = app.openSession(id);
  const work = [app.processSession(id), app.shoot(id, 9)];
  await app.deleteSession(id);
  await Promise.allSettled(work);
  leave();
  expect(filesUnder('')).toEqual(['records.backup.json', 'records.json']);
});

test('photos keep their order when the clock is set back between launches', async () => {
  const id = await (await launch()).sitting([1]);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 3_600_000);
  const app = await launch();
  await app.shoot(id, 2);
  clock.mockRestore();
  const [first, second] = app.getSession(id).slots;
  expect(second.capture.id > first.capture.id).toBe(true);
});
