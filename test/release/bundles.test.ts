import {afterAll, beforeAll, describe, expect, test} from '@jest/globals';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {filesUnder, inProject, reactNative, readJson, ROOT} from './project';

const HERMESC = inProject(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const HERMES_MAGIC = 'c61fbc03c103191f';

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let folder: string;
  let bundle: string;
  let sources: string[];

  beforeAll(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'cardstill-bundle-'));
    bundle = path.join(folder, 'main.js');
    reactNative(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in Gradle and Xcode, which leave that to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${folder}`,
    );
    sources = readJson(`${bundle}.map`).sources.map((source: string) =>
      path.relative(ROOT, inProject(source)),
    );
  }, 900_000);

  afterAll(() => fs.rmSync(folder, {recursive: true}));

  test('holds the app, and nothing from dev, test, bench or web', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['App.tsx', 'src/native/files.ts']),
    );
    expect(
      sources.filter(file => /^(dev|test|bench|web)\//.test(file)),
    ).toEqual([]);
  });

  test('holds no browser twin and no browser library', () => {
    const forBrowsers =
      /^src\/.*\.web\.|^node_modules\/(react-native-web|react-dom|canvaskit-wasm|client-zip)\//;
    expect(sources.filter(file => forBrowsers.test(file))).toEqual([]);
  });

  test('comes with the watermark font', () => {
    expect(filesUnder(folder)).toContainEqual(
      expect.stringMatching(/notosans.*\.ttf$/i),
    );
  });

  test('compiles to Hermes bytecode', () => {
    const bytecode = `${bundle}.hbc`;
    execFileSync(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      bundle,
    ]);
    expect(fs.readFileSync(bytecode).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });
});
