import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';

export function LinkInstructions({ hasLinkText }: { hasLinkText: boolean }): ReactElement {
  return (
    <ListGroup title="How it works">
      <InfoRow
        icon="content-copy"
        title="Copy the product’s link"
        subtitle="From the store’s app or website"
      />
      <InfoRow
        icon="auto-fix"
        title={hasLinkText ? 'Tap Continue' : 'Paste it here'}
        subtitle="We fill in the item, price and window"
      />
      <InfoRow
        icon="bell-outline"
        title="Save"
        subtitle="You’ll get reminders before the deadline"
      />
    </ListGroup>
  );
}
