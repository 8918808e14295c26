import fs from 'node:fs';
import path from 'node:path';
import {phone} from '../doubles/phone';
import {filesUnder, launch, pickSwatches, UNWATCHED} from '../support/app';

jest.mock('../../src/imaging/edgeDetector', () =>
  require('../doubles/fixedEdgeDetector').fixedEdgeDetector(null),
);
jest.setTimeout(900_000);

const files = (app, id) => app.getSession(id).output.files;

/** Each step starts in a fresh launch. `first` runs before any mishap. */
const SITTING = [
  {name: 'create', act: app => app.create({cropMethod: 'smartEdge'})},
  {name: 'style', act: (app, id) => app.restyle(id, {outputSize: 48})},
  {name: 'first shot', act: (app, id) => app.shoot(id, 1)},
  {name: 'second shot', act: (app, id) => app.shoot(id, 2)},
  {name: 'retake last', act: (app, id) => app.deleteLastPhoto(id)},
  {
    name: 'import',
    first: () => pickSwatches([3, 4]),
    act: (app, id) => app.importPhotos(id, UNWATCHED),
  },
  {
    name: 'retake a slot',
    act: (app, id) => app.shoot(id, 5, app.slotId(id, 2)),
  },
  {
    name: 'undo',
    first: (app, id) => app.removeCard(id, app.slotId(id, 1)),
    act: app => app.undo(),
  },
  {
    name: 'remove a photo',
    act: (app, id) => app.removeSlot(id, app.slotId(id, 1)),
  },
  {name: 'process', act: processOrThrow},
  {name: 'swap', act: (app, id) => app.swapAllSides(id)},
  {
    name: 'insert',
    act: (app, id) => app.insertSlotBefore(id, app.slotId(id, 2)),
  },
  {name: 'process again', act: processOrThrow},
  {name: 'save', act: (app, id) => app.saveToPhotos(id, UNWATCHED)},
  {name: 'zip', act: (app, id) => app.exportZip(id, files(app, id))},
  {name: 'clear', act: app => app.clearProcessedFiles()},
  {name: 'delete', act: (app, id) => app.deleteSession(id)},
];

async function processOrThrow(app, id) {
  await app.processSession(id);
  const {failure} = app.useProcessing.getState()[id];
  if (failure) {
    throw new Error(failure);
  }
}

const readDisk = () =>
  filesUnder('').map(name => [name, fs.readFileSync(phone.path(name))]);

function restoreDisk(disk) {
  phone.kill();
  phone.saved = [];
  fs.rmSync(phone.path(), {recursive: true, force: true});
  for (const [name, bytes] of disk) {
    fs.mkdirSync(path.dirname(phone.path(name)), {recursive: true});
    fs.writeFileSync(phone.path(name), bytes);
  }
}

/** All that a seller can see, read from the files themselves. */
function stateOf(app) {
  return Promise.all(
    app.sessions().map(async ({id, status, style}) => ({
      size: style.outputSize,
      status: status === 'failed' ? 'ready' : status,
      photos: await app.photos(id),
      outputs: status === 'processed' && (await app.outputs(id)),
    })),
  );
}

function expectTidy(app, state) {
  expect(app.useStartUp.getState()).toEqual({phase: 'open', damage: 'none'});
  expect(
    ['temporary', 'trash', 'found', 'damaged'].flatMap(filesUnder),
  ).toEqual([]);
  expect(filesUnder('photos')).toHaveLength(
    state[0]?.photos.filter(Boolean).length ?? 0,
  );
  const [session] = app.sessions();
  const run = `${session?.id}/${session?.output?.id}/`;
  expect(filesUnder('outputs').filter(name => !name.startsWith(run))).toEqual(
    [],
  );
  if (!session) {
    expect(filesUnder('').filter(name => name.includes('/'))).toEqual([]);
  }
}

/** Runs a step from `disk`, with `mishap` at its nth file operation. */
async function attempt(step, disk, mishap?, nth?) {
  restoreDisk(disk);
  const app = await launch();
  const id = app.sessions()[0]?.id;
  await step.first?.(app, id);
  const before = await stateOf(app);
  const operations = [];
  phone.beforeFileOperation = operation =>
    operations.push(operation) === nth ? mishap : undefined;
  const outcome = await Promise.race([
    step.act(app, id).then(
      () => 'done',
      () => 'refused',
    ),
    phone.whenKilled().then(() => 'killed'),
  ]);
  phone.beforeFileOperation = () => {};
  return {app, before, operations, outcome};
}

async function tryEveryPoint(mishap, mishapInWrite) {
  let disk = [];
  let points = 0;
  for (const step of SITTING) {
    const clean = await attempt(step, disk);
    expect([step.name, clean.outcome]).toEqual([step.name, 'done']);
    const after = await stateOf(clean.app);
    const diskAfter = readDisk();
    const allowed = {
      done: [after],
      refused: [clean.before, after],
      killed: [clean.before, after],
    };

    for (const [at, operation] of clean.operations.entries()) {
      const isWrite = ['writeFile', 'zip'].includes(operation.name);
      for (const kind of isWrite ? [mishap, mishapInWrite] : [mishap]) {
        const {outcome} = await attempt(step, disk, kind, at + 1);
        const app = await launch();
        try {
          const state = await stateOf(app);
          expect(allowed[outcome]).toContainEqual(state);
          expectTidy(app, state);
        } catch (error) {
          error.message = `${step.name}, ${outcome}: ${kind} at ${operation.name} ${operation.path}\n${error.message}`;
          throw new Error(error.message);
        }
        points++;
      }
    }
    disk = diskAfter;
  }
  process.stdout.write(
    `${phone.platform}: ${mishap} at ${points} points, nothing lost\n`,
  );
  return points;
}

test('a kill at any file operation leaves the state before or after that action', async () => {
  expect(await tryEveryPoint('kill', 'killMidWrite')).toBeGreaterThan(200);
});

test('a failure of any file operation is reported or harmless, and loses nothing', async () => {
  expect(await tryEveryPoint('fail', 'short')).toBeGreaterThan(200);
});

test.each(['kill', 'fail'])(
  'a %s while recovering from ruined records loses no photo',
  async mishap => {
    await (await launch()).sitting([1, 2, 3]);
    const disk = readDisk().map(([name, bytes]) => [
      name,
      name.endsWith('.json') ? '{' : bytes,
    ]);
    for (let nth = 1, count = Infinity; nth <= count; nth++) {
      restoreDisk(disk);
      count = 0;
      const struck = await launch(() => {
        phone.beforeFileOperation = () =>
          ++count === nth ? mishap : undefined;
      });
      await Promise.race([
        struck.recoverFoundPhotos('frontBack').catch(() => {}),
        phone.whenKilled(),
      ]);
      phone.beforeFileOperation = () => {};

      const app = await launch();
      await app.recoverFoundPhotos('frontBack');
      expect([nth, await stateOf(app)]).toMatchObject([
        nth,
        [{photos: [1, 2, 3]}],
      ]);
      count++;
    }
  },
);
