import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useReceiptUri } from '../useReceipt';

const WINDOW_HEIGHT_FRACTION = 0.26;

export function ReceiptPreview({
  item,
  onRetake,
}: {
  item: ReturnItem;
  onRetake(): void;
}): ReactElement {
  const styles = useStyles();
  const uri = useReceiptUri(item);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.frame, { height }]}>
      {uri !== null && (
        <>
          <Image
            source={{ uri }}
            blurRadius={24}
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            style={styles.backdrop}
          />
          <Image
            accessible
            accessibilityLabel="Receipt photo"
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            style={styles.photo}
          />
        </>
      )}
      <Button
        label="Retake"
        icon="camera-retake-outline"
        variant="inverse"
        isSmall
        onPress={onRetake}
        style={styles.retake}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colors.viewer },
  backdrop: { position: 'absolute', top: -60, right: -60, bottom: -60, left: -60, opacity: 0.55 },
  photo: { flex: 1 },
  retake: { position: 'absolute', right: spacing.md, bottom: 6 },
}));
