import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAnnouncement } from '@/components/useAnnouncement';
import { PhotoSourceSheet } from '@/features/receipts/components/PhotoSourceSheet';
import { ReceiptPreview } from '@/features/receipts/components/ReceiptPreview';
import { ReceiptSuggestions } from '@/features/receipts/components/ReceiptSuggestions';
import { useReceiptReview } from '@/features/receipts/useReceiptReview';
import { updateReturn } from '@/features/returns/returnActions';
import { SAVE_FAILED_MESSAGE, useActionMutation } from '@/features/storage/useActionMutation';

import { type ItemScreenProps, withReturnItem } from './withReturnItem';

const STATUS_MESSAGES = {
  reading: 'Reading the receipt on your phone…',
  nothingFound: 'No store or date found. The photo is saved.',
  failed: 'Couldn’t read this receipt. The photo is saved.',
};

function ReceiptReview({ item, navigation }: ItemScreenProps<'ReceiptReview'>): ReactElement {
  const review = useReceiptReview(item);
  const [isRetaking, setIsRetaking] = useState(false);
  const accepting = useActionMutation('updateReturn', updateReturn);
  const hasChanges = Object.keys(review.changes).length > 0;
  useAnnouncement(review.status === 'found' ? 'Details found on this receipt' : undefined);

  function acceptChanges(): void {
    accepting.mutate({ itemId: item.id, fields: review.changes }, { onSuccess: navigation.goBack });
  }

  return (
    <Screen
      header={<ScreenHeader title="Receipt" exit="close" onExit={navigation.goBack} />}
      footer={
        <>
          {accepting.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
          {hasChanges && (
            <Button
              label="Use these details"
              isBusy={accepting.isPending}
              onPress={acceptChanges}
            />
          )}
          <Button
            label="Just keep the photo"
            variant={hasChanges || review.status === 'reading' ? 'text' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ReceiptPreview item={item} onRetake={() => setIsRetaking(true)} />
      {review.status !== 'found' && (
        <Banner isBusy={review.status === 'reading'} message={STATUS_MESSAGES[review.status]} />
      )}
      {review.status !== 'reading' && <ReceiptSuggestions item={item} review={review} />}
      {isRetaking && (
        <PhotoSourceSheet
          item={item}
          onAttached={review.clearEdits}
          onClose={() => setIsRetaking(false)}
        />
      )}
    </Screen>
  );
}

export const ReceiptReviewScreen = withReturnItem(ReceiptReview);
