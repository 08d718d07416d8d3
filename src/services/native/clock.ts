import { getTimeZone } from 'react-native-localize';

import type { Clock } from '@/services/device';

export function createClock(): Clock {
  // Hermes caches its own time zone for the process lifetime; the native one stays current.
  return { getNow: () => new Date(), getTimeZone };
}
