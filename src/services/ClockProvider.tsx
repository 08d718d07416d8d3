import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { CalendarDate } from '@/lib/calendarDate';
import { getZonedDate } from '@/lib/timeZone';
import { useRequiredContext } from '@/lib/useRequiredContext';

import type { Clock } from './device';
import { useServices } from './ServicesContext';

const MINUTE_MS = 60_000;

interface ClockReading {
  now: Date;
  timeZone: string;
}

const ClockReadingContext = createContext<ClockReading | null>(null);
ClockReadingContext.displayName = 'ClockReadingContext';
const TodayContext = createContext<CalendarDate | null>(null);
TodayContext.displayName = 'TodayContext';

function readClock(clock: Clock): ClockReading {
  return { now: clock.getNow(), timeZone: clock.getTimeZone() };
}

/** Reads the clock on resume and at each full minute; timers do not run in the background. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, lifecycle } = useServices();
  const [reading, setReading] = useState(() => readClock(clock));

  useEffect(() => {
    const updateReading = (): void => setReading(readClock(clock));
    const timer = setTimeout(updateReading, MINUTE_MS - (reading.now.getTime() % MINUTE_MS));
    const removeListener = lifecycle.addResumeListener(updateReading);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [clock, lifecycle, reading]);

  return (
    <ClockReadingContext value={reading}>
      <TodayContext value={getZonedDate(reading.now, reading.timeZone)}>{children}</TodayContext>
    </ClockReadingContext>
  );
}

/** Renders the caller again every minute. */
export function useClockReading(): ClockReading {
  return useRequiredContext(ClockReadingContext);
}

/** Renders the caller again only when the local date changes. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext);
}
