import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countOpenItems, FREE_OPEN_ITEM_LIMIT } from '@/features/returns/freeLimit';
import { useStoredData } from '@/features/storage/useStoredData';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function UpgradeCard({ onUpgrade }: { onUpgrade(): void }): ReactElement {
  const styles = useStyles();
  const { items, entitlement } = useStoredData();
  const usedSlotCount = Math.min(countOpenItems(items), FREE_OPEN_ITEM_LIMIT);
  return (
    <View style={styles.card}>
      <View accessible style={styles.text}>
        <Text variant="title" color="onSummary">
          Keepby Pro
        </Text>
        <Text variant="caption" color="onSummaryMuted">
          {entitlement.isPro
            ? 'Unlocked. Thank you!'
            : `${usedSlotCount} of ${FREE_OPEN_ITEM_LIMIT} free returns in use`}
        </Text>
      </View>
      {entitlement.isPro ? (
        <Icon name="check-decagram" size={32} color="summaryBar" />
      ) : (
        <Button label="Upgrade" variant="mint" isSmall onPress={onUpgrade} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.summary,
  },
  text: { flex: 1 },
}));
