import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import { MAX_REMINDER_DAY, MAX_REMINDER_DAY_COUNT } from '@/features/storage/settingsSchema';

export function ProBenefits(): ReactElement {
  return (
    <ListGroup>
      <InfoRow
        icon="infinity"
        title="Unlimited returns"
        subtitle="Room for the whole holiday haul"
      />
      <InfoRow
        icon="calendar-clock-outline"
        title="Your own reminder days"
        subtitle={`Up to ${MAX_REMINDER_DAY_COUNT}, from 1 to ${MAX_REMINDER_DAY} days ahead`}
      />
      <InfoRow
        icon="export-variant"
        title="PDF, CSV and calendar export"
        subtitle="Take your deadlines anywhere"
      />
    </ListGroup>
  );
}
