import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '@/theme/metrics';
import { useColors, useIsMinimalLayout } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

export interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  isBusy?: boolean;
  action?: LabeledAction;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-outline',
  isBusy = false,
  action,
}: BannerProps): ReactElement {
  const { background, accent } = TONES[tone];
  const backgroundColor = useColors()[background];
  const isStacked = useIsMinimalLayout();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor },
        action && (isStacked ? styles.stacked : styles.withAction),
      ]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={20} color={accent} />}
      <Text variant="captionMedium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button {...action} variant="text" isSmall style={isStacked && styles.stackedAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%', alignItems: 'flex-end' },
  withAction: { paddingRight: spacing.xs },
  message: { flex: 1, paddingVertical: 10 },
});
