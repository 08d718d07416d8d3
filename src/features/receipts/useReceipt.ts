import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getReceiptFile } from '@/features/storage/filePaths';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useToday } from '@/services/ClockProvider';
import { useLocale, useServices } from '@/services/ServicesContext';

import { type OcrSuggestion, parseReceipt } from './parseReceipt';

export type ReceiptSuggestion = Omit<OcrSuggestion, 'rawText'>;

/** Returns the photo's URI, or null when the item has no photo or its file is missing. */
export function useReceiptUri(item: ReturnItem): string | null {
  const { files } = useServices();
  const file = getReceiptFile(item);
  const { data: hasFile } = useQuery({
    queryKey: ['hasReceiptFile', file?.path],
    queryFn: async () => file !== null && files.hasFile(file),
    gcTime: 0,
  });
  return file && hasFile !== false ? files.getUri(file) : null;
}

/** Recognizes the item's photo. The recognized text is not kept. */
export function useReceiptSuggestionQuery(item: ReturnItem): UseQueryResult<ReceiptSuggestion> {
  const { ocr, storePresets: presets } = useServices();
  const today = useToday();
  const locale = useLocale();
  return useQuery({
    queryKey: ['recognizeReceipt', item.receiptPhotoPath],
    async queryFn() {
      const file = getReceiptFile(item);
      if (!file) throw new Error(`item ${item.id} has no valid receiptPhotoPath`);
      const { storeName, purchaseDate } = parseReceipt(await ocr.recognizeText(file), {
        today,
        locale,
        presets,
      });
      return { storeName, purchaseDate };
    },
    gcTime: 0,
  });
}
