import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme/metrics';

export function ListTitleBar({ onOpenSettings }: { onOpenSettings?(): void }): ReactElement {
  return (
    <View style={styles.bar}>
      <BrandMark size={32} />
      <Text accessibilityRole="header" variant="heading" style={styles.name}>
        Keepby
      </Text>
      {onOpenSettings && (
        <IconButton icon="cog-outline" label="Settings" onPress={onOpenSettings} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
});
