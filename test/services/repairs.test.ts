import {filesUnder, launch} from '../support/app';
import {upTo} from '../support/swatches';

const pairsOf = (numbers, start = 1) =>
  Object.fromEntries(
    numbers.flatMap((number, at) => {
      const card = String(start + (at >> 1)).padStart(4, '0');
      return number ? [[`box_${card}_${'FB'[at % 2]}.jpg`, number]] : [];
    }),
  );

test('S5: after a kill at photo 7, all remain and the next is the back of card 4', async () => {
  let app = await launch();
  const id = await app.create();
  for (const number of upTo(7)) {
    await app.shoot(id, number);
  }
  app = await launch();
  expect(app.getSession(id).status).toBe('capturing');
  expect(await app.photos(id)).toEqual(upTo(7));
  expect(await app.shoot(id, 8)).toMatchObject({cardIndex: 4, side: 'back'});
});

test('S5: cards added after a lone front start with a front, and earlier numbers stay', async () => {
  const app = await launch();
  const id = await app.sitting([1, 2, 3]);
  await app.processed(id);
  await app.resumeCapture(id, 'newCard');
  await app.shoot(id, 5);
  await app.shoot(id, 6);
  await app.finishCapture(id);
  expect(app.getSession(id).status).toBe('ready');
  expect(await app.processed(id)).toEqual(pairsOf([1, 2, 3, null, 5, 6]));
});

test('going back to Capture and shooting nothing leaves a session processed', async () => {
  const app = await launch();
  const id = await app.sitting([1, 2, 3]);
  await app.processed(id);
  await app.resumeCapture(id, 'newCard');
  await app.finishCapture(id);
  expect(app.getSession(id).status).toBe('processed');
  expect(await app.photos(id)).toEqual([1, 2, 3]);
});

test('S6: removing a doubled front gives ten right pairs, and undo brings back all 21', async () => {
  const app = await launch();
  const shot = upTo(20).toSpliced(5, 0, 99);
  const id = await app.sitting(shot);
  await app.removeSlot(id, app.slotId(id, 6));
  expect(await app.processed(id)).toEqual(pairsOf(upTo(20)));
  await app.undo();
  expect(await app.photos(id)).toEqual(shot);
  expect(app.getSession(id).status).toBe('ready');
});

test('S7: a back that was missed and shot last is named as the back of card 4', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(20).toSpliced(7, 1));
  await app.shoot(id, 8, await app.insertSlotBefore(id, app.slotId(id, 8)));
  await app.undo();
  expect(await app.processed(id)).toEqual(pairsOf(upTo(20)));
});

test('S8: sides swap for one card or for all, and swapping again restores them', async () => {
  const app = await launch();
  const id = await app.sitting([2, 1, 3, 4, 6, 5, 8]);
  await app.swapSides(id, app.slotId(id, 4));
  await app.swapAllSides(id);
  expect(await app.processed(id)).toEqual(pairsOf([...upTo(6), null, 8]));
  await app.swapAllSides(id);
  await app.swapSides(id, app.slotId(id, 3));
  expect(await app.photos(id)).toEqual([2, 1, 3, 4, 6, 5, 8]);
});

test.each([
  [
    'removing a pair',
    (app, id) => app.removeCard(id, app.slotId(id, 2)),
    [3, 4],
  ],
  [
    'removing a photo',
    (app, id) => app.removeSlot(id, app.slotId(id, 2)),
    [1, 3, 4],
  ],
  [
    'inserting a slot',
    (app, id) => app.insertSlotBefore(id, app.slotId(id, 2)),
    [1, null, 2, 3, 4],
  ],
  ['swapping all sides', (app, id) => app.swapAllSides(id), [2, 1, 4, 3]],
  [
    'retaking a slot',
    (app, id) => app.shoot(id, 9, app.slotId(id, 2)),
    [1, 9, 3, 4],
  ],
])('undoing %s keeps the photos taken since', async (_, edit, edited) => {
  const app = await launch();
  const id = await app.sitting(upTo(4));
  await edit(app, id);
  expect(await app.photos(id)).toEqual(edited);
  await app.shoot(id, 5);
  await app.shoot(id, 6);
  await app.undo();
  expect(await app.photos(id)).toEqual(upTo(6));
  expect(filesUnder('photos')).toHaveLength(6);
  expect(filesUnder('trash')).toEqual([]);
});

test('a lone front that comes back by undo does not shift the pairs shot since', async () => {
  const app = await launch();
  const id = await app.sitting([1, 2, 3]);
  await app.removeCard(id, app.slotId(id, 3));
  await app.shoot(id, 5);
  await app.shoot(id, 6);
  await app.undo();
  expect(await app.photos(id)).toEqual([1, 2, 3, null, 5, 6]);
});

test('deleting in a front-only session moves later cards down by one', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(3), {mode: 'front'});
  await app.removeCard(id, app.slotId(id, 2));
  expect(await app.processed(id)).toEqual({
    'box_0001_F.jpg': 1,
    'box_0002_F.jpg': 3,
  });
});

test('a repair, an undo or a Process that is asked for twice happens once', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(6));
  const slotId = app.slotId(id, 1);
  await Promise.all([app.removeCard(id, slotId), app.removeCard(id, slotId)]);
  expect(await app.photos(id)).toEqual([3, 4, 5, 6]);
  await Promise.all([app.undo(), app.undo()]);
  expect(await app.photos(id)).toEqual(upTo(6));
  await Promise.all([app.processSession(id), app.processSession(id)]);
  expect(filesUnder('outputs')).toHaveLength(6);
});
