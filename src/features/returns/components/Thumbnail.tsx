import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { truncateText } from '@/lib/text';
import { radius, size as sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useProductImageUri } from '../useProductImage';

interface ThumbnailProps {
  uri: string | null;
  storeName: string;
  size?: number;
}

/** A product photo on a white tile, or the store's initial on a tint. */
export function Thumbnail({
  uri,
  storeName,
  size = sizes.thumbnail,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const tileStyle = [styles.tile, { width: size, height: size }];
  if (uri !== null && uri !== undecodableUri) {
    return (
      <View aria-hidden style={[tileStyle, styles.photoTile]}>
        <Image
          testID="product-image"
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setUndecodableUri(uri)}
          style={styles.photo}
        />
      </View>
    );
  }
  const initial = truncateText(storeName.trim(), 1).toUpperCase();
  return (
    <View aria-hidden style={tileStyle}>
      {initial === '' ? (
        <Icon name="shopping-outline" size={26} color="primary" />
      ) : (
        <Text variant="heading" color="primary">
          {initial}
        </Text>
      )}
    </View>
  );
}

export function ReturnThumbnail({ item, size }: { item: ReturnItem; size?: number }): ReactElement {
  return <Thumbnail uri={useProductImageUri(item.id)} storeName={item.storeName} size={size} />;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.primarySurface,
  },
  photoTile: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.photoTile,
  },
  photo: { width: '100%', height: '100%', borderRadius: radius.tile - spacing.xs },
}));
