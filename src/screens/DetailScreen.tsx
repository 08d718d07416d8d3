import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { RepeatTapGuard } from '@/components/RepeatTapGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PhotoSourceSheet } from '@/features/receipts/components/PhotoSourceSheet';
import { ReceiptRow } from '@/features/receipts/components/ReceiptRow';
import { NextReminderLine } from '@/features/reminders/components/NextReminderLine';
import { CountdownPanel } from '@/features/returns/components/CountdownPanel';
import { DeleteReturnDialog } from '@/features/returns/components/DeleteReturnDialog';
import { DetailHeading } from '@/features/returns/components/DetailHeading';
import { type EditableField, FieldEditor } from '@/features/returns/form/FieldEditor';
import { FieldRows } from '@/features/returns/form/FieldRows';

import { useToggleStatus } from '@/features/returns/useToggleStatus';
import { useUpdateReturn } from '@/features/returns/useUpdateReturn';
import { SAVE_FAILED_MESSAGE } from '@/features/storage/useActionMutation';

import { type ItemScreenProps, withReturnItem } from './withReturnItem';

function Detail({ item, navigation }: ItemScreenProps<'Detail'>): ReactElement {
  const itemId = item.id;
  const [overlay, setOverlay] = useState<EditableField | 'delete' | 'photoSource' | null>(null);
  const updating = useUpdateReturn(item, () => setOverlay(null));
  const toggleStatus = useToggleStatus(() => navigation.navigate('Paywall', { reason: 'limit' }));

  function closeOverlay(): void {
    setOverlay(null);
    updating.reset();
  }

  function renderOverlay(): ReactElement | null {
    if (overlay === null) return null;
    if (overlay === 'delete') {
      return (
        <DeleteReturnDialog item={item} onDeleted={navigation.goBack} onClose={closeOverlay} />
      );
    }
    if (overlay === 'photoSource') {
      return (
        <PhotoSourceSheet
          item={item}
          onAttached={() => navigation.navigate('ReceiptReview', { itemId })}
          onClose={closeOverlay}
        />
      );
    }
    return (
      <FieldEditor
        field={overlay}
        fields={item}
        error={updating.isError ? SAVE_FAILED_MESSAGE : undefined}
        onSave={(fields) => updating.mutate({ itemId, fields })}
        onClose={closeOverlay}
      />
    );
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete"
      color="danger"
      onPress={() => setOverlay('delete')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader exit="back" onExit={navigation.goBack} action={deleteButton} />}
      footer={
        <RepeatTapGuard trigger={`${item.status} ${overlay}`}>
          {item.status === 'open' ? (
            <Button label="Mark done" icon="check" onPress={() => toggleStatus(item)} />
          ) : (
            <Button
              label="Reopen"
              icon="restore"
              variant="tinted"
              onPress={() => toggleStatus(item)}
            />
          )}
        </RepeatTapGuard>
      }
    >
      <DetailHeading item={item} onEditTitle={() => setOverlay('title')} />
      <CountdownPanel item={item} reminderLine={<NextReminderLine item={item} />} />
      <FieldRows fields={item} onEdit={setOverlay} />
      <ReceiptRow
        item={item}
        onAdd={() => setOverlay('photoSource')}
        onView={() => navigation.navigate('ReceiptPhoto', { itemId })}
      />
      {renderOverlay()}
    </Screen>
  );
}

export const DetailScreen = withReturnItem(Detail);
