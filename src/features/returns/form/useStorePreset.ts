import { useServices } from '@/services/ServicesContext';
import type { StorePreset } from '@/services/storePreset';

export function useStorePreset(storeId: string | null): StorePreset | null {
  return useServices().storePresets.find((preset) => preset.id === storeId) ?? null;
}
