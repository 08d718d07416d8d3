import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ReturnThumbnail } from '@/features/returns/components/Thumbnail';
import { useStoredData } from '@/features/storage/useStoredData';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useIsCompact } from '@/theme/useTheme';

import { PAYWALL_TEXT, type PaywallReason } from '../paywallText';

const TILES: { icon: IconName; rotate: string; translateY: number }[] = [
  { icon: 'hanger', rotate: '-9deg', translateY: 8 },
  { icon: 'headphones', rotate: '-3deg', translateY: 0 },
  { icon: 'shoe-sneaker', rotate: '3deg', translateY: 0 },
  { icon: 'gift-outline', rotate: '9deg', translateY: 8 },
];

/** The tiles show the user's own open returns, and icons in place of any that are missing. */
export function PaywallHero({ reason }: { reason: PaywallReason }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const openItems = useStoredData().items.filter((item) => item.status === 'open');
  const { heading, explanation } = PAYWALL_TEXT[reason];
  const tileSize = isCompact ? 48 : 72;
  const paddingTop = useSafeAreaInsets().top + (isCompact ? spacing.md : 44);
  return (
    <View style={[styles.hero, { paddingTop }]}>
      <View aria-hidden style={styles.tiles}>
        {TILES.map(({ icon, rotate, translateY }, index) => {
          const item = openItems[index];
          return (
            <View
              key={icon}
              style={[
                styles.tile,
                { width: tileSize, height: tileSize, transform: [{ translateY }, { rotate }] },
              ]}
            >
              {item ? (
                <ReturnThumbnail item={item} size={tileSize} />
              ) : (
                <Icon name={icon} size={tileSize / 2} color="primary" />
              )}
            </View>
          );
        })}
      </View>
      <Text
        accessibilityRole="header"
        variant={isCompact ? 'heading' : 'display'}
        color="onSummary"
        isCentered
      >
        {heading}
      </Text>
      <Text color="onSummaryMuted" isCentered>
        {`${explanation}\nPay once for Keepby Pro. No subscription.`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    backgroundColor: colors.summary,
  },
  tiles: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.xl },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.primarySurface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
