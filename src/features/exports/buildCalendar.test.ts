import fc from 'fast-check';
import { sync as independentParser, type VEvent } from 'node-ical';

import { PROPERTY_OPTIONS, returnListArbitrary } from '../../../test/helpers/arbitraries';
import { createReturnItem } from '../../../test/helpers/createReturnItem';
import { buildCalendar } from './buildCalendar';

const NOW = new Date('2027-01-10T17:00:00.123Z');

function parseEvents(calendar: string) {
  return Object.values(independentParser.parseICS(calendar)).filter(
    (entry): entry is VEvent => entry?.type === 'VEVENT',
  );
}

test('writes an all-day event on the deadline', () => {
  const calendar = buildCalendar([createReturnItem({ daysLeft: 21 })], NOW);
  expect(calendar).toContain(
    'DTSTAMP:20270110T170000Z\r\nDTSTART;VALUE=DATE:20270131\r\nDTEND;VALUE=DATE:20270201\r\n',
  );
});

test('an independent parser finds one all-day event per open item, with a UID from its id', () => {
  fc.assert(
    fc.property(returnListArbitrary, (items) => {
      expect(
        parseEvents(buildCalendar(items, NOW)).map(({ uid, datetype }) => [uid, datetype]),
      ).toEqual(
        items.filter(({ status }) => status === 'open').map(({ id }) => [`${id}@keepby`, 'date']),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Crème, "brûlée"; 🍮 a\\b', 'Crème, "brûlée"; 🍮 a\\b'],
  ['Mug\rEND:VEVENT\r\nBEGIN:VEVENT', 'Mug END:VEVENT BEGIN:VEVENT'],
])('keeps the title %j as text', (title, expected) => {
  expect(parseEvents(buildCalendar([createReturnItem({ title })], NOW))).toMatchObject([
    { summary: `Last day to return ${expected}` },
  ]);
});

test('folds lines at 75 octets', () => {
  const lines = buildCalendar(
    [createReturnItem({ title: `${'茶🍮'.repeat(20)}${'a'.repeat(160)}` })],
    NOW,
  ).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});
