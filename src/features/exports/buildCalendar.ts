import ICAL from 'ical.js';

import { formatStoreAndPrice } from '@/features/returns/describeReturn';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { addCalendarDays } from '@/lib/calendarDate';
import { memoize } from '@/lib/memoize';

// RFC 5545 allows 75 octets a line, and the library does not count a folded line's leading space.
ICAL.foldLength = 74;

const CALENDAR_START =
  'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Keepby//Return deadlines//EN\r\n';
const CALENDAR_END = 'END:VCALENDAR\r\n';

/** iCalendar text cannot hold control characters, and the library escapes only `\n`. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

/** One all-day event per open item, on its deadline. A UID is stable across exports. */
export function buildCalendar(items: readonly ReturnItem[], now: Date, locale = 'en-US'): string {
  const timestamp = `${now.toISOString().slice(0, 19)}Z`;
  const getNextDate = memoize((date: string) => addCalendarDays(date, 1));

  // Events are jCal (RFC 7265), serialized one at a time so that no large tree stays in memory.
  const events = items
    .filter((item) => item.status === 'open')
    .map((item) => {
      const descriptionLines = [formatStoreAndPrice(item, locale), item.url ?? ''].filter(Boolean);
      const properties = [
        ['uid', {}, 'text', `${item.id}@keepby`],
        ['dtstamp', {}, 'date-time', timestamp],
        ['dtstart', {}, 'date', item.deadline],
        ['dtend', {}, 'date', getNextDate(item.deadline)],
        ['summary', {}, 'text', `Last day to return ${replaceControlCharacters(item.title)}`],
        ['description', {}, 'text', descriptionLines.map(replaceControlCharacters).join('\n')],
        ['transp', {}, 'text', 'TRANSPARENT'],
      ];
      return ICAL.stringify(['vevent', properties, []]);
    });
  return `${CALENDAR_START}${events.join('')}${CALENDAR_END}`;
}
