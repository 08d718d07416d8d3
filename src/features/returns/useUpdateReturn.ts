import type { UseMutationResult } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/Toast';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { SAVE_FAILED_MESSAGE, useActionMutation } from '@/features/storage/useActionMutation';
import { formatCount } from '@/lib/text';
import { useServices } from '@/services/ServicesContext';

import { type ReturnUpdate, updateReturn } from './returnActions';

/** Saves an edit of `item`. A new store does not change the window, so its window is offered. */
export function useUpdateReturn(
  item: ReturnItem,
  onSaved: () => void,
): UseMutationResult<void, Error, ReturnUpdate> {
  const { storePresets } = useServices();
  const windowUpdate = useActionMutation('updateReturn', updateReturn, {
    onError: () => showErrorToast(SAVE_FAILED_MESSAGE),
  });
  return useActionMutation('updateReturn', updateReturn, {
    onSuccess(_result, { itemId, fields }) {
      onSaved();
      const store = storePresets.find((preset) => preset.id === fields.storeId);
      if (!store || store.windowDays === item.windowDays) return;
      const { name, windowDays } = store;
      showToast({
        message: `${name} usually allows ${formatCount(windowDays, 'day')}`,
        icon: 'information',
        action: {
          label: 'Apply',
          onPress: () => windowUpdate.mutate({ itemId, fields: { windowDays } }),
        },
      });
    },
  });
}
