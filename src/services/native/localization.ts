import { Platform } from 'react-native';
import { getCountry, getCurrencies, getLocales } from 'react-native-localize';

import type { Localization } from '@/services/device';

function getLocale(): string {
  const [locale] = getLocales();
  // iOS formats dates and numbers by its Region setting, which can differ from the language's.
  const region = Platform.OS === 'android' && locale ? locale.countryCode : getCountry();
  // The library reports Latin America, region 419, as "UN".
  return `${locale?.languageCode ?? 'en'}-${region === 'UN' ? '419' : region}`;
}

export function createLocalization(): Localization {
  return { getLocale, getCurrency: () => getCurrencies()[0] ?? 'USD' };
}
