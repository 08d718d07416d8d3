import { getRegion } from './locale';

test.each([
  ['en-US', 'US'],
  ['en_gb', 'GB'],
  ['zh-Hant-TW', 'TW'],
  ['es-419', ''],
  ['de', ''],
])('getRegion(%j) returns %j', (locale, expected) => {
  expect(getRegion(locale)).toBe(expected);
});
