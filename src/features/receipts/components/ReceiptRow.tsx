import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { createThemedStyles } from '@/theme/useTheme';

import { useReceiptUri } from '../useReceipt';

interface ReceiptRowProps {
  item: ReturnItem;
  onAdd(): void;
  onView(): void;
}

export function ReceiptRow({ item, onAdd, onView }: ReceiptRowProps): ReactElement {
  const styles = useStyles();
  const uri = useReceiptUri(item);
  const hasRecord = item.receiptPhotoPath !== null;
  return (
    <ListGroup>
      {!hasRecord && (
        <ListRow
          icon="receipt-text-outline"
          title="Add receipt"
          subtitle="We’ll read the store and date for you"
          onPress={onAdd}
        />
      )}
      {hasRecord && uri === null && (
        <ListRow
          icon={<IconBadge icon="image-off-outline" tone="danger" />}
          title="Receipt photo is missing"
          subtitle="It’s no longer on this phone"
          onPress={onView}
        />
      )}
      {uri !== null && (
        <ListRow
          icon={
            <Image
              source={{ uri }}
              resizeMethod="resize"
              accessibilityIgnoresInvertColors
              style={styles.thumbnail}
            />
          }
          title="Receipt"
          subtitle="Tap to show it full screen"
          onPress={onView}
        />
      )}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: 48,
    height: 56,
    marginVertical: 10,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
}));
