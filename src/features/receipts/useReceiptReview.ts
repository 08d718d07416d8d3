import { useState } from 'react';

import { resolveStore } from '@/features/returns/form/draft';
import { useStorePreset } from '@/features/returns/form/useStorePreset';
import type { ReturnFields } from '@/features/returns/returnActions';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useLocale, useServices } from '@/services/ServicesContext';

import { type ReceiptSuggestion, useReceiptSuggestionQuery } from './useReceipt';

export interface ReceiptReview {
  status: 'reading' | 'found' | 'nothingFound' | 'failed';
  suggestion: ReceiptSuggestion | undefined;
  /** The suggestions with the user's corrections: what accepting would write. */
  changes: Partial<ReturnFields>;
  edit(fields: Partial<ReturnFields>): void;
  clearEdits(): void;
}

export function useReceiptReview(item: ReturnItem): ReceiptReview {
  const { storePresets: presets } = useServices();
  const locale = useLocale();
  const currentStore = useStorePreset(item.storeId);
  const { data: suggestion, isError } = useReceiptSuggestionQuery(item);
  const [edits, setEdits] = useState<Partial<ReturnFields>>({});

  const suggestedFields: Partial<ReturnFields> = {};
  if (suggestion?.purchaseDate) suggestedFields.purchaseDate = suggestion.purchaseDate;
  if (suggestion?.storeName) {
    suggestedFields.storeName = suggestion.storeName;
    suggestedFields.storeId =
      resolveStore(suggestion.storeName, currentStore, { presets, locale })?.id ?? null;
  }

  function getStatus(): ReceiptReview['status'] {
    if (isError) return 'failed';
    if (!suggestion) return 'reading';
    return Object.keys(suggestedFields).length > 0 ? 'found' : 'nothingFound';
  }

  return {
    status: getStatus(),
    suggestion,
    changes: { ...suggestedFields, ...edits },
    edit: (fields) => setEdits((previousEdits) => ({ ...previousEdits, ...fields })),
    clearEdits: () => setEdits({}),
  };
}
