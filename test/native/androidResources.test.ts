/** @jest-environment node */
import path from 'node:path';

import {
  findMatches,
  getAttributeValues,
  listFiles,
  readText,
  readXmlElements,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RES_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const APP_COMPAT_REFERENCE_PATTERN = /^@\w+\/abc_/;

/** Returns the resources that one file defines, each as `@type/name`. */
function listDefinitions(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(filePath).name}`];
  return readXmlElements(filePath).map(({ name, attributes }) => `@${name}/${attributes.name}`);
}

function listReferences(filePath: string): string[] {
  return readXmlElements(filePath)
    .flatMap(({ attributes, text }) => [...Object.values(attributes), text])
    .filter((value) => value.startsWith('@') && !APP_COMPAT_REFERENCE_PATTERN.test(value));
}

const definitions = listFiles(RES_DIRECTORY, '').flatMap(listDefinitions);

test.each(listFiles(MAIN_DIRECTORY, '.xml'))('%s references only defined resources', (filePath) => {
  expect(listReferences(filePath).filter((name) => !definitions.includes(name))).toEqual([]);
});

test('MainActivity references a defined style', () => {
  const source = readText(`${MAIN_DIRECTORY}/java/app/keepby/MainActivity.kt`);
  expect(definitions).toContain(`@style/${findMatches(source, /R\.style\.(\w+)/g)[0]}`);
});

test.each([
  ['values', '#F7F6F1'],
  ['values-night', '#0F1412'],
])('%s sets the launch background to %s', (directory, expectedColor) => {
  const background = readXmlElements(`${RES_DIRECTORY}/${directory}/colors.xml`).find(
    ({ attributes }) => attributes.name === 'app_background',
  );
  expect(background?.text).toBe(expectedColor);
});

test.each(['ic_launcher', 'ic_launcher_round'])('%s has a monochrome layer', (name) => {
  const icon = readXmlElements(`${RES_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`);
  expect(getAttributeValues(icon, 'monochrome', 'android:drawable')).toHaveLength(1);
});

test.each(['ic_launcher_foreground', 'ic_notification', 'bootsplash_logo'])(
  '%s contains the paths of mark.svg',
  (name) => {
    const markPaths = getAttributeValues(readXmlElements('assets/brand/mark.svg'), 'path', 'd');
    const drawable = readXmlElements(`${RES_DIRECTORY}/drawable/${name}.xml`);
    const drawablePaths = getAttributeValues(drawable, 'path', 'android:pathData');
    expect(drawablePaths).toEqual(expect.arrayContaining(markPaths));
  },
);

test('ic_notification uses only white', () => {
  const colors = findMatches(readText(`${RES_DIRECTORY}/drawable/ic_notification.xml`), /(#\w+)/g);
  expect(new Set(colors)).toEqual(new Set(['#FFFFFF']));
});

test('ic_notification is excluded from resource shrinking', () => {
  const keepRules = readXmlElements(`${RES_DIRECTORY}/raw/app_keepby_keep.xml`);
  expect(getAttributeValues(keepRules, 'resources', 'tools:keep')).toEqual([
    '@drawable/ic_notification',
  ]);
});
