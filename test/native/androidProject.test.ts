/** @jest-environment node */
import { existsSync } from 'node:fs';

import {
  findMatches,
  getAttributeValues,
  readText,
  readXmlElements,
  resolvePath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

describe('manifest', () => {
  const manifest = readXmlElements(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const permissions = manifest.filter((element) => element.name === 'uses-permission');

  test.each(['application', 'activity'])('names an %s class that exists', (elementName) => {
    const [className] = getAttributeValues(manifest, elementName, 'android:name');
    const filePath = `${MAIN_DIRECTORY}/java/app/keepby/${className!.slice(1)}.kt`;
    expect(existsSync(resolvePath(filePath))).toBe(true);
  });

  test('adds only the INTERNET permission', () => {
    const addedPermissions = permissions.filter(({ attributes }) => !attributes['tools:node']);
    expect(getAttributeValues(addedPermissions, 'uses-permission', 'android:name')).toEqual([
      'android.permission.INTERNET',
    ]);
  });

  test.each([
    'SCHEDULE_EXACT_ALARM',
    'ACCESS_NOTIFICATION_POLICY',
    'FOREGROUND_SERVICE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
    'ACCESS_WIFI_STATE',
  ])('removes the merged permission %s', (name) => {
    expect(permissions.map(({ attributes }) => attributes)).toContainEqual({
      'android:name': `android.permission.${name}`,
      'tools:node': 'remove',
    });
  });

  test('receives shared plain text', () => {
    const shareFilter = manifest.find(
      ({ name, descendants }) =>
        name === 'intent-filter' &&
        descendants[0]?.attributes['android:name'] === 'android.intent.action.SEND',
    );
    expect(shareFilter?.descendants).toMatchObject([
      { name: 'action' },
      { name: 'category', attributes: { 'android:name': 'android.intent.category.DEFAULT' } },
      { name: 'data', attributes: { 'android:mimeType': 'text/plain' } },
    ]);
  });

  test('locks the activity to portrait', () => {
    expect(getAttributeValues(manifest, 'activity', 'android:screenOrientation')).toEqual([
      'portrait',
    ]);
  });

  test('disables backup', () => {
    expect(getAttributeValues(manifest, 'application', 'android:allowBackup')).toEqual(['false']);
  });

  test('names extraction rules that exclude the app data from cloud backup', () => {
    const [reference] = getAttributeValues(manifest, 'application', 'android:dataExtractionRules');
    const rules = readXmlElements(`${MAIN_DIRECTORY}/res/${reference!.slice(1)}.xml`);
    const cloudBackup = rules.find((element) => element.name === 'cloud-backup')!;
    expect(getAttributeValues(cloudBackup.descendants, 'exclude', 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });
});

describe('Gradle', () => {
  const appGradle = readText('android/app/build.gradle');

  test('signs release builds with the release configuration', () => {
    expect(findMatches(appGradle, /release \{\s+signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('keeps the signing properties out of the repository', () => {
    expect(readText('android/gradle.properties')).not.toContain('KEEPBY_');
  });

  test('packages the directory that contains fonts/', () => {
    const [assetsDirectory] = findMatches(appGradle, /assets\.srcDir "(.+)"/g);
    expect(resolvePath('android/app', assetsDirectory!, 'fonts')).toBe(resolvePath('assets/fonts'));
  });

  test('names a Maven repository that contains the Notifee core', () => {
    const [repository] = findMatches(readText('android/build.gradle'), /uri\("\$rootDir\/(.+)"\)/g);
    expect(existsSync(resolvePath('android', repository!, 'app/notifee/core'))).toBe(true);
  });

  test('enables edge-to-edge', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true/m);
  });
});
