import { getTimeZone } from 'react-native-localize';

import { createClock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('getNow returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T17:00:00Z') });
  expect(createClock().getNow()).toEqual(new Date('2027-01-10T17:00:00Z'));
});

test('getTimeZone follows a change of the native time zone', () => {
  jest.mocked(getTimeZone).mockReturnValueOnce('Europe/Paris').mockReturnValueOnce('Asia/Tokyo');
  const clock = createClock();
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/Paris', 'Asia/Tokyo']);
});
