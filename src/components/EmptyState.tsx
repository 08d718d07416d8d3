import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  artwork: ReactElement;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ artwork, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden>{artwork}</View>
      <Text accessibilityRole="header" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  title: { maxWidth: 310, marginTop: spacing.xl, marginBottom: spacing.sm },
  message: { maxWidth: 310 },
  action: { minWidth: 220, marginTop: spacing.xl },
});
