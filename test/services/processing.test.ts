import fs from 'node:fs';
import {phone} from '../doubles/phone';
import {filesUnder, launch, pickSwatches} from '../support/app';
import {upTo} from '../support/swatches';
import {until} from '../support/until';

async function finalsDrawnBy(work) {
  let count = 0;
  phone.beforeFileOperation = ({to}) => {
    count += to?.startsWith('finals/') ? 1 : 0;
  };
  await work();
  return count;
}

const isInspected = (app, id) =>
  app.getSession(id).slots.every(slot => slot.capture.findings);

test('images are drawn while a session is open, so Process draws none', async () => {
  const app = await launch();
  const id = await app.sitting([1, 2]);
  const leave = app.openSession(id);
  await app.shoot(id, 3);
  await until(() => filesUnder('finals').length === 3);
  expect(await finalsDrawnBy(() => app.processed(id))).toBe(0);
  leave();
});

test('nothing is drawn ahead with under 1 GB free', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(4));
  phone.freeBytes = 0.99e9;
  const leave = app.openSession(id);
  await until(() => isInspected(app, id));
  expect(await finalsDrawnBy(() => app.processed(id))).toBe(4);
  leave();
});

test('after a repair or new names, Process draws only what changed', async () => {
  let app = await launch();
  const id = await app.sitting(upTo(6));
  await app.processed(id);
  await app.removeCard(id, app.slotId(id, 1));
  await app.shoot(id, 9, app.slotId(id, 4));
  await app.changeDetails(id, {naming: 'running'});
  app = await launch();
  expect(await finalsDrawnBy(() => app.processed(id))).toBe(1);
  expect(await app.outputs(id)).toEqual({
    'box_0001.jpg': 3,
    'box_0002.jpg': 4,
    'box_0003.jpg': 5,
    'box_0004.jpg': 9,
  });
  expect(filesUnder('outputs')).toHaveLength(4);
});

test('Process keeps the screen on, reports its count, and keeps its work when cancelled', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(16));
  const seen = [];
  const unsubscribe = app.useProcessing.subscribe(({[id]: {progress}}) => {
    if (progress?.done === 2) {
      seen.push({...progress, isAwake: phone.keptAwake});
      app.cancelProcessing(id);
    }
  });
  await app.processSession(id);
  unsubscribe();
  expect(seen).toEqual([
    {done: 2, total: 16, secondsLeft: expect.any(Number), isAwake: true},
  ]);
  expect([app.getSession(id).status, phone.keptAwake]).toEqual([
    'ready',
    false,
  ]);

  const kept = filesUnder('finals').length;
  expect(kept).toBeLessThan(16);
  expect(await finalsDrawnBy(() => app.processed(id))).toBe(16 - kept);
});

test('edits made during Process are in its files', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(12));
  const processing = app.processSession(id);
  await app.swapAllSides(id);
  await app.restyle(id, {paddingPct: 0});
  await processing;
  expect(app.getSession(id).status).toBe('processed');
  expect(await app.outputs(id)).toMatchObject({
    'box_0001_F.jpg': 2,
    'box_0006_B.jpg': 11,
  });
});

test('a picked watermark outlives a restart, and a lost one is named as the cause', async () => {
  let app = await launch();
  const id = await app.sitting([1]);
  await pickSwatches([7]);
  const watermarkImagePath = await app.pickWatermarkImage();
  await app.restyle(id, {
    watermarkType: 'image',
    watermarkImagePath,
    watermarkPos: 'center',
    watermarkOpacity: 100,
    watermarkSizePct: 40,
  });
  app = await launch();
  expect(await app.processed(id)).toEqual({'box_0001_F.jpg': 7});

  await app.clearProcessedFiles();
  fs.rmSync(phone.path(watermarkImagePath));
  app = await launch();
  await app.processSession(id);
  expect(app.getSession(id).status).toBe('failed');
  expect(app.useProcessing.getState()[id].failure).toContain('watermark image');
});
