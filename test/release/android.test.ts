import {describe, expect, test} from '@jest/globals';
import path from 'node:path';
import sharp from 'sharp';
import {
  APP_NAME,
  exists,
  filesUnder,
  inProject,
  NATIVE_LIBRARIES,
  readText,
  readXml,
  VERSION,
  type XmlElement,
} from './project';

const SOURCES = 'android/app/src';
const RES = `${SOURCES}/main/res`;
const CLASSES = `${SOURCES}/main/java/app/cardstill`;

const manifestOf = (variant: string) =>
  readXml(SOURCES, variant, 'AndroidManifest.xml').manifest[0];

/** Each permission's attributes, under its short name. */
function permissionsIn(manifest: XmlElement) {
  return Object.fromEntries(
    (manifest['uses-permission'] ?? []).map(({$}) => [
      $['android:name'].replace('android.permission.', ''),
      $,
    ]),
  );
}

function libraryManifests() {
  return NATIVE_LIBRARIES.flatMap(name =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml']
      .map(file => `node_modules/${name}/android/src/main/${file}`)
      .filter(file => exists(file))
      .map(file => readXml(file).manifest[0]),
  );
}

/** Such as `@color/page`. */
function resourcesDefinedBy(file: string) {
  const [type] = path.dirname(file).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(file).name}`];
  }
  const [values] = readXml(RES, file).resources;
  return Object.keys(values).flatMap(tag =>
    values[tag].map(({$}) => `@${tag}/${$.name}`),
  );
}

const [application] = manifestOf('main').application;
const [activity] = application.activity;
const buildScript = readText('android/app/build.gradle');

describe('permissions', () => {
  test('are the camera, and storage up to Android 9', () => {
    expect(permissionsIn(manifestOf('main'))).toEqual({
      CAMERA: expect.anything(),
      READ_EXTERNAL_STORAGE: expect.objectContaining({
        'android:maxSdkVersion': '28',
      }),
      WRITE_EXTERNAL_STORAGE: expect.objectContaining({
        'android:maxSdkVersion': '28',
        'tools:node': 'replace',
      }),
    });
  });

  test('give the network to debug builds only', () => {
    expect(permissionsIn(manifestOf('debug'))).toHaveProperty('INTERNET');
    expect(permissionsIn(manifestOf('release')).INTERNET['tools:node']).toBe(
      'remove',
    );
  });

  test('from libraries are only the one that the app limits', () => {
    const merged = libraryManifests().flatMap(manifest =>
      Object.keys(permissionsIn(manifest)),
    );
    expect(new Set(merged)).toEqual(new Set(['WRITE_EXTERNAL_STORAGE']));
  });
});

test('libraries add no service, receiver or activity, and export no provider', () => {
  const additions = libraryManifests().flatMap(
    manifest => manifest.application ?? [],
  );
  expect(new Set(additions.flatMap(Object.keys))).toEqual(
    new Set(['provider']),
  );
  for (const provider of additions.flatMap(addition => addition.provider)) {
    expect(provider.$['android:exported']).toBe('false');
  }
});

test('the app is portrait only and stays out of cloud backups', () => {
  expect(activity.$['android:screenOrientation']).toBe('portrait');
  expect(application.$['android:allowBackup']).toBe('false');
});

test('the classes that the manifest names exist and start the app', () => {
  const [applicationClass, activityClass] = [application, activity].map(({$}) =>
    readText(CLASSES, `${$['android:name'].slice(1)}.kt`),
  );
  expect(applicationClass).toMatch(/^package app\.cardstill$/m);
  expect(activityClass).toMatch(/^package app\.cardstill$/m);
  expect(activityClass).toContain(
    `getMainComponentName(): String = "${APP_NAME}"`,
  );
  expect(activityClass).toContain(
    'fragmentFactory = RNScreensFragmentFactory()',
  );
});

test('every resource that is referred to exists', () => {
  const resourceFiles = filesUnder(RES).filter(file =>
    /\.(xml|png)$/.test(file),
  );
  const defined = resourceFiles.flatMap(resourcesDefinedBy);
  const used = filesUnder(SOURCES)
    .filter(file => file.endsWith('.xml'))
    .flatMap(file => readText(SOURCES, file).match(/@[a-z]+\/\w+/g) ?? [])
    // These come with AppCompat.
    .filter(reference => !reference.includes('/abc_'));
  expect(used).toContain('@mipmap/ic_launcher_foreground');
  expect(used.filter(reference => !defined.includes(reference))).toEqual([]);
});

test.each([
  ['mdpi', 1],
  ['hdpi', 1.5],
  ['xhdpi', 2],
  ['xxhdpi', 3],
  ['xxxhdpi', 4],
])('the %s icons have their sizes', async (density, scale) => {
  for (const [name, side] of Object.entries({
    ic_launcher: 48,
    ic_launcher_foreground: 108,
  })) {
    const icon = sharp(inProject(RES, `mipmap-${density}/${name}.png`));
    expect(await icon.metadata()).toMatchObject({
      width: side * scale,
      height: side * scale,
    });
  }
});

test("the share library's provider covers outputs and exports only", () => {
  const library = readXml(
    'node_modules/react-native-share/android/src/main/AndroidManifest.xml',
  );
  const [provider] = library.manifest[0].application[0].provider;
  const resource = provider['meta-data'][0].$['android:resource'];
  expect(readXml(RES, `${resource.slice(1)}.xml`).paths).toEqual([
    {
      'files-path': [
        {$: {name: 'outputs', path: 'cardstill/outputs/'}},
        {$: {name: 'exports', path: 'cardstill/exports/'}},
      ],
    },
  ]);
});

describe('Gradle', () => {
  test("builds the package's version", () => {
    expect(buildScript).toContain(`versionName "${VERSION}"`);
  });

  test('has what the libraries need', () => {
    expect(buildScript).toMatch(/"androidx\.activity:activity:1\.(9|\d\d)\./);
    expect(readText('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining([
        'newArchEnabled=true',
        'hermesEnabled=true',
        'disableAudioapiFFmpeg=true',
        'disableAudioapiStaticExternalLibs=true',
      ]),
    );
  });

  test('holds no password, and never signs a release with the debug key', () => {
    expect(buildScript).toContain(
      'storePassword CARDSTILL_UPLOAD_STORE_PASSWORD',
    );
    expect(buildScript).not.toMatch(
      /Password\s*=?\s*['"]|signingConfigs\.debug/,
    );
    expect(exists('android/app/debug.keystore')).toBe(false);
  });

  test('reads from dev only if it is there', () => {
    expect(buildScript.match(/.*\bdev\/.*/g)).toEqual([
      expect.stringMatching(/^def debugSigning = /),
    ]);
    expect(buildScript).toMatch(
      /if \(debugSigning\.exists\(\)\) \{\s+apply from: debugSigning/,
    );
  });
});
