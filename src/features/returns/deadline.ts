import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/lib/calendarDate';

export const URGENT_DAY_COUNT = 3;

export type Urgency = 'urgent' | 'later' | 'missed';

export function getDeadline(purchaseDate: CalendarDate, windowDays: number): CalendarDate {
  return addCalendarDays(purchaseDate, windowDays);
}

export function getDaysLeft(deadline: CalendarDate, today: CalendarDate): number {
  return countDaysBetween(today, deadline);
}

/** Returns a function that classifies deadlines by string comparison, for use on long lists. */
export function createUrgencyClassifier(today: CalendarDate): (deadline: CalendarDate) => Urgency {
  const lastUrgentDate = addCalendarDays(today, URGENT_DAY_COUNT);
  return (deadline) => {
    if (deadline < today) return 'missed';
    return deadline <= lastUrgentDate ? 'urgent' : 'later';
  };
}

export function getUrgency(deadline: CalendarDate, today: CalendarDate): Urgency {
  return createUrgencyClassifier(today)(deadline);
}
