import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { size, spacing } from '@/theme/metrics';
import { useIsCompact } from '@/theme/useTheme';

import { ReturnThumbnail } from './Thumbnail';

// A longer title gets smaller type and then the full width, so the countdown stays in view.
const MEDIUM_TITLE_LENGTH = 28;
const LONG_TITLE_LENGTH = 60;

interface DetailHeadingProps {
  item: ReturnItem;
  onEditTitle(): void;
}

export function DetailHeading({ item, onEditTitle }: DetailHeadingProps): ReactElement {
  const { title, url } = item;
  const isCompact = useIsCompact();
  const opening = useActionMutation(
    'openProductPage',
    ({ links }, pageUrl: string) => links.openUrl(pageUrl),
    {
      onError: () => showErrorToast('Couldn’t open the product page.'),
    },
  );
  const shortTitleVariant = isCompact || title.length > MEDIUM_TITLE_LENGTH ? 'title' : 'heading';
  const isLongTitle = title.length > (isCompact ? MEDIUM_TITLE_LENGTH : LONG_TITLE_LENGTH);
  const titleText = (
    <Text accessibilityRole="header" variant={isLongTitle ? 'cardTitle' : shortTitleVariant}>
      {title}
    </Text>
  );
  return (
    <>
      <View style={styles.heading}>
        <ReturnThumbnail item={item} size={isCompact ? size.touchTarget + spacing.sm : 76} />
        <View style={styles.text}>
          {!isLongTitle && titleText}
          {url !== null && (
            <Touchable
              role="link"
              label="Open product page"
              onPress={() => opening.mutate(url)}
              style={styles.link}
            >
              <Text variant="control" color="primary" style={styles.linkText}>
                Open product page
              </Text>
              <Icon name="open-in-new" size={15} color="primary" />
            </Touchable>
          )}
        </View>
        <IconButton
          icon="pencil-outline"
          label="Edit item name"
          color="textMuted"
          onPress={onEditTitle}
          isPlain
        />
      </View>
      {isLongTitle && titleText}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },

  text: { flex: 1, marginLeft: spacing.md },
  // The negative margins keep the 48 dp target from spreading the two lines apart.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: 14,
    marginTop: -10,
    marginBottom: -14,
  },
  linkText: { flexShrink: 1 },
});
