import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';

import { useRestore } from '../useBilling';

export function RestoreSection(): ReactElement {
  const restore = useRestore(({ message, isOwned }) =>
    showToast({ message, icon: isOwned ? 'check-circle' : 'information' }),
  );
  return (
    <ListGroup title="Purchase">
      <ListRow
        icon="restore"
        title="Restore purchase"
        subtitle="If you bought Keepby Pro before"
        isBusy={restore.isPending}
        onPress={restore.start}
      />
    </ListGroup>
  );
}
