import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow, ToggleRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { DeadlinePreview } from '@/features/returns/components/DeadlinePreview';
import { getDeadline } from '@/features/returns/deadline';
import { FieldEditor } from '@/features/returns/form/FieldEditor';
import { useStorePreset } from '@/features/returns/form/useStorePreset';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { countDaysBetween } from '@/lib/calendarDate';
import { formatDate } from '@/lib/formatDate';
import { formatCount } from '@/lib/text';
import { useLocale } from '@/services/ServicesContext';

import type { ReceiptReview } from '../useReceiptReview';

function describeChange(
  label: string,
  isFound: boolean,
  oldValue: string,
  newValue: string,
): string {
  if (newValue !== oldValue) return oldValue === '' ? label : `${label} · was ${oldValue}`;
  return `${label} · ${isFound ? 'same as before' : 'not found'}`;
}

function describeShift(dayCount: number): string {
  if (dayCount === 0) return 'Same deadline as before';
  return `${formatCount(Math.abs(dayCount), 'day')} ${dayCount < 0 ? 'earlier' : 'later'} than before`;
}

export function ReceiptSuggestions({
  item,
  review,
}: {
  item: ReturnItem;
  review: ReceiptReview;
}): ReactElement {
  const locale = useLocale();
  const [editedField, setEditedField] = useState<'store' | 'purchaseDate' | null>(null);
  const fields = { ...item, ...review.changes };
  const store = useStorePreset(fields.storeId);
  const formatPurchaseDate = (date: string): string => formatDate(date, locale, 'shortWithYear');
  const deadlineShift = countDaysBetween(
    item.deadline,
    getDeadline(fields.purchaseDate, fields.windowDays),
  );
  const editLabel = (
    <Text variant="bodyStrong" color="primary">
      Edit
    </Text>
  );

  return (
    <>
      <ListGroup title={review.status === 'found' ? 'Found on this receipt' : 'Check the details'}>
        <ListRow
          icon="storefront-outline"
          title={fields.storeName || 'No store'}
          subtitle={describeChange(
            'Store',
            Boolean(review.suggestion?.storeName),
            item.storeName,
            fields.storeName,
          )}
          accessory={editLabel}
          onPress={() => setEditedField('store')}
        />
        <ListRow
          icon="calendar-blank-outline"
          title={formatPurchaseDate(fields.purchaseDate)}
          subtitle={describeChange(
            'Purchase date',
            Boolean(review.suggestion?.purchaseDate),
            formatPurchaseDate(item.purchaseDate),
            formatPurchaseDate(fields.purchaseDate),
          )}
          accessory={editLabel}
          onPress={() => setEditedField('purchaseDate')}
        />
        {store && store.id !== item.storeId && store.windowDays !== item.windowDays && (
          <ToggleRow
            icon="timer-sand"
            title={`Change window to ${formatCount(store.windowDays, 'day')}`}
            subtitle={`Usual at ${store.name} · was ${item.windowDays}`}
            isOn={fields.windowDays === store.windowDays}
            onChange={(isOn) =>
              review.edit({ windowDays: isOn ? store.windowDays : item.windowDays })
            }
          />
        )}
      </ListGroup>
      <DeadlinePreview
        purchaseDate={fields.purchaseDate}
        windowDays={fields.windowDays}
        note={describeShift(deadlineShift)}
      />
      {editedField !== null && (
        <FieldEditor
          field={editedField}
          fields={fields}
          onSave={(changedFields) => {
            // An accepted window belongs to the store that offered it.
            review.edit(
              'storeId' in changedFields
                ? { ...changedFields, windowDays: item.windowDays }
                : changedFields,
            );
            setEditedField(null);
          }}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
