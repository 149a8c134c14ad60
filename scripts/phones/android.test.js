// Holds the Android project against what the app's code and libraries need.
import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {filesUnder, readText} from '../project.js';
import {
  APP_VERSION,
  COMPONENT_NAME,
  FONT_FILES,
  foundInApp,
  OPENED_SCHEMES,
  OWN_SCHEMES,
} from './appNeeds.js';

const MAIN = 'android/app/src/main';
const resourceFiles = filesUnder(`${MAIN}/res`);
const xmlFiles = [
  `${MAIN}/AndroidManifest.xml`,
  ...resourceFiles.filter(file => file.endsWith('.xml')),
];
const gradle = readText('android/app/build.gradle');
const activitySource = readText(
  `${MAIN}/java/com/contractorfieldservice/MainActivity.kt`,
);

const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(readText(xmlFiles[0]));
const {application} = manifest;
const permissions = manifest['uses-permission']
  .filter(permission => permission.node !== 'remove')
  .map(permission => permission.name.replace('android.permission.', ''));

const resources = resourceFiles.flatMap(file => {
  const kind = path.basename(path.dirname(file)).split('-')[0];
  return kind === 'values'
    ? [...readText(file).matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, type, name]) => `@${type}/${name}`,
      )
    : `@${kind}/${path.parse(file).name}`;
});

test('Android: every XML file is well formed and names resources that exist', () => {
  for (const file of xmlFiles) {
    const xml = readText(file);
    assert.equal(XMLValidator.validate(xml), true, file);
    // AppCompat supplies the abc_ ones.
    for (const name of xml.match(
      /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g,
    ) ?? []) {
      assert.ok(resources.includes(name), `${name} in ${file}`);
    }
  }
});

test('Android: the activity starts our component, the splash and restored screens', () => {
  assert.ok(activitySource.includes(`= "${COMPONENT_NAME}"`));
  assert.match(
    activitySource,
    /RNScreensFragmentFactory\(\)[^}]*RNBootSplash\.init[^}]*super\.onCreate/,
  );
  assert.equal(application.activity.theme, '@style/BootTheme');
  assert.ok(gradle.includes(`versionName "${APP_VERSION}"`));
});

test('Android: permissions are those that the code asks for', () => {
  const asked = foundInApp(/PermissionsAndroid\.PERMISSIONS\.(\w+)/g);
  for (const name of [
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    ...asked,
  ]) {
    assert.ok(permissions.includes(name), name);
  }
  // Once CAMERA is declared, the image picker fails unless it has been granted.
  assert.equal(permissions.includes('CAMERA'), asked.includes('CAMERA'));
});

test('Android: notification icons exist', () => {
  for (const name of [
    'ic_notification',
    ...foundInApp(/smallIcon: '(\w+)'/g),
  ]) {
    assert.ok(resources.includes(`@drawable/${name}`), name);
  }
});

test('Android: links come in and go out', () => {
  assert.deepEqual(
    application.activity['intent-filter'].flatMap(
      filter => filter.data?.scheme ?? [],
    ),
    OWN_SCHEMES,
  );
  const queried = manifest.queries.intent.map(intent => intent.data?.scheme);
  for (const scheme of OPENED_SCHEMES.filter(name => name !== 'maps')) {
    assert.ok(queried.includes(scheme), scheme);
  }
});

test('Android: each typeface that the theme names is in the assets', () => {
  assert.ok(gradle.includes('assets.srcDir "../../src/assets"'));
  const families = foundInApp(/'(Poppins-\w+)'/g);
  assert.ok(families.length > 0);
  for (const family of families) {
    assert.ok(FONT_FILES.includes(`${family}.ttf`), family);
  }
});

test('Android: settings reach the app and the manifest', () => {
  assert.match(gradle, /react-native-config.*dotenv\.gradle/);
  for (const name of foundInApp(/\bConfig\.([A-Z_]+)/g)) {
    assert.match(readText('.env.example'), new RegExp(`^${name}=`, 'm'));
  }
  const placeholder = application['meta-data'].value.slice(2, -1);
  assert.ok(gradle.includes(`manifestPlaceholders["${placeholder}"]`));
});

test('Android: the app turns without restarting and makes room for the keyboard', () => {
  assert.equal(application.activity.screenOrientation, undefined);
  assert.match(application.activity.configChanges, /orientation.*screenSize/);
  assert.equal(application.activity.windowSoftInputMode, 'adjustResize');
  // KeyboardAvoidingView pads the page, so the window must not shrink as well.
  assert.match(
    readText('android/gradle.properties'),
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('Android: a release has no HTTP, no backup and no debug key', () => {
  // React Native's Gradle plugin makes this false in a release.
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
  assert.equal(application.allowBackup, 'false');
  assert.ok(application.dataExtractionRules);
  const [, release] = gradle.match(
    /buildTypes \{[^]*?release \{([^]*?)\n {8}\}/,
  );
  assert.match(release, /signingConfigs\.release/);
  assert.doesNotMatch(release, /debug/);
});

test('Android: a release does not build without an https:// server', () => {
  assert.match(gradle, /envConfigFiles = \[release: [^]*dotenv\.gradle/);
  assert.match(gradle, /"preReleaseBuild".*dependsOn requireHttps/);
  const [, pattern] = gradle.match(/apiUrl ==~ "(.+)"/);
  const builds = address => new RegExp(`^${pattern}$`).test(address);
  assert.ok(builds('https://jobs.example.com'));
  assert.deepEqual(
    ['', 'https://', 'http://localhost:3000'].filter(builds),
    [],
  );
});
