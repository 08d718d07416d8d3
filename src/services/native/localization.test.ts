import { Platform } from 'react-native';
import { getCountry, getCurrencies, getLocales } from 'react-native-localize';

import { createLocalization } from './localization';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: jest.fn(),
  getLocales: jest.fn(),
}));

test.each([
  ['ios', 'en', 'US', 'GB', 'en-GB'],
  ['ios', 'es', 'UN', 'MX', 'es-MX'],
  ['android', 'de', 'AT', 'CN', 'de-AT'],
  ['android', 'es', 'UN', 'UN', 'es-419'],
] as const)(
  'getLocale on %s maps language %s-%s with device region %s to %s',
  (platform, languageCode, countryCode, deviceRegion, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const languageTag = `${languageCode}-${countryCode}`;
    jest
      .mocked(getLocales)
      .mockReturnValue([{ languageCode, countryCode, languageTag, isRTL: false }]);
    jest.mocked(getCountry).mockReturnValue(deviceRegion);
    expect(createLocalization().getLocale()).toBe(expected);
  },
);

test('getCurrency returns the first device currency', () => {
  jest.mocked(getCurrencies).mockReturnValue(['GBP', 'EUR']);
  expect(createLocalization().getCurrency()).toBe('GBP');
});
