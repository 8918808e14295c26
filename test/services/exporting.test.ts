import {unzipSync} from 'fflate';
import fs from 'node:fs';
import Papa from 'papaparse';
import {phone} from '../doubles/phone';
import {filesUnder, launch, pickSwatches, UNWATCHED} from '../support/app';
import {numberOf, upTo} from '../support/swatches';

const filesOf = (app, id) => app.getSession(id).output.files;
const library = () =>
  Promise.all(phone.saved.map(({bytes}) => numberOf(bytes)));

function lastZip() {
  const [{name, bytes}] = phone.shared.at(-1).files;
  const {'manifest.csv': manifest, ...pictures} = unzipSync(
    new Uint8Array(bytes),
  );
  return {
    name,
    pictures,
    rows: Papa.parse(Buffer.from(manifest).toString(), {header: true}).data,
  };
}

test('S9: 500 cards from number 501 leave as 1,000 rightly named files', async () => {
  const app = await launch();
  const id = await app.sitting([], {
    naming: 'digits',
    startNumber: 501,
    name: 'Boîte 2',
  });
  await pickSwatches(upTo(1000));
  await app.importPhotos(id, UNWATCHED);
  await app.processSession(id);
  const parts = await app.planZipParts(id, filesOf(app, id));
  expect(parts).toHaveLength(1);
  await app.exportZip(id, parts[0]);

  const {name, pictures, rows} = lastZip();
  const sorted = Object.keys(pictures).sort();
  expect(name).toBe('box_0501-1000.zip');
  expect([sorted[0], sorted[999]]).toEqual([
    'box_0501_1.jpg',
    'box_1000_2.jpg',
  ]);
  expect(
    await Promise.all(
      sorted.map(file => numberOf(Buffer.from(pictures[file]))),
    ),
  ).toEqual(upTo(1000));
  expect(rows).toEqual(
    upTo(500).map(card => ({
      session: 'Boîte 2',
      card: String(500 + card),
      front: sorted[2 * card - 2],
      back: sorted[2 * card - 1],
    })),
  );
}, 600_000);

test('S10: after the 12th save fails, saving again gives each picture once, in order', async () => {
  let app = await launch();
  const id = await app.sitting(upTo(20));
  await app.processed(id);
  phone.failingSave = 12;
  await expect(app.saveToPhotos(id, UNWATCHED)).rejects.toThrow();

  app = await launch();
  expect(app.unsavedFiles(app.getSession(id))).toHaveLength(9);
  await Promise.all([
    app.saveToPhotos(id, UNWATCHED),
    app.saveToPhotos(id, UNWATCHED),
  ]);
  expect(await library()).toEqual(upTo(20));
});

test('added and restyled pictures count as new, and renamed ones do not', async () => {
  const app = await launch();
  const id = await app.sitting([1, 2], {mode: 'front'});
  const processAndSave = async () => {
    await app.processed(id);
    await app.saveToPhotos(id, UNWATCHED);
    return library();
  };
  await processAndSave();
  await app.shoot(id, 3);
  await app.changeDetails(id, {prefix: 'other'});
  await app.clearProcessedFiles();
  expect(await processAndSave()).toEqual([1, 2, 3]);
  await app.restyle(id, {bgColor: '#000000'});
  expect(await processAndSave()).toEqual([1, 2, 3, 1, 2, 3]);
});

test('with little space, a ZIP goes in parts of whole cards', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(12));
  await app.restyle(id, {outputSize: 800});
  await app.processed(id);
  phone.freeBytes = (await app.measureStorage()).processedBytes / 2;
  const parts = await app.planZipParts(id, filesOf(app, id));
  expect(parts.length).toBeGreaterThan(1);

  const cards = [];
  for (const part of parts) {
    await app.exportZip(id, part);
    const {pictures, rows} = lastZip();
    expect(rows.flatMap(row => [row.front, row.back])).toEqual(
      Object.keys(pictures),
    );
    cards.push(...rows.map(row => Number(row.card)));
  }
  expect(cards).toEqual(upTo(6));
});

test('Storage used counts ZIPs, and Clear processed files removes them', async () => {
  const app = await launch();
  const id = await app.sitting(upTo(4));
  await app.processed(id);
  await app.exportZip(id, filesOf(app, id));
  const bytesIn = folder =>
    filesUnder(folder).reduce(
      (sum, name) => sum + fs.statSync(phone.path(`${folder}/${name}`)).size,
      0,
    );
  expect(await app.measureStorage()).toMatchObject({
    usedBytes: bytesIn('.'),
    processedBytes: bytesIn('outputs') + phone.shared[0].files[0].bytes.length,
  });

  await app.clearProcessedFiles();
  expect(['outputs', 'exports', 'finals'].flatMap(filesUnder)).toEqual([]);
  expect(app.getSession(id).status).toBe('ready');
  expect(await app.photos(id)).toEqual(upTo(4));
});

test.each([
  ['a style', (app, id) => app.restyle(id, {paddingPct: 9})],
  ['a prefix', (app, id) => app.changeDetails(id, {prefix: 'new'})],
  [
    'a crop',
    (app, id) =>
      app.saveCrop(id, {x: 0, y: 0, w: 0.5, h: 0.5, ratioLocked: false}, ''),
  ],
  ['a rotation', (app, id) => app.rotateSides(id, ['back'], 2)],
])(
  'after a change of %s, the old files cannot be shared',
  async (_, change) => {
    const app = await launch();
    const id = await app.sitting([1, 2]);
    await app.processed(id);
    await change(app, id);
    expect(app.getSession(id).status).toBe('ready');
    await expect(app.shareFiles(id, filesOf(app, id))).rejects.toThrow(
      'Process it again',
    );
    expect(phone.shared).toEqual([]);
  },
);

test('a new session name or an edited preset leaves the files as they are', async () => {
  const app = await launch();
  const id = await app.sitting([1, 2]);
  await app.processed(id);
  await app.changeDetails(id, {name: 'Renamed'});
  await app.editSaved('presets', 'white', {
    style: {...app.getSession(id).style, bgColor: '#ff0000'},
  });
  expect(app.getSession(id)).toMatchObject({
    status: 'processed',
    style: {bgColor: '#ffffff'},
  });
});
