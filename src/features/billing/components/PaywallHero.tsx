import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/features/returns/components/Thumbnail';
import { useProductImageUri } from '@/features/returns/useProductImage';
import { useStoredData } from '@/features/storage/useStoredData';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useIsCompact } from '@/theme/useTheme';

import { PAYWALL_TEXT, type PaywallReason } from '../paywallText';

interface TileLayout {
  icon: IconName;
  rotate: string;
  translateY: number;
}

const TILES: TileLayout[] = [
  { icon: 'hanger', rotate: '-9deg', translateY: 8 },
  { icon: 'headphones', rotate: '-3deg', translateY: 0 },
  { icon: 'shoe-sneaker', rotate: '3deg', translateY: 0 },
  { icon: 'gift-outline', rotate: '9deg', translateY: 8 },
];

interface TileProps extends TileLayout {
  itemId: string;
  size: number;
}

/** Shows the picture of one of the user's own returns, or `icon` when there is none. */
function Tile({ icon, rotate, translateY, itemId, size }: TileProps): ReactElement {
  const uri = useProductImageUri(itemId);
  return (
    <View
      style={[
        useStyles().tile,
        { width: size, height: size, transform: [{ translateY }, { rotate }] },
      ]}
    >
      {uri === null ? (
        <Icon name={icon} size={size / 2} color="onSummaryBar" />
      ) : (
        <Thumbnail uri={uri} storeName="" size={size} />
      )}
    </View>
  );
}

export function PaywallHero({ reason }: { reason: PaywallReason }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const openItems = useStoredData().items.filter((item) => item.status === 'open');
  const { heading, explanation } = PAYWALL_TEXT[reason];
  const tileSize = isCompact ? 48 : 72;
  const paddingTop = isCompact ? spacing.md : 44;
  return (
    <View style={[styles.hero, { paddingTop }]}>
      <View aria-hidden style={styles.tiles}>
        {TILES.map((tile, index) => (
          <Tile key={tile.icon} {...tile} itemId={openItems[index]?.id ?? ''} size={tileSize} />
        ))}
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
        {`${explanation}\nPay once for Keepby Pro. No\u00a0subscription.`}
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
    backgroundColor: colors.summaryBar,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
