import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useActionContext } from '@/features/storage/useActionContext';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { useClockReading, useToday } from '@/services/ClockProvider';

import { createNotificationSync } from '../notificationSync';
import type { SyncStatus } from '../syncNotifications';

interface SyncState {
  status: SyncStatus;
  requestSync(): Promise<void>;
}

const SyncContext = createContext<SyncState | null>(null);
SyncContext.displayName = 'SyncContext';

export function NotificationSyncProvider({ children }: { children: ReactNode }): ReactElement {
  const context = useActionContext();
  const [status, setStatus] = useState<SyncStatus>('ok');
  const [{ requestSync, watchChanges }] = useState(() =>
    createNotificationSync(context, setStatus),
  );
  const today = useToday();
  const { timeZone } = useClockReading();

  useEffect(() => watchChanges(), [watchChanges]);
  // Runs at launch, at midnight and after a time-zone change.
  useEffect(() => void requestSync(), [requestSync, today, timeZone]);

  const state = useMemo(() => ({ status, requestSync }), [status, requestSync]);
  return <SyncContext value={state}>{children}</SyncContext>;
}

export function useNotificationSync(): SyncState {
  return useRequiredContext(SyncContext);
}
