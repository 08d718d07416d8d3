import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { Text } from './Text';

interface SectionLabelProps {
  text: string;
  color?: ColorName;
}

export function SectionLabel({ text, color = 'textMuted' }: SectionLabelProps): ReactElement {
  return (
    <Text accessibilityRole="header" variant="sectionLabel" color={color} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.sm, paddingHorizontal: spacing.xs },
});
