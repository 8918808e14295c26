import {afterAll, beforeAll, describe, expect, test} from '@jest/globals';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  exists,
  filesUnder,
  NATIVE_LIBRARIES,
  reactNative,
  readJson,
} from './project';

interface Autolinking {
  project: object;
  dependencies: Record<
    string,
    {platforms: {ios: {podspecPath: string}; android: {sourceDir: string}}}
  >;
}

describe('autolinking', () => {
  let config: Autolinking;

  beforeAll(() => {
    config = JSON.parse(reactNative('config'));
  });

  test('finds both projects', () => {
    expect(config.project).toMatchObject({
      ios: {xcodeProject: {name: expect.stringMatching(/^Cardstill\./)}},
      android: {applicationId: 'app.cardstill', mainActivity: '.MainActivity'},
    });
  });

  test.each(NATIVE_LIBRARIES)('links %s on both platforms', name => {
    const {ios, android} = config.dependencies[name].platforms;
    expect(exists(ios.podspecPath)).toBe(true);
    expect(exists(android.sourceDir)).toBe(true);
  });
});

describe('codegen', () => {
  const specs: string[] = NATIVE_LIBRARIES.flatMap(
    name =>
      readJson('node_modules', name, 'package.json').codegenConfig?.name ?? [],
  );
  let folder: string;
  let generated: string[];

  beforeAll(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'cardstill-codegen-'));
    reactNative('codegen', '--platform=all', `--outputPath=${folder}`);
    generated = filesUnder(folder);
  });

  afterAll(() => fs.rmSync(folder, {recursive: true}));

  test.each(specs)('generates %s for both platforms', spec => {
    for (const platform of ['android', 'ios']) {
      expect(generated).toContainEqual(
        expect.stringMatching(`${platform}/.*/${spec}[/.-]`),
      );
    }
  });
});
