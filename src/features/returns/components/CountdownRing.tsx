import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { durationMs, radius } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { URGENT_DAY_COUNT } from '../deadline';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZES = {
  small: {
    diameter: 58,
    strokeWidth: 4,
    numberVariant: 'countdown',
    unitVariant: 'countdownUnit',
    lastDayVariant: 'countdownWord',
    unitSuffix: '',
  },
  large: {
    diameter: 116,
    strokeWidth: 8,
    numberVariant: 'countdownLarge',
    unitVariant: 'captionMedium',
    lastDayVariant: 'heading',
    unitSuffix: ' left',
  },
} as const;

interface CountdownRingProps {
  /** Not negative. */
  daysLeft: number;
  windowDays: number;
  size?: keyof typeof RING_SIZES;
}

/** The ring has a fixed size, so its text does not scale; the date beside it does. */
export function CountdownRing({
  daysLeft,
  windowDays,
  size = 'small',
}: CountdownRingProps): ReactElement {
  const colors = useColors();
  const { diameter, strokeWidth, ...text } = RING_SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  const remainingFraction = Math.min(1, daysLeft / windowDays);
  const shownFraction = useSharedValue(0);
  useEffect(
    () => shownFraction.set(withTiming(remainingFraction, { duration: durationMs.slow })),
    [shownFraction, remainingFraction],
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  const frameStyle = [styles.frame, { width: diameter, height: diameter }];
  if (daysLeft === 0) {
    return (
      <View testID="countdown-ring" style={[frameStyle, { backgroundColor: colors.urgent }]}>
        <Text variant={text.lastDayVariant} color="onUrgent" isCentered allowFontScaling={false}>
          {'Last\nday'}
        </Text>
      </View>
    );
  }

  const isUrgent = daysLeft <= URGENT_DAY_COUNT;
  return (
    <View testID="countdown-ring" style={frameStyle}>
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter}>
          <Circle
            {...circle}
            fill={colors.surface}
            stroke={isUrgent ? colors.urgentBorder : colors.ringTrack}
          />
          <AnimatedCircle
            {...circle}
            fill="none"
            stroke={isUrgent ? colors.urgentText : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text
        variant={text.numberVariant}
        color={isUrgent ? 'urgentText' : 'text'}
        allowFontScaling={false}
      >
        {daysLeft}
      </Text>
      <Text
        variant={text.unitVariant}
        color="textMuted"
        allowFontScaling={false}
        style={styles.unit}
      >
        {`${daysLeft === 1 ? 'day' : 'days'}${text.unitSuffix}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  unit: { marginTop: -2, marginBottom: 2 },
});
