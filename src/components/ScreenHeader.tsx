import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { size, spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  titleColor?: ColorName;
  /** `close` suits a screen that slides up; `back` one that slides in from the side. */
  exit: 'back' | 'close';
  onExit(): void;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  titleColor,
  exit,
  onExit,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {exit === 'back' ? (
        <IconButton icon="chevron-left" label="Back" onPress={onExit} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onExit} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text accessibilityRole="header" variant="title" color={titleColor} isCentered>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  title: { flex: 1 },
  action: { width: size.touchTarget },
});
