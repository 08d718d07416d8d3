import { addCalendarDays, countDaysBetween } from './calendarDate';

const CASES = [
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-08', -2, '2027-11-06'],
  ['2027-01-10', 365, '2028-01-10'],
] as const;

test.each(CASES)('addCalendarDays(%s, %i) returns %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each(CASES)('countDaysBetween from %s returns %i for %s', (startDate, expected, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});
