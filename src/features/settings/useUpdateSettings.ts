import { showErrorToast } from '@/components/Toast';
import type { Settings } from '@/features/storage/settingsSchema';
import { useActionMutation } from '@/features/storage/useActionMutation';

import { updateSettings } from './settingsActions';

export const SETTINGS_FAILED_MESSAGE = 'Couldn’t save. Your settings haven’t changed.';

/** Returns a function that saves settings and shows a toast when that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useActionMutation('updateSettings', updateSettings, {
    onError: () => showErrorToast(SETTINGS_FAILED_MESSAGE),
  }).mutate;
}
