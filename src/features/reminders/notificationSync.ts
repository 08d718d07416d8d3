import type { ActionContext } from '@/features/storage/actionContext';
import { createSerialQueue } from '@/lib/serialQueue';

import { syncNotifications, type SyncStatus } from './syncNotifications';

export interface NotificationSync {
  /** Queues one synchronization; requests made before it starts share it. Never rejects. */
  requestSync(): Promise<void>;
  /** Synchronizes after every write and on resume. Returns the function that stops it. */
  watchChanges(): () => void;
}

export function createNotificationSync(
  context: ActionContext,
  onStatus: (status: SyncStatus) => void,
): NotificationSync {
  const enqueue = createSerialQueue();
  let queuedSync: Promise<void> | null = null;

  function requestSync(): Promise<void> {
    queuedSync ??= enqueue(async () => {
      queuedSync = null;
      try {
        onStatus(await syncNotifications(context));
      } catch (error) {
        context.crashReporter.recordError(error, 'syncNotifications');
        onStatus('failed');
      }
    });
    return queuedSync;
  }

  function watchChanges(): () => void {
    const removeResumeListener = context.lifecycle.addResumeListener(requestSync);
    const removeCommitListener = context.repository.addCommitListener(({ origin }) => {
      if (origin === 'action') void requestSync();
    });
    return () => {
      removeResumeListener();
      removeCommitListener();
    };
  }

  return { requestSync, watchChanges };
}
