import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueRowProps {
  label: string;
  /** Null shows "Add" in place of the value. */
  value: string | null;
  onPress(): void;
}

export function ValueRow({ label, value, onPress }: ValueRowProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={`${label}, ${value ?? 'not set'}`}
      accessibilityHint="Edit"
      onPress={onPress}
      style={styles.row}
    >
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="bodyMedium"
        color={value === null ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.value}
      >
        {value ?? 'Add'}
      </Text>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: spacing.xs,
  },
  label: { maxWidth: '45%', marginRight: spacing.lg },
  value: { flex: 1, textAlign: 'right' },
});
