import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, size, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const PULSE_DURATION_MS = 850;
const CARD_INDEXES = [0, 1, 2, 3];

/** The shape of a card, with `leading` and `trailing` in place of its thumbnail and ring. */
export function PlaceholderCard({
  leading,
  trailing,
}: {
  leading?: ReactElement;
  trailing?: ReactElement;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {leading ?? <View style={styles.thumbnail} />}
      <View style={styles.lines}>
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
      {trailing ?? <View style={styles.ring} />}
    </View>
  );
}

export function ListSkeleton(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading your returns"
      style={[styles.list, pulse]}
    >
      <View style={styles.panel} />
      {CARD_INDEXES.map((index) => (
        <PlaceholderCard key={index} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm },
  panel: {
    height: 122,
    marginBottom: spacing.xxl,
    borderRadius: radius.panel,
    backgroundColor: colors.border,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '90%',
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  shortLine: { width: '55%' },
  ring: {
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.surfaceMuted,
  },
}));
