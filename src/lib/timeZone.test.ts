import { getZonedDate, getZonedInstant } from './timeZone';

test.each([
  ['Pacific/Kiritimati', '2027-01-11'],
  ['UTC', '2027-01-10'],
  ['Pacific/Pago_Pago', '2027-01-09'],
])('getZonedDate returns the local date in %s', (timeZone, expected) => {
  expect(getZonedDate(new Date('2027-01-10T10:30:00Z'), timeZone)).toBe(expected);
});

test('getZonedDate returns the new date at local midnight', () => {
  expect(getZonedDate(new Date('2027-01-11T05:00:00Z'), 'America/New_York')).toBe('2027-01-11');
});

test.each([
  ['2027-03-13', 'America/Los_Angeles', '2027-03-13T17:00:00.000Z'],
  ['2027-03-14', 'America/Los_Angeles', '2027-03-14T16:00:00.000Z'],
  ['2027-11-07', 'America/Anchorage', '2027-11-07T18:00:00.000Z'],
  ['2027-04-03', 'Pacific/Auckland', '2027-04-02T20:00:00.000Z'],
  ['2027-04-04', 'Pacific/Auckland', '2027-04-03T21:00:00.000Z'],
  ['2027-01-10', 'Asia/Kathmandu', '2027-01-10T03:15:00.000Z'],
  ['2027-01-10', 'Pacific/Kiritimati', '2027-01-09T19:00:00.000Z'],
  ['2027-01-10', 'Pacific/Pago_Pago', '2027-01-10T20:00:00.000Z'],
])('getZonedInstant returns 9:00 on %s in %s', (date, timeZone, expected) => {
  expect(getZonedInstant(date, 9, timeZone).toISOString()).toBe(expected);
});
