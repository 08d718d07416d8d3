import { useCallback } from 'react';

import { showErrorToast, showToast } from '@/components/Toast';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { SAVE_FAILED_MESSAGE, useActionMutation } from '@/features/storage/useActionMutation';

import { shortenTitle } from './describeReturn';
import { FreeLimitError } from './freeLimit';
import { setReturnStatus } from './returnActions';

/**
 * Returns a stable function that marks an open item done, with Undo, or reopens a done one.
 * Its promise resolves after the outcome has been shown, also when the write failed.
 */
export function useToggleStatus(onFreeLimit: () => void): (item: ReturnItem) => Promise<void> {
  const { mutateAsync } = useActionMutation('setReturnStatus', setReturnStatus);
  return useCallback(
    async (item) => {
      async function setStatus(status: ReturnItem['status']): Promise<void> {
        try {
          await mutateAsync({ itemId: item.id, status });
        } catch (error) {
          if (error instanceof FreeLimitError) onFreeLimit();
          else showErrorToast(SAVE_FAILED_MESSAGE);
          return;
        }
        const title = shortenTitle(item.title);
        if (status === 'open') showToast({ message: `${title} reopened`, icon: 'restore' });
        else {
          const action = { label: 'Undo', onPress: () => setStatus('open') };
          showToast({ message: `${title} marked done`, action });
        }
      }
      await setStatus(item.status === 'open' ? 'done' : 'open');
    },
    [mutateAsync, onFreeLimit],
  );
}
