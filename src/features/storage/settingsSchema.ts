import { z } from 'zod';

import { calendarDateSchema } from './returnItemSchema';

export const MAX_REMINDER_DAY_COUNT = 5;
export const MAX_REMINDER_DAY = 60;

export const reminderDaySchema = z.int().min(1).max(MAX_REMINDER_DAY);

export const settingsSchema = z.object({
  remindersEnabled: z.boolean(),
  dailySummaryEnabled: z.boolean(),
  reminderDays: z
    .array(reminderDaySchema)
    .min(1)
    .max(MAX_REMINDER_DAY_COUNT)
    .refine((days) => new Set(days).size === days.length, {
      error: 'reminderDays must be distinct',
    }),
  crashReportsEnabled: z.boolean(),
  lastSummaryScheduledFor: calendarDateSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  remindersEnabled: true,
  dailySummaryEnabled: false,
  reminderDays: [7, 3, 1],
  crashReportsEnabled: true,
  lastSummaryScheduledFor: null,
};
