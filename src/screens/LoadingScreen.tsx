import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/features/returns/components/ListSkeleton';
import { ListTitleBar } from '@/features/returns/components/ListTitleBar';

export function LoadingScreen(): ReactElement {
  return (
    <Screen header={<ListTitleBar />}>
      <ListSkeleton />
    </Screen>
  );
}
