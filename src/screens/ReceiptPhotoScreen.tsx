import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { LightStatusBar } from '@/components/LightStatusBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { PhotoSourceSheet } from '@/features/receipts/components/PhotoSourceSheet';
import { RemoveReceiptDialog } from '@/features/receipts/components/RemoveReceiptDialog';
import { ZoomableImage } from '@/features/receipts/components/ZoomableImage';
import { useReceiptUri } from '@/features/receipts/useReceipt';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { type ItemScreenProps, withReturnItem } from './withReturnItem';

function ReceiptPhoto({ item, navigation }: ItemScreenProps<'ReceiptPhoto'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const uri = useReceiptUri(item);
  const [overlay, setOverlay] = useState<'replace' | 'remove' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <ScreenHeader title="Receipt" titleColor="onViewer" exit="close" onExit={navigation.goBack} />
      {uri === null ? (
        <View style={styles.missing}>
          <IconBadge icon="image-off-outline" tone="neutral" size={88} />
          <Text color="onViewer" isCentered>
            This photo is no longer on your phone. Replace it with a new one, or remove it.
          </Text>
        </View>
      ) : (
        <ZoomableImage uri={uri} label="Receipt photo" />
      )}
      <View style={styles.actions}>
        <Button
          label="Replace"
          icon="camera-retake-outline"
          variant="inverse"
          onPress={() => setOverlay('replace')}
          style={styles.action}
        />
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="inverse"
          onPress={() => setOverlay('remove')}
          style={styles.action}
        />
      </View>
      {overlay === 'replace' && (
        <PhotoSourceSheet
          item={item}
          onAttached={() => navigation.replace('ReceiptReview', { itemId: item.id })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'remove' && (
        <RemoveReceiptDialog
          itemId={item.id}
          onRemoved={navigation.goBack}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

export const ReceiptPhotoScreen = withReturnItem(ReceiptPhoto);

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.viewer },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: 48,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: { flexGrow: 1 },
}));
