import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { useStoredData } from '@/features/storage/useStoredData';
import { formatCount } from '@/lib/text';

export function CorruptDataBanner(): ReactElement | null {
  const { corruptItemIds, hasCorruptSettings } = useStoredData();
  const [isDismissed, setIsDismissed] = useState(false);
  const sentences = [
    corruptItemIds.length > 0 &&
      `${formatCount(corruptItemIds.length, 'saved return')} couldn’t be read. Nothing was deleted, and importing a backup can repair it.`,
    hasCorruptSettings && 'Your settings couldn’t be read, so the defaults are in use.',
  ].filter(Boolean);
  if (isDismissed || sentences.length === 0) return null;
  return (
    <Banner
      tone="danger"
      message={sentences.join(' ')}
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}
