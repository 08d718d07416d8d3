import type { ReactElement } from 'react';
import { View } from 'react-native';
// React Native's Pressable also fires onPress at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';

import { Badge } from '@/components/Badge';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { formatNearbyDate } from '@/lib/formatDate';
import { joinLastWord } from '@/lib/text';
import { useToday } from '@/services/ClockProvider';
import { useLocale, useServices } from '@/services/ServicesContext';
import { PRESSED_OPACITY, radius, size, spacing } from '@/theme/metrics';
import { createThemedStyles, useIsCompact, useIsMinimalLayout } from '@/theme/useTheme';

import { getDaysLeft, getUrgency } from '../deadline';
import {
  describeDaysLeft,
  describeDeadline,
  formatDaysAgo,
  formatItemPrice,
  getDoneDate,
} from '../describeReturn';
import { CountdownRing } from './CountdownRing';
import { ReturnThumbnail } from './Thumbnail';

interface ReturnCardProps {
  item: ReturnItem;
  onOpen(): void;
  onToggleStatus(): void;
  onDelete(): void;
}

export function ReturnCard({
  item,
  onOpen,
  onToggleStatus,
  onDelete,
}: ReturnCardProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isMinimalLayout = useIsMinimalLayout();
  const { clock } = useServices();
  const locale = useLocale();
  const today = useToday();

  const group = item.status === 'done' ? 'done' : getUrgency(item.deadline, today);
  const daysLeft = getDaysLeft(item.deadline, today);
  const price = formatItemPrice(item, locale);
  const dateText =
    group === 'done'
      ? `Done ${formatNearbyDate(getDoneDate(item, clock.getTimeZone()), today, locale)}`
      : describeDeadline(item.deadline, today, locale);
  const sentence = [
    item.title,
    item.storeName,
    price,
    group === 'urgent' && 'Urgent',
    group !== 'done' && describeDaysLeft(daysLeft),
    dateText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      testID="return-card"
      accessibilityRole="button"
      accessibilityLabel={sentence}
      accessibilityActions={[
        { name: 'activate', label: 'Open' },
        { name: 'toggleStatus', label: group === 'done' ? 'Reopen' : 'Mark done' },
        { name: 'delete', label: 'Delete' },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'toggleStatus') onToggleStatus();
        else if (actionName === 'delete') onDelete();
        else onOpen();
      }}
      onPress={onOpen}
      style={[
        styles.card,
        group === 'urgent' && styles.urgent,
        group === 'missed' && styles.missed,
      ]}
    >
      {({ pressed }) => (
        <View
          style={[styles.content, isCompact && styles.compactContent, pressed && styles.pressed]}
        >
          {!isMinimalLayout && (
            <View style={group === 'missed' && styles.fadedThumbnail}>
              <ReturnThumbnail item={item} size={isCompact ? size.touchTarget : size.thumbnail} />
            </View>
          )}
          <View style={styles.text}>
            <View style={styles.storeLine}>
              {item.storeName !== '' && (
                <Text
                  variant="captionStrong"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.store}
                >
                  {item.storeName}
                </Text>
              )}
              {price !== null && (
                <Text variant="caption" color="textMuted" style={styles.price}>
                  {item.storeName === '' ? price : `\u00a0·\u00a0${price}`}
                </Text>
              )}
            </View>
            <Text
              variant="cardTitle"
              color={group === 'missed' ? 'textMuted' : 'text'}
              numberOfLines={2}
            >
              {item.title}
            </Text>
            <Text
              variant={group === 'urgent' ? 'captionStrong' : 'caption'}
              color={group === 'urgent' ? 'urgentText' : 'textMuted'}
            >
              {joinLastWord(dateText)}
            </Text>
          </View>
          {group === 'done' && <IconBadge icon="check" />}
          {group === 'missed' && (
            <View style={styles.missedStatus}>
              <Badge label="Missed" tone="danger" />
              <Text variant="countdownUnit" color="textMuted">
                {formatDaysAgo(-daysLeft)}
              </Text>
            </View>
          )}
          {(group === 'urgent' || group === 'later') && (
            <CountdownRing daysLeft={daysLeft} windowDays={item.windowDays} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  urgent: { borderColor: colors.urgentBorder, backgroundColor: colors.urgentSurface },
  missed: { backgroundColor: colors.background },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  compactContent: { gap: 10, paddingHorizontal: 10 },
  pressed: { opacity: PRESSED_OPACITY },
  fadedThumbnail: { opacity: 0.6 },
  text: { flex: 1, gap: 1 },
  storeLine: { flexDirection: 'row' },
  store: { flexShrink: 1 },
  price: { flexShrink: 0, maxWidth: '100%' },
  missedStatus: { alignItems: 'center', gap: spacing.xs },
}));
