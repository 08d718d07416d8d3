import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useIsCompact } from '@/theme/useTheme';

import { CardArtwork } from './CardArtwork';

interface ListEmptyStateProps {
  status: ReturnItem['status'];
  hasItems: boolean;
  onAdd(): void;
}

export function ListEmptyState({ status, hasItems, onAdd }: ListEmptyStateProps): ReactElement {
  const isCompact = useIsCompact();
  if (!hasItems) {
    return (
      <View style={styles.firstRun}>
        <EmptyState
          artwork={isCompact ? <IconBadge icon="link-variant" size={64} /> : <CardArtwork />}
          title="No returns yet — paste a product link"
          message="We’ll count down the days and remind you before the window closes."
          action={{ label: 'Add a return', icon: 'plus', onPress: onAdd }}
        />
        <View style={styles.privacyLine}>
          <Icon name="shield-check-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.privacyText}>
            No account. Your list stays on this phone.
          </Text>
        </View>
      </View>
    );
  }
  return status === 'open' ? (
    <EmptyState
      artwork={<IconBadge icon="check-all" size={88} />}
      title="All caught up"
      message="Nothing is waiting to go back. Tap + when you buy something new."
    />
  ) : (
    <EmptyState
      artwork={<IconBadge icon="gesture-swipe-right" size={88} />}
      title="Nothing done yet"
      message="Returned it, or decided to keep it? Swipe its card to the right and it moves here."
    />
  );
}

const styles = StyleSheet.create({
  firstRun: { flexGrow: 1 },
  privacyLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
