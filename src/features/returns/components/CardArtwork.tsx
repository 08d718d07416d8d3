import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { radius, size } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { CountdownRing } from './CountdownRing';
import { PlaceholderCard } from './ListSkeleton';

/** An illustration of a link that became a countdown card. */
export function CardArtwork(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <View style={styles.backCard} />
      <View style={styles.frontCard}>
        <PlaceholderCard
          leading={
            <View style={styles.tile}>
              <Icon name="link-variant" size={26} color="primary" />
            </View>
          }
          trailing={<CountdownRing daysLeft={24} windowDays={30} />}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { width: 264, paddingBottom: 32 },
  backCard: {
    position: 'absolute',
    left: 20,
    right: 20,
    bottom: 6,
    height: 72,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    transform: [{ rotate: '4deg' }],
  },
  frontCard: {
    borderRadius: radius.card,
    boxShadow: `0 10px 24px ${colors.shadow}`,
    transform: [{ rotate: '-3deg' }],
  },
  tile: {
    width: size.thumbnail - 6,
    height: size.thumbnail - 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.primarySurface,
  },
}));
