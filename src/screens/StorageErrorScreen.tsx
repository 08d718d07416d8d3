import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import { ListTitleBar } from '@/features/returns/components/ListTitleBar';

const TITLE = 'Couldn’t open your returns';

export function StorageErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Screen header={<ListTitleBar />}>
      <EmptyState
        artwork={<IconBadge icon="database-alert-outline" tone="danger" size={88} />}
        title={TITLE}
        message="Nothing was deleted. If it keeps happening, free up some space and update Keepby."
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
