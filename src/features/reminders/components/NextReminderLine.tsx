import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getEffectiveSettings } from '@/features/billing/entitlementActions';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useStoredData } from '@/features/storage/useStoredData';
import { formatDate, formatHour } from '@/lib/formatDate';
import { useClockReading } from '@/services/ClockProvider';
import { useLocale } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';

import { createMornings, listReminderIndexes, REMINDER_HOUR } from '../mornings';
import { useNotificationSync } from './NotificationSyncProvider';

const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow'];

function ReminderLine({
  text,
  isActive = false,
}: {
  text: string;
  isActive?: boolean;
}): ReactElement {
  const color = isActive ? 'text' : 'textMuted';
  return (
    <View style={styles.line}>
      <Icon name={isActive ? 'bell-outline' : 'bell-off-outline'} size={16} color={color} />
      <Text
        accessibilityLabel={isActive ? `Next reminder ${text}` : text}
        variant="captionMedium"
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

export function NextReminderLine({ item }: { item: ReturnItem }): ReactElement {
  const { remindersEnabled, reminderDays } = getEffectiveSettings(useStoredData());
  const { status } = useNotificationSync();
  const { now, timeZone } = useClockReading();
  const locale = useLocale();
  if (!remindersEnabled) return <ReminderLine text="Reminders are off" />;
  if (status === 'blocked') return <ReminderLine text="Notifications are blocked" />;

  if (status === 'failed') return <ReminderLine text="Reminders couldn’t be set" />;

  const mornings = createMornings(now, timeZone);
  const indexes = listReminderIndexes(item, reminderDays, mornings);
  if (indexes.length === 0) return <ReminderLine text="No more reminders" />;
  const index = Math.min(...indexes);
  const dayName = RELATIVE_DAY_NAMES[index] ?? formatDate(mornings.getDate(index), locale, 'short');
  return <ReminderLine text={`${dayName}, ${formatHour(REMINDER_HOUR, locale)}`} isActive />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  text: { flex: 1 },
});
