import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

/** The drag distance at which releasing the card triggers the action. */
export const SWIPE_THRESHOLD = 88;
const ACTION_WIDTH = 104;
/** Wider than any phone, so that the color fills whatever a long drag reveals. */
const BACKDROP_OVERHANG = 1000;

interface SwipeActionProps {
  label: string;
  icon: IconName;
  /** The drag direction that reveals this action: 1 is right, -1 is left and destructive. */
  direction: 1 | -1;
  translation: SharedValue<number>;
}

export function SwipeAction({
  label,
  icon,
  direction,
  translation,
}: SwipeActionProps): ReactElement {
  const colors = useColors();
  const { playLightImpact } = useServices().haptics;
  const contentColor = direction === 1 ? 'onPrimary' : 'onDanger';

  useAnimatedReaction(
    () => translation.get() * direction >= SWIPE_THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playLightImpact);
    },
  );
  // Both actions lie under the whole card, so only the revealed one may be visible.
  const visibility = useAnimatedStyle(() => ({
    opacity: translation.get() * direction > 1 ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[styles.action, visibility]}>
      <View
        style={[
          styles.backdrop,
          { backgroundColor: direction === 1 ? colors.primary : colors.danger },
        ]}
      />
      <Icon name={icon} size={26} color={contentColor} />
      <Text variant="captionStrong" color={contentColor}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  backdrop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -BACKDROP_OVERHANG,
    right: -BACKDROP_OVERHANG,
  },
});
