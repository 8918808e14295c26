import fc from 'fast-check';
import {resetPhone} from '../doubles/phone';
import {filesUnder, launch} from '../support/app';

// The model is the seller's own view: the photos in order, and null for a gap.
const trimmed = photos => photos.slice(0, photos.findLastIndex(Boolean) + 1);
const even = photos => (photos.length % 2 ? [...photos, null] : photos);
const swapped = (photos, isChosen) =>
  even(photos).map((photo, at, all) =>
    isChosen(at >> 1) ? all[at ^ 1] : photo,
  );

function edit(model, photos) {
  model.undone = model.photos;
  model.photos = trimmed(photos);
  model.shotSince = [];
  model.isEndChanged = false;
}

const MOVES = {
  async shoot(model, {app, id}) {
    await app.shoot(id, ++model.count);
    model.photos = [...model.photos, model.count];
    model.shotSince.push(model.count);
    model.isEndChanged = true;
  },
  async retakeLast(model, {app, id}) {
    await app.deleteLastPhoto(id);
    model.photos = trimmed(model.photos).slice(0, -1);
    model.isEndChanged = true;
  },
  async addCards(model, {app, id}) {
    await app.resumeCapture(id, 'newCard');
    model.photos = even(model.photos);
  },
  async removePhoto(model, {app, id}, at) {
    await app.removeSlot(id, app.slotId(id, at + 1));
    edit(model, model.photos.toSpliced(at, 1));
  },
  async removePair(model, {app, id}, at) {
    await app.removeCard(id, app.slotId(id, at + 1));
    edit(model, model.photos.toSpliced(at & ~1, 2));
  },
  async insert(model, {app, id}, at) {
    await app.insertSlotBefore(id, app.slotId(id, at + 1));
    edit(model, model.photos.toSpliced(at, 0, null));
  },
  async swap(model, {app, id}, at) {
    await app.swapSides(id, app.slotId(id, at + 1));
    edit(
      model,
      swapped(model.photos, card => card === at >> 1),
    );
  },
  async swapAll(model, {app, id}) {
    await app.swapAllSides(id);
    edit(
      model,
      swapped(model.photos, () => true),
    );
  },
  async retakeSlot(model, {app, id}, at) {
    await app.shoot(id, ++model.count, app.slotId(id, at + 1));
    edit(model, model.photos.with(at, model.count));
    model.undone = model.undone[at] && model.undone;
  },
  async undo(model, {app, id}) {
    await app.undo();
    const photos = await app.photos(id);
    if (model.undone && model.isEndChanged) {
      const isNew = photo => model.shotSince.includes(photo);
      expect(photos.filter(isNew)).toEqual(model.photos.filter(isNew));
      model.photos = photos;
    } else if (model.undone) {
      model.photos = trimmed(model.undone);
    }
    model.undone = null;
  },
  process: (_, {app, id}) => app.processed(id),
  clear: (_, {app}) => app.clearProcessedFiles(),
  async restart(model, real) {
    real.app = await launch();
    model.undone = null;
  },
};

async function expectAgreement({photos}, {app, id}) {
  expect(await app.photos(id)).toEqual(photos);
  expect(filesUnder('photos')).toHaveLength(photos.filter(Boolean).length);
  if (app.getSession(id).status === 'processed') {
    const named = photos.map((photo, at) => [
      `box_0${501 + (at >> 1)}_${1 + (at % 2)}.jpg`,
      photo,
    ]);
    expect(await app.outputs(id)).toEqual(
      Object.fromEntries(named.filter(([, photo]) => photo)),
    );
  }
}

test('pairs, numbers, names and files agree after any mix of actions', async () => {
  const names = [
    ...Object.keys(MOVES),
    'shoot',
    'shoot',
    'undo',
    'undo',
    'process',
  ];
  const move = fc.tuple(fc.constantFrom(...names), fc.nat(50));
  await fc.assert(
    fc.asyncProperty(
      fc.array(move, {minLength: 10, maxLength: 30}),
      async moves => {
        resetPhone();
        const app = await launch();
        const real = {
          app,
          id: await app.sitting([1, 2, 3], {
            naming: 'digits',
            startNumber: 501,
          }),
        };
        const model = {
          photos: [1, 2, 3],
          count: 3,
          undone: null,
          shotSince: [],
        };
        for (const [name, pick] of [...moves, ['process', 0]]) {
          const {length} = model.photos;
          await MOVES[length || name === 'undo' ? name : 'shoot'](
            model,
            real,
            pick % length,
          );
          await expectAgreement(model, real);
        }
      },
    ),
    {seed: 20270107, numRuns: 25},
  );
});
