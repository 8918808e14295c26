// The app's services on the phone's doubles, without any screen.

import {expect, jest} from '@jest/globals';
import fs from 'node:fs';
import {phone} from '../doubles/phone';
import {numberOf, swatch} from './swatches';

// These hold no state, and loading them again would be most of a relaunch.
for (const name of [
  'zod',
  'papaparse',
  'es-toolkit/math',
  '@shopify/react-native-skia',
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

const MODULES = [
  'rules/doubts',
  'services/export/exportZip',
  'services/export/saveToPhotos',
  'services/export/shareFiles',
  'services/library/styles',
  'services/library/savedLists',
  'services/process/processing',
  'services/sessions/framing',
  'services/sessions/importing',
  'services/sessions/openSession',
  'services/sessions/photos',
  'services/sessions/repairs',
  'services/sessions/sessions',
  'services/sessions/undo',
  'services/startUp',
  'services/storage/foundPhotos',
  'services/storage/paths',
  'services/storage/space',
  'store/recordsStore',
  'store/sessionRecords',
];

export const UNWATCHED = {
  onProgress() {},
  signal: new AbortController().signal,
};

/** Kills any running app and starts it on what the disk holds. */
export async function launch(beforeStart = () => {}) {
  phone.relaunch();
  const app = Object.assign(
    {},
    ...MODULES.map(name => require(`../../src/${name}`)),
  );
  app.sessions = () => app.useRecords.getState().sessions;
  app.slotId = (id, seq) => app.getSession(id).slots[seq - 1].id;

  app.shoot = async (sessionId, number, slotId?) => {
    const path = app.temporaryPath();
    fs.writeFileSync(phone.path(path), await swatch(number));
    return app.storeShot({sessionId, slotId}, path, 'auto');
  };

  app.restyle = (id, change) =>
    app.saveSessionStyle(id, {...app.getSession(id).style, ...change});

  app.create = (choices = {}) =>
    app.createSession({
      name: 'Box',
      prefix: 'box',
      naming: 'letters',
      startNumber: 1,
      mode: 'frontBack',
      cropMethod: 'manual',
      shape: 'standard',
      presetId: 'white',
      ...choices,
    });

  /** A finished session of swatches, with outputs small enough to be quick. */
  app.sitting = async (numbers, choices?) => {
    const id = await app.create(choices);
    await app.restyle(id, {outputSize: 48});
    for (const number of numbers) {
      await app.shoot(id, number);
    }
    await app.finishCapture(id);
    return id;
  };

  /** The number that each slot's raw file shows. */
  app.photos = id =>
    Promise.all(
      app
        .getSession(id)
        .slots.map(
          ({capture}) =>
            capture &&
            numberOf(
              fs.readFileSync(phone.path(`photos/${id}/${capture.id}.jpg`)),
            ),
        ),
    );

  /** The number that each file in the session's output folder shows, by name. */
  app.outputs = async id => {
    const folder = `outputs/${id}/${app.getSession(id).output.id}`;
    const entries = filesUnder(folder).map(async name => [
      name,
      await numberOf(fs.readFileSync(phone.path(`${folder}/${name}`))),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  };

  app.processed = async id => {
    await app.processSession(id);
    expect(app.useProcessing.getState()[id]).toEqual({});
    expect(app.getSession(id).status).toBe('processed');
    return app.outputs(id);
  };

  beforeStart();
  await Promise.race([app.startUp(), phone.whenKilled()]);
  return app;
}

export function filesUnder(folder: string): string[] {
  const root = phone.path(folder);
  const names = fs.existsSync(root)
    ? (fs.readdirSync(root, {recursive: true}) as string[])
    : [];
  return [...names]
    .filter(name => fs.statSync(`${root}/${name}`).isFile())
    .sort();
}

export async function pickSwatches(numbers: number[]) {
  phone.pickerAnswer = await Promise.all(
    numbers.map(async number => ({
      name: `${number}.jpg`,
      bytes: await swatch(number),
    })),
  );
}
