import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { formatNearbyDate } from '@/lib/formatDate';
import { joinLastWord } from '@/lib/text';
import { useToday } from '@/services/ClockProvider';
import { useLocale, useServices } from '@/services/ServicesContext';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useIsCompact } from '@/theme/useTheme';

import { getDaysLeft, getUrgency } from '../deadline';
import { describeDaysLeft, getDoneDate } from '../describeReturn';
import { CountdownRing } from './CountdownRing';
import { TYPICAL_WINDOW_NOTE } from './DeadlinePreview';

interface CountdownPanelProps {
  item: ReturnItem;
  /** Shown while the return window is open. */
  reminderLine: ReactNode;
}

export function CountdownPanel({ item, reminderLine }: CountdownPanelProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { clock } = useServices();
  const locale = useLocale();
  const today = useToday();
  const group = item.status === 'done' ? 'done' : getUrgency(item.deadline, today);
  const daysLeft = getDaysLeft(item.deadline, today);
  const deadlineText = formatNearbyDate(item.deadline, today, locale);

  const countdown = { label: 'Return by', heading: deadlineText, note: TYPICAL_WINDOW_NOTE };
  const { label, labelColor, heading, note } = (
    {
      urgent: { ...countdown, label: 'Urgent · return by', labelColor: 'urgentText' },
      later: { ...countdown, labelColor: 'primary' },
      missed: {
        label: describeDaysLeft(daysLeft),
        labelColor: 'danger',
        heading: `Closed ${deadlineText}`,
        note: 'Some stores still take late returns. If yours gave you longer, change the window below.',
      },
      done: {
        label: 'Done',
        labelColor: 'primary',
        heading: formatNearbyDate(getDoneDate(item, clock.getTimeZone()), today, locale),
        note: `The deadline ${daysLeft < 0 ? 'was' : 'is'} ${deadlineText}. No more reminders.`,
      },
    } as const
  )[group];
  const isCountingDown = group === 'urgent' || group === 'later';

  return (
    <View accessible testID="countdown" style={[styles.panel, styles[group]]}>
      {isCountingDown && (
        <CountdownRing
          daysLeft={daysLeft}
          windowDays={item.windowDays}
          size={isCompact ? 'small' : 'large'}
        />
      )}
      {group === 'missed' && <IconBadge icon="calendar-remove-outline" tone="danger" size={58} />}
      {group === 'done' && <IconBadge icon="check" size={58} />}
      <View style={styles.text}>
        <Text variant="sectionLabel" color={labelColor}>
          {label}
        </Text>
        <Text variant="heading">{joinLastWord(heading)}</Text>
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
        {isCountingDown && reminderLine}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  urgent: { borderColor: colors.urgentBorder, backgroundColor: colors.urgentSurface },
  later: { borderColor: colors.ringTrack, backgroundColor: colors.primarySurface },
  missed: { backgroundColor: colors.surface },
  done: { backgroundColor: colors.surface },
  text: { flex: 1, gap: 2 },
}));
