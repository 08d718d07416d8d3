import type { ReactElement } from 'react';

import { Dialog } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useActionMutation } from '@/features/storage/useActionMutation';

import { shortenTitle } from '../describeReturn';
import { deleteReturn } from '../returnActions';

interface DeleteReturnDialogProps {
  item: ReturnItem;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteReturnDialog({
  item,
  onDeleted,
  onClose,
}: DeleteReturnDialogProps): ReactElement {
  const deletion = useActionMutation('deleteReturn', deleteReturn, {
    onSuccess() {
      onDeleted();
      showToast({ message: 'Return deleted', icon: 'trash-can-outline' });
    },
  });
  const attachments =
    item.receiptPhotoPath === null ? 'its reminders' : 'its reminders and receipt photo';
  return (
    <Dialog
      icon="trash-can-outline"
      tone="danger"
      title="Delete this return?"
      message={`“${shortenTitle(item.title)}” will be removed, along with ${attachments}. This can’t be undone.`}
      notice={deletion.isError ? 'Couldn’t delete. Your list hasn’t changed.' : undefined}
      actions={[
        {
          label: 'Delete',
          variant: 'danger',
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate(item.id),
        },
      ]}
      closeLabel="Cancel"
      onClose={onClose}
    />
  );
}
