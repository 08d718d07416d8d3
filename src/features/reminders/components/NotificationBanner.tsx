import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { showErrorToast } from '@/components/Toast';
import { useActionMutation } from '@/features/storage/useActionMutation';

import { useNotificationSync } from './NotificationSyncProvider';

/** Says why reminders will not arrive; renders nothing when they will. */
export function NotificationBanner({
  blockedMessage,
}: {
  blockedMessage: string;
}): ReactElement | null {
  const { status, requestSync } = useNotificationSync();
  const opening = useActionMutation(
    'openNotificationSettings',
    ({ scheduler }) => scheduler.openSettings(),
    {
      onError: () => showErrorToast('Couldn’t open your phone’s settings.'),
    },
  );
  if (status === 'ok') return null;
  return status === 'blocked' ? (
    <Banner
      tone="danger"
      icon="bell-off-outline"
      message={blockedMessage}
      action={{ label: 'Turn on', onPress: () => opening.mutate() }}
    />
  ) : (
    <Banner
      tone="danger"
      icon="bell-alert-outline"
      message="Some reminders couldn’t be updated."
      action={{ label: 'Retry', onPress: requestSync }}
    />
  );
}
