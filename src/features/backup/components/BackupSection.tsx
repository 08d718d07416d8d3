import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useStoredData } from '@/features/storage/useStoredData';

import { useImportFlow } from '../useImportFlow';
import { BackupSheet } from './BackupSheet';

export function BackupSection(): ReactElement {
  const { items } = useStoredData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const importFlow = useImportFlow();

  function startBackup(): void {
    if (items.length > 0) setIsSheetOpen(true);
    else showToast({ message: 'Nothing to back up yet. Add a return first.', icon: 'information' });
  }

  return (
    <>
      <ListGroup title="Backup">
        <ListRow
          icon="tray-arrow-up"
          title="Back up to a file"
          subtitle="Photos aren’t included"
          onPress={startBackup}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Import from a file"
          subtitle="Merges with your list"
          isBusy={importFlow.isBusy}
          onPress={importFlow.start}
        />
      </ListGroup>
      {isSheetOpen && <BackupSheet onClose={() => setIsSheetOpen(false)} />}
      {importFlow.dialog && <Dialog {...importFlow.dialog} />}
    </>
  );
}
