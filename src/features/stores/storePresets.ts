import type { StorePreset } from '@/services/storePreset';

import presetTable from './storePresetTable.json';

// A JSON import widens `countsFrom` to string; storePresets.test.ts validates every entry.
export const STORE_PRESETS = presetTable as readonly StorePreset[];
