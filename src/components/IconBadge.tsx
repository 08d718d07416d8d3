import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 38 }: IconBadgeProps): ReactElement {
  const { background, accent } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
