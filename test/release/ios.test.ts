import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {describe, expect, test} from '@jest/globals';
import plist from 'plist';
import sharp from 'sharp';
import {
  APP_NAME,
  exists,
  filesUnder,
  inProject,
  NATIVE_LIBRARIES,
  readJson,
  readText,
  readXml,
  VERSION,
} from './project';

const APP = 'ios/Cardstill';
const ASSETS = `${APP}/Images.xcassets`;
const XCODE_PROJECT = 'ios/Cardstill.xcodeproj';

interface XcodeObject {
  isa: string;
  path: string;
  sourceTree: string;
  fileRef: string;
  files: string[];
  buildSettings: Record<string, unknown>;
}

const projectText = readText(XCODE_PROJECT, 'project.pbxproj');
const objects = parseXcodeProject(projectText).objects as unknown as Record<
  string,
  XcodeObject
>;
const podfile = readText('ios/Podfile').replace(/^\s*#.*\n/gm, '');
const info = readPlist('Info.plist');

function readPlist(file: string) {
  return plist.parse(readText(APP, file)) as plist.PlistObject;
}

function objectsOfKind(isa: string) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function filesInPhase(isa: string) {
  return objectsOfKind(isa)[0]
    .files.map(id => objects[objects[id].fileRef].path)
    .sort();
}

describe('the Xcode project', () => {
  test('and its scheme refer only to objects that it defines', () => {
    const scheme = readText(
      XCODE_PROJECT,
      'xcshareddata/xcschemes/Cardstill.xcscheme',
    );
    const ids = `${projectText}${scheme}`.match(/\b[0-9A-F]{24}\b/g);
    expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
  });

  test('refers only to files that exist or that a build makes', () => {
    const missing = objectsOfKind('PBXFileReference')
      .filter(file => file.sourceTree !== 'BUILT_PRODUCTS_DIR')
      .filter(
        file => !file.path.startsWith('Target Support Files/Pods-Cardstill/'),
      )
      .filter(file => !exists('ios', file.path));
    expect(missing).toEqual([]);
  });

  test('compiles every Swift file and bundles every resource', () => {
    const swiftFiles = filesUnder(APP).filter(file => file.endsWith('.swift'));
    expect(filesInPhase('PBXSourcesBuildPhase')).toEqual(
      swiftFiles.map(file => `Cardstill/${file}`).sort(),
    );
    expect(filesInPhase('PBXResourcesBuildPhase')).toEqual([
      'Cardstill/Images.xcassets',
      'Cardstill/LaunchScreen.storyboard',
      'Cardstill/PrivacyInfo.xcprivacy',
    ]);
  });

  test("builds app.cardstill at the package's version, for iPhone", () => {
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.cardstill',
      INFOPLIST_FILE: 'Cardstill/Info.plist',
      MARKETING_VERSION: VERSION,
      TARGETED_DEVICE_FAMILY: 1,
    };
    const debugAndRelease = objectsOfKind('XCBuildConfiguration')
      .map(({buildSettings}) => buildSettings)
      .filter(settings => 'PRODUCT_NAME' in settings);
    expect(debugAndRelease).toMatchObject([expected, expected]);
  });
});

describe('the Podfile', () => {
  test('and the project target the iOS that the ZIP library needs', () => {
    const podspec = readText(
      'node_modules/react-native-zip-archive/RNZipArchive.podspec',
    );
    const needed = podspec.match(/:ios, '([\d.]+)'/)?.[1];
    expect(podfile).toContain(`oldest_ios = '${needed}'`);
    expect(podfile).toContain('platform :ios, oldest_ios');
    expect(podfile).toContain("['IPHONEOS_DEPLOYMENT_TARGET'] = oldest_ios");
    for (const {buildSettings} of objectsOfKind('XCBuildConfiguration')) {
      expect(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(needed);
    }
  });

  test('requires only scripts that are installed', () => {
    const scripts = [...podfile.matchAll(/node_require\('(.+)'\)/g)];
    expect(scripts.map(([, script]) => exists('node_modules', script))).toEqual(
      [true, true],
    );
  });

  test('sets up a handler for each permission that the app uses', () => {
    expect(podfile).toContain(
      "setup_permissions(['Camera', 'PhotoLibrary', 'PhotoLibraryAddOnly'])",
    );
  });

  test('leaves out the audio codecs', () => {
    expect(podfile).toContain("ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'");
    expect(podfile).toContain(
      "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
    );
  });
});

describe('Info.plist', () => {
  test('names the app and holds it in portrait', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Cardstill',
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    });
  });

  test('explains each permission that the libraries have code for', () => {
    const texts = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const explanation = expect.stringContaining('Cardstill');
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: explanation,
      NSMicrophoneUsageDescription: explanation,
      NSPhotoLibraryAddUsageDescription: explanation,
      NSPhotoLibraryUsageDescription: explanation,
    });
  });

  test('registers the fonts that the icon pod bundles', () => {
    const fonts = NATIVE_LIBRARIES.filter(name =>
      name.startsWith('@react-native-vector-icons/'),
    ).flatMap(name => filesUnder(`node_modules/${name}/fonts`));
    expect(info.UIAppFonts).toEqual(fonts);
  });

  test('names a scene delegate, which starts the app', () => {
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    expect(readText(APP, 'SceneDelegate.swift')).toContain(
      `withModuleName: "${APP_NAME}"`,
    );
  });
});

test('the privacy manifest declares no data, no tracking and the free space check', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: expect.arrayContaining([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
      },
    ]),
  });
});

test('every icon has its size and no alpha channel', async () => {
  const folder = `${ASSETS}/AppIcon.appiconset`;
  const {images} = readJson(folder, 'Contents.json');
  expect(images).toHaveLength(9);
  for (const {filename, size, scale} of images) {
    const side = parseFloat(size) * parseFloat(scale);
    expect(await sharp(inProject(folder, filename)).metadata()).toMatchObject({
      width: side,
      height: side,
      hasAlpha: false,
    });
  }
});

test('the launch screen has its logo, and a light and a dark ground', () => {
  const storyboard = readXml(APP, `${info.UILaunchStoryboardName}.storyboard`);
  const [{image, namedColor}] = storyboard.document[0].resources;

  const logo = `${ASSETS}/${image[0].$.name}.imageset`;
  const pictures: {filename: string}[] = readJson(logo, 'Contents.json').images;
  expect(pictures.map(({filename}) => exists(logo, filename))).toEqual([
    true,
    true,
  ]);

  expect(
    readJson(ASSETS, `${namedColor[0].$.name}.colorset/Contents.json`).colors,
  ).toMatchObject([
    {color: {components: {red: '0xF5'}}},
    {color: {components: {red: '0x12'}}, appearances: [{value: 'dark'}]},
  ]);
});
