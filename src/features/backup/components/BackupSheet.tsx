import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { useStoredData } from '@/features/storage/useStoredData';
import { formatCount } from '@/lib/text';

import { exportBackup } from '../backupActions';

const DESTINATIONS = [
  {
    destination: 'save',
    icon: 'content-save-outline',
    title: 'Save to files',
    subtitle: 'Choose where to keep it',
  },
  {
    destination: 'share',
    icon: 'export-variant',
    title: 'Share',
    subtitle: 'Send it to another app or phone',
  },
] as const;

/** Android's share sheet may offer no way to save a file, so the save dialog is offered too. */
export function BackupSheet({ onClose }: { onClose(): void }): ReactElement {
  const itemCount = useStoredData().items.length;
  const exporting = useActionMutation('exportBackup', exportBackup, {
    onSuccess(status) {
      if (status !== 'cancelled') onClose();
      if (status === 'saved') showToast({ message: 'Backup saved' });
    },
  });
  return (
    <Sheet
      title="Back up to a file"
      error={
        exporting.isError
          ? 'Couldn’t make the backup. Check your phone’s free space and try again.'
          : undefined
      }
      onClose={onClose}
    >
      <Banner
        message={`The file holds your ${formatCount(itemCount, 'return')} and your settings. Receipt photos stay on this phone.`}
      />
      <ListGroup>
        {DESTINATIONS.map(({ destination, ...row }) => (
          <ListRow
            key={destination}
            {...row}
            isBusy={exporting.isPending && exporting.variables === destination}
            isDisabled={exporting.isPending}
            onPress={() => exporting.mutate(destination)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
