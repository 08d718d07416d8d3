import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { CalendarDate } from '@/lib/calendarDate';
import { joinLastWord } from '@/lib/text';
import { useToday } from '@/services/ClockProvider';
import { useLocale } from '@/services/ServicesContext';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { getDaysLeft, getDeadline, getUrgency } from '../deadline';
import { describeDeadline } from '../describeReturn';
import { CountdownRing } from './CountdownRing';

export const TYPICAL_WINDOW_NOTE = 'Typical window — confirm on your order.';

interface DeadlinePreviewProps {
  purchaseDate: CalendarDate;
  windowDays: number;
  note?: string;
}

/** The deadline that a form would save. */
export function DeadlinePreview({
  purchaseDate,
  windowDays,
  note = TYPICAL_WINDOW_NOTE,
}: DeadlinePreviewProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const locale = useLocale();
  const deadline = getDeadline(purchaseDate, windowDays);
  const urgency = getUrgency(deadline, today);
  return (
    <View accessible testID="deadline-preview" style={[styles.panel, styles[urgency]]}>
      {urgency === 'missed' ? (
        <IconBadge icon="calendar-remove-outline" tone="danger" size={58} />
      ) : (
        <CountdownRing daysLeft={getDaysLeft(deadline, today)} windowDays={windowDays} />
      )}
      <View style={styles.text}>
        <Text variant="title">{joinLastWord(describeDeadline(deadline, today, locale))}</Text>
        {urgency === 'missed' && (
          <Text variant="captionMedium" color="danger">
            This deadline has passed, so the return will show as Missed.
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  later: { backgroundColor: colors.primarySurface },
  urgent: { backgroundColor: colors.urgentSurface },
  missed: { backgroundColor: colors.dangerSurface },
  text: { flex: 1, gap: 1 },
}));
