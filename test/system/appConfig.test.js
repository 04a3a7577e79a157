import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { SHIPPED_APP, spawnExpo } from '../../dev/expo.js';
import withoutIosBackups from '../../Frontend/plugins/withoutIosBackups.cjs';

const PACKAGES = join(SHIPPED_APP, '../node_modules');
const appPackage = JSON.parse(readFileSync(join(SHIPPED_APP, 'package.json')));

const introspection = spawnExpo(SHIPPED_APP, ['config', '--type', 'introspect', '--json']);
const { ios, android } = (await json(introspection.stdout))._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

/** Gradle merges these into the app's manifest, and introspection does not show them. */
const libraryPermissions = () =>
  Object.keys(appPackage.dependencies)
    .map((name) => join(PACKAGES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name]) => name);

test('Android asks only for the permissions in use, and none that reads the photo library', () => {
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...libraryPermissions(), ...own.map((entry) => entry['android:name'])]);
  for (const entry of own)
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('each iOS prompt says what Alcove does with the permission', () => {
  const purposes = {
    NSCameraUsageDescription: /^Alcove .*photos and videos/,
    NSFaceIDUsageDescription: /^Alcove .*exporting or erasing/,
    NSMicrophoneUsageDescription: /^Alcove .*voice clips/,
    NSPhotoLibraryUsageDescription: /^Alcove .*only the photos you pick/,
  };
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(prompts.sort(), Object.keys(purposes));
  for (const key of prompts) assert.match(ios.infoPlist[key], purposes[key]);
});

test('iOS starts in a scene, without which a build by Xcode 27 stops at launch', () => {
  const { UISceneConfigurations: roles } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = roles.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('nothing runs in the background', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
  assert.deepEqual(application.service ?? [], []);
});

test('only TLS is allowed', () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
});

test('Android neither backs posts up nor copies them to a new phone', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  const rules = `${application.$['android:dataExtractionRules'].slice(1)}.xml`;
  const text = readFileSync(
    join(PACKAGES, 'expo-secure-store/android/src/main/res', rules),
    'utf8',
  );
  const transferred = text.split('<device-transfer>')[1].match(/(?<=<include domain=")\w+/g);
  assert.deepEqual(transferred, ['sharedpref']);
});

test('iOS excludes media and databases from backups before the app starts', async () => {
  const template = gunzipSync(readFileSync(join(PACKAGES, 'expo/template.tgz'))).toString();
  const [contents] = /class AppDelegate[^\0]+/.exec(template);
  const { appDelegate } = withoutIosBackups({}).mods.ios;
  const apply = async (source) =>
    (await appDelegate({ modRequest: {}, modResults: { contents: source } })).modResults.contents;

  const changed = await apply(contents);
  assert.match(
    changed,
    /didFinishLaunching.+"alcove", "SQLite".+isExcludedFromBackup = true.+startReactNative/s,
  );
  assert.equal(await apply(changed), changed);
  assert.match(readFileSync(join(SHIPPED_APP, 'app.json'), 'utf8'), /plugins\/withoutIosBackups/);
  assert.equal(ios.infoPlist.UIFileSharingEnabled, undefined);
});

test('the camera is built without its ML Kit scanner', () => {
  const setting = 'expo.camera.barcode-scanner-enabled';
  assert.equal(android.gradleProperties.find(({ key }) => key === setting).value, 'false');
  assert.equal(ios.podfileProperties[setting], 'false');
  assert.ok(appPackage.expo.autolinking.android.buildFromSource.includes('expo-camera'));

  const camera = readFileSync(join(PACKAGES, 'expo-camera/android/src/main/AndroidManifest.xml'));
  const [download] = /com\.google\.mlkit[\w.]+/.exec(camera);
  const entry = application['meta-data'].find(({ $ }) => $['android:name'] === download);
  assert.equal(entry.$['tools:node'], 'remove');
});

test('Android does not mirror the layout for a right-to-left system language', () => {
  assert.equal(application.$['android:supportsRtl'], 'false');
});

test('alcove:// links open the app', () => {
  const filters = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  assert.deepEqual(
    filters.map(({ $ }) => $['android:scheme']),
    ['alcove'],
  );
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('alcove'));
});
