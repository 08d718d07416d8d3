import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow, ToggleRow } from '@/components/ListRow';
import { getEffectiveSettings } from '@/features/billing/entitlementActions';
import { REMINDER_HOUR } from '@/features/reminders/mornings';
import { URGENT_DAY_COUNT } from '@/features/returns/deadline';
import { useStoredData } from '@/features/storage/useStoredData';
import { formatHour } from '@/lib/formatDate';
import { useLocale } from '@/services/ServicesContext';

import { describeReminderDays } from '../reminderDays';
import { useUpdateSettings } from '../useUpdateSettings';
import { ReminderDaysSheet } from './ReminderDaysSheet';

export function ReminderSection({ onUpgrade }: { onUpgrade(): void }): ReactElement {
  const data = useStoredData();
  const settings = getEffectiveSettings(data);
  const updateSettings = useUpdateSettings();
  const time = formatHour(REMINDER_HOUR, useLocale());
  const [isEditingDays, setIsEditingDays] = useState(false);
  return (
    <>
      <ListGroup title="Reminders">
        <ToggleRow
          icon="bell-outline"
          title="Reminders"
          subtitle={`Around ${time}, before a deadline`}
          isOn={settings.remindersEnabled}
          onChange={(remindersEnabled) => updateSettings({ remindersEnabled })}
        />
        <ToggleRow
          icon="weather-sunset-up"
          title={`${time} summary`}
          subtitle={`If anything is due within ${URGENT_DAY_COUNT} days`}
          isOn={settings.dailySummaryEnabled}
          onChange={(dailySummaryEnabled) => updateSettings({ dailySummaryEnabled })}
        />
        <ListRow
          icon="calendar-clock-outline"
          title="Reminder days"
          subtitle={describeReminderDays(settings.reminderDays)}
          isLocked={!data.entitlement.isPro}
          onPress={data.entitlement.isPro ? () => setIsEditingDays(true) : onUpgrade}
        />
      </ListGroup>
      {isEditingDays && (
        <ReminderDaysSheet
          initialDays={settings.reminderDays}
          onClose={() => setIsEditingDays(false)}
        />
      )}
    </>
  );
}
