/** @jest-environment node */
import { getBuildSettingValues, infoPlist } from './iosFiles';
import {
  findMatches,
  getAttributeValues,
  readJson,
  readText,
  readXmlElements,
} from './projectFiles';

const app = readJson<{ name: string; displayName: string; version: string }>('app.json');
const appGradle = readText('android/app/build.gradle');
const mainActivity = readText('android/app/src/main/java/app/keepby/MainActivity.kt');

test('package.json and both platforms have the version in app.json', () => {
  expect({
    packageJson: readJson<{ version: string }>('package.json').version,
    ios: getBuildSettingValues('MARKETING_VERSION'),
    android: findMatches(appGradle, /versionName "(.+)"/g),
  }).toEqual({ packageJson: app.version, ios: [app.version, app.version], android: [app.version] });
});

test('the bundle id and the application id are app.keepby', () => {
  expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.keepby', 'app.keepby']);
  expect(findMatches(appGradle, /applicationId "(.+)"/g)).toEqual(['app.keepby']);
});

test('both platforms show the displayName in app.json', () => {
  const appName = readXmlElements('android/app/src/main/res/values/strings.xml').find(
    (element) => element.attributes.name === 'app_name',
  );
  expect(appName?.text).toBe(app.displayName);
  expect(infoPlist.CFBundleDisplayName).toBe(app.displayName);
});

test('both platforms start the component named in app.json', () => {
  const sceneDelegate = readText('ios/Keepby/SceneDelegate.swift');
  expect(findMatches(sceneDelegate, /withModuleName: "(.+)"/g)).toEqual([app.name]);
  expect(findMatches(mainActivity, /getMainComponentName.* = "(.+)"/g)).toEqual([app.name]);
});

test('both platforms register only the keepby URL scheme', () => {
  const manifest = readXmlElements('android/app/src/main/AndroidManifest.xml');
  expect(getAttributeValues(manifest, 'data', 'android:scheme')).toEqual(['keepby']);
  expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(['keepby']);
});
