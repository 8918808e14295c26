// Every imaging test runs its jobs in a bare runtime. These show that such a
// runtime catches what only a phone would, and that no job is left out.

import {expect, test} from '@jest/globals';
import {Skia, type SkImage} from '@shopify/react-native-skia';
import fs from 'node:fs';
import path from 'node:path';
import {openBytes} from '../../src/imaging/canvasKit';
import {inStudio} from '../../src/imaging/drawing/Studio';
import {detectOutline} from '../../src/imaging/jobs/detectOutline';
import {drawOutput} from '../../src/imaging/jobs/drawOutput';
import {matchFace} from '../../src/imaging/jobs/matchFace';
import {readFace} from '../../src/imaging/jobs/readFace';
import {drawSmallCopy} from '../../src/imaging/jobs/smallCopy';
import type {Job} from '../../src/imaging/threads/Host';
import {FACE_SIZE} from '../../src/vision/likeness/samePicture';
import {BareRuntime} from '../doubles/workletsRuntime';
import {outlineOf} from '../rules/layoutCamera';
import {drawing, recipeWith} from './pictures';

const JOBS: Record<string, Job<any, unknown>> = {
  'detectOutline.ts': detectOutline,
  'drawOutput.ts': drawOutput,
  'matchFace.ts': matchFace,
  'readFace.ts': readFace,
  'smallCopy.ts': drawSmallCopy,
};

/** Holds what any of the jobs asks for. */
async function orderForAnyJob() {
  const card = drawing(
    {width: 400, height: 530},
    '<rect x="70" y="90" width="252" height="352" rx="12"/>' +
      '<circle cx="196" cy="220" r="80" fill="teal"/>',
  ).flatten({background: 'white'});
  const photo = await openBytes(
    Skia,
    'photo.jpg',
    await card.jpeg().toBuffer(),
  );
  const region = {outline: outlineOf({width: 63, height: 88}, {side: 10})};
  const faceOrder = {photo, region, size: FACE_SIZE};
  const face = inStudio(Skia, studio => readFace(studio, faceOrder));
  const recipe = recipeWith({region, outputSize: 100});
  return {
    ...photo,
    ...faceOrder,
    recipe,
    watermark: {logo: photo},
    ratio: 63 / 88,
    face,
    known: [face],
  };
}

function answerOf(job: Job<unknown, unknown>, order: unknown) {
  'worklet';
  return inStudio(Skia, studio => {
    const result = job(studio, order);
    return (result as Partial<SkImage> | null)?.encodeToBase64?.() ?? result;
  });
}

test('every job is listed here', () => {
  const folder = path.join(__dirname, '../../src/imaging/jobs');
  expect(Object.keys(JOBS)).toEqual(fs.readdirSync(folder));
});

test.each(Object.entries(JOBS))(
  '%s gives the same answer from its Babel output alone',
  async (_, job) => {
    const order = await orderForAnyJob();
    expect(new BareRuntime().call(answerOf, [job, order])).toEqual(
      answerOf(job, order),
    );
  },
);

test('a helper that is no worklet fails', () => {
  const helper = () => 1;
  function job() {
    'worklet';
    return helper();
  }
  expect(() => new BareRuntime().call(job, [])).toThrow('helper is reached');
});

test('a helper defined after its caller fails', () => {
  function job() {
    'worklet';
    return helper();
  }
  function helper() {
    'worklet';
    return 1;
  }
  expect(() => new BareRuntime().call(job, [])).toThrow('defined after it');
});

test('a global that only the app has fails', () => {
  function job() {
    'worklet';
    return new Blob();
  }
  expect(() => new BareRuntime().call(job, [])).toThrow('Blob is not defined');
});
