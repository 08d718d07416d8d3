import type { ReactElement } from 'react';

import { Dialog } from '@/components/Dialog';
import { SAVE_FAILED_MESSAGE, useActionMutation } from '@/features/storage/useActionMutation';

import { setReceiptPhoto } from '../receiptActions';

interface RemoveReceiptDialogProps {
  itemId: string;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveReceiptDialog({
  itemId,
  onRemoved,
  onClose,
}: RemoveReceiptDialogProps): ReactElement {
  const removal = useActionMutation('removeReceipt', setReceiptPhoto, { onSuccess: onRemoved });
  return (
    <Dialog
      icon="image-remove-outline"
      tone="danger"
      title="Remove this receipt?"
      message="The photo will be deleted from Keepby. The return stays on your list."
      notice={removal.isError ? SAVE_FAILED_MESSAGE : undefined}
      actions={[
        {
          label: 'Remove receipt',
          variant: 'danger',
          isBusy: removal.isPending,
          onPress: () => removal.mutate({ itemId, photo: null }),
        },
      ]}
      closeLabel="Cancel"
      onClose={onClose}
    />
  );
}
