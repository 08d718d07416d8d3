import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showErrorToast, showToast } from '@/components/Toast';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { useStoredData } from '@/features/storage/useStoredData';

import { exportReturns } from '../exportActions';

const EXPORT_ROWS = [
  { format: 'pdf', icon: 'file-document-outline', title: 'PDF' },
  { format: 'csv', icon: 'table', title: 'CSV spreadsheet' },
  { format: 'ics', icon: 'calendar-export-outline', title: 'Calendar file' },
] as const;

export function ExportSection({ onUpgrade }: { onUpgrade(): void }): ReactElement {
  const { isPro } = useStoredData().entitlement;
  const exporting = useActionMutation('exportReturns', exportReturns, {
    onSuccess(status, format) {
      if (status !== 'empty') return;
      const message =
        format === 'ics'
          ? 'No open returns to put in a calendar.'
          : 'Nothing to export yet. Add a return first.';
      showToast({ message, icon: 'information' });
    },
    onError: () => showErrorToast('Couldn’t export. Check your phone’s free space and try again.'),
  });
  return (
    <ListGroup title="Export">
      {EXPORT_ROWS.map(({ format, ...row }) => {
        const isBusy = exporting.isPending && exporting.variables === format;
        return (
          <ListRow
            key={format}
            {...row}
            subtitle={isBusy ? 'Preparing…' : undefined}
            isLocked={!isPro}
            isBusy={isBusy}
            isDisabled={exporting.isPending}
            onPress={isPro ? () => exporting.mutate(format) : onUpgrade}
          />
        );
      })}
    </ListGroup>
  );
}
