// Holds the iOS project against what the app's code and libraries need.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {filesUnder, inProject, readJson, readText} from '../project.js';
import {
  APP_VERSION,
  COMPONENT_NAME,
  FONT_FILES,
  foundInApp,
  OPENED_SCHEMES,
  OWN_SCHEMES,
} from './appNeeds.js';

const APP = 'ios/FieldService';
const info = plist.parse(readText(`${APP}/Info.plist`));
const privacy = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
const {objects} = xcode
  .project(inProject(`${APP}.xcodeproj/project.pbxproj`))
  .parseSync().hash.project;

const objectsOf = kind => Object.values(objects[kind]).filter(each => each.isa);

const filesIn = phase =>
  objectsOf(phase)[0].files.map(({value}) => {
    const reference =
      objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return path.posix.join('ios', reference.path.replaceAll('"', ''));
  });

const resources = filesIn('PBXResourcesBuildPhase');
const sources = filesIn('PBXSourcesBuildPhase');

test('iOS: the project builds every Swift file, and only files that exist', () => {
  assert.deepEqual(
    sources.toSorted(),
    filesUnder(APP).filter(file => file.endsWith('.swift')),
  );
  for (const file of resources) {
    assert.ok(fs.existsSync(inProject(file)), file);
  }
});

test('iOS: the scene starts our component behind the splash', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const delegate = readText(
    `${APP}/${scene.UISceneDelegateClassName.split('.')[1]}.swift`,
  );
  assert.ok(delegate.includes(`withModuleName: "${COMPONENT_NAME}"`));
  const splash = info.UILaunchStoryboardName;
  assert.ok(resources.includes(`${APP}/${splash}.storyboard`));
  assert.ok(
    readText(`${APP}/AppDelegate.swift`).includes(
      `initWithStoryboard("${splash}"`,
    ),
  );
  assert.notDeepEqual(
    foundInApp(/\b(hideSplash)\(\)/g),
    [],
    'The splash is never hidden.',
  );
});

test('iOS: each background wake is permitted, and starts the code with no scene', () => {
  assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
    ...foundInApp(/taskId: '([\w.]+)'/g),
  ]);
  assert.match(readText(`${APP}/AppDelegate.swift`), /initializeReactHost\(/);
  assert.match(
    readText(
      'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h',
    ),
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/,
  );
});

test('iOS: every font is copied, and those of the screens are registered', () => {
  assert.deepEqual(
    info.UIAppFonts.toSorted(),
    FONT_FILES.filter(font => font.startsWith('Poppins')),
  );
  for (const font of FONT_FILES) {
    assert.ok(resources.includes(`src/assets/fonts/${font}`), font);
  }
});

test('iOS: each permission says why it is asked for', () => {
  for (const name of [
    'Camera',
    'PhotoLibrary',
    'PhotoLibraryAdd',
    'LocationWhenInUse',
  ]) {
    assert.match(info[`NS${name}UsageDescription`], /\w+ \w+/, name);
  }
});

test('iOS: the privacy manifest ships, and covers what the libraries call', () => {
  assert.ok(resources.includes(`${APP}/PrivacyInfo.xcprivacy`));
  assert.equal(privacy.NSPrivacyTracking, false);
  const categories = manifest =>
    manifest.NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType);
  const libraryManifests = [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    'react-native-background-fetch',
    'react-native-image-picker',
  ]
    .flatMap(name => filesUnder(`node_modules/${name}`))
    .filter(file => file.endsWith('.xcprivacy'));
  assert.ok(libraryManifests.length > 0);
  for (const file of libraryManifests) {
    for (const category of categories(plist.parse(readText(file)))) {
      assert.ok(
        categories(privacy).includes(category),
        `${category} in ${file}`,
      );
    }
  }
});

test('iOS: links come in and go out', () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, OWN_SCHEMES);
  assert.match(readText(`${APP}/SceneDelegate.swift`), /RCTLinkingManager/);
  for (const scheme of OPENED_SCHEMES.filter(name => name !== 'geo')) {
    assert.ok(info.LSApplicationQueriesSchemes.includes(scheme), scheme);
  }
});

test('iOS: the app runs on iPhones and iPads, any way up', () => {
  assert.equal(info.UISupportedInterfaceOrientations.length, 4);
  const targets = objectsOf('XCBuildConfiguration')
    .map(each => each.buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);
  assert.equal(targets.length, 2);
  for (const settings of targets) {
    assert.equal(settings.TARGETED_DEVICE_FAMILY, '"1,2"');
    assert.equal(settings.MARKETING_VERSION, APP_VERSION);
  }
});

test('iOS: React Native is prebuilt, and pods are patched before they are read', () => {
  const podfile = readText('ios/Podfile');
  assert.doesNotMatch(podfile, /RCT_USE_/);
  assert.match(podfile, /patch-package[^]*use_native_modules!/);
});

test('iOS: a release does not build without an https:// server', t => {
  const [{buildPhases}] = objectsOf('PBXNativeTarget');
  const {value} = buildPhases.find(({comment}) => /HTTPS/.test(comment));
  const script = JSON.parse(
    objects.PBXShellScriptBuildPhase[value].shellScript,
  );
  const BUILD_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'xcode-'));
  t.after(() => fs.rmSync(BUILD_DIR, {recursive: true}));
  const header = 'GeneratedInfoPlistDotEnv.h';
  const builds = (CONFIGURATION, address) => {
    const line = address === undefined ? '' : `#define API_URL  ${address}\n`;
    fs.writeFileSync(path.join(BUILD_DIR, header), line);
    const env = {...process.env, BUILD_DIR, CONFIGURATION};
    return spawnSync('sh', ['-c', script], {env}).status === 0;
  };

  const writer = readText(
    'node_modules/react-native-config/ios/ReactNativeConfig/BuildDotenvConfig.rb',
  );
  assert.ok(writer.includes(header) && writer.includes('#define #{k}  #{v}'));
  assert.ok(builds('Release', 'https://jobs.example.com'));
  for (const address of [undefined, '', 'https://', 'http://localhost:3000']) {
    assert.equal(builds('Release', address), false, address);
    assert.ok(builds('Debug', address), address);
  }
});

test('iOS: a release has no HTTP', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('iOS: the icon is one that the App Store accepts', async () => {
  const folder = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{filename}] = readJson(`${folder}/Contents.json`).images;
  const {width, height, hasAlpha} = await sharp(
    inProject(folder, filename),
  ).metadata();
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
});
