import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

export function PrivacySheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Your privacy" onClose={onClose}>
      <ListGroup>
        <InfoRow
          icon="cellphone-lock"
          title="Everything stays on this phone"
          subtitle="No account, ads, tracking or analytics. Your returns, photos and pictures are left out of iCloud and Android cloud backup, and receipt photos lose their location."
        />
        <InfoRow
          icon="link-variant"
          title="Only stores are contacted"
          subtitle="When you paste a link, your phone asks the store for that page and its picture, without cookies. Importing a backup fetches the pictures again. Nothing goes to us."
        />
        <InfoRow
          icon="text-recognition"
          title="Receipts are read on this phone"
          subtitle="Text recognition uses Google’s ML Kit, which sends Google its own technical and usage data, but not your photos. The crash-report switch doesn’t cover this."
        />
        <InfoRow
          icon="bug-outline"
          title="Crash reports are yours to share"
          subtitle="They go in a short log on this phone, with no links, item names or receipt text. Turning them off deletes the log."
        />
      </ListGroup>
    </Sheet>
  );
}
