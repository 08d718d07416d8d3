import { type ReactElement, useEffect } from 'react';

import { watchEntitlement } from '@/features/billing/entitlementActions';
import { NotificationSyncProvider } from '@/features/reminders/components/NotificationSyncProvider';
import { cleanUpFiles } from '@/features/storage/fileCleanup';
import { useActionContext } from '@/features/storage/useActionContext';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { useStoredData, useStoredDataQuery } from '@/features/storage/useStoredData';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LoadingScreen } from '@/screens/LoadingScreen';
import { StorageErrorScreen } from '@/screens/StorageErrorScreen';

/** The work that may start only after the stored data has been read. */
function BackgroundTasks(): null {
  const context = useActionContext();
  const { crashReportsEnabled } = useStoredData().settings;
  const { mutate: startFileCleanup } = useActionMutation('cleanUpFiles', cleanUpFiles);
  const { mutate: setCrashReportsEnabled } = useActionMutation(
    'setCrashReportsEnabled',
    ({ crashReporter }, isEnabled: boolean) => crashReporter.setEnabled(isEnabled),
  );

  useEffect(() => startFileCleanup(), [startFileCleanup]);
  useEffect(() => watchEntitlement(context), [context]);
  useEffect(
    () => setCrashReportsEnabled(crashReportsEnabled),
    [setCrashReportsEnabled, crashReportsEnabled],
  );
  return null;
}

export function AppContent(): ReactElement {
  const { status, refetch } = useStoredDataQuery();
  if (status === 'pending') return <LoadingScreen />;
  if (status === 'error') return <StorageErrorScreen onRetry={() => refetch()} />;
  return (
    <NotificationSyncProvider>
      <BackgroundTasks />
      <RootNavigator />
    </NotificationSyncProvider>
  );
}
