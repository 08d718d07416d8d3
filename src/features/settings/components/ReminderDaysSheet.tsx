import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { InfoRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { MAX_REMINDER_DAY } from '@/features/storage/settingsSchema';
import { useActionMutation } from '@/features/storage/useActionMutation';

import { addReminderDay, describeReminderDays } from '../reminderDays';
import { updateSettings } from '../settingsActions';
import { SETTINGS_FAILED_MESSAGE } from '../useUpdateSettings';

interface ReminderDaysSheetProps {
  initialDays: number[];
  onClose(): void;
}

export function ReminderDaysSheet({ initialDays, onClose }: ReminderDaysSheetProps): ReactElement {
  const [days, setDays] = useState(initialDays);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const saving = useActionMutation('updateSettings', updateSettings, { onSuccess: onClose });

  /** Returns the new list, or undefined after showing why the typed day is invalid. */
  function addTypedDay(): number[] | undefined {
    const { value: newDays, error: dayError } = addReminderDay(days, text);
    setError(dayError);
    if (newDays) {
      setDays(newDays);
      setText('');
    }
    return newDays;
  }

  function removeDay(removedDay: number): void {
    setDays(days.filter((day) => day !== removedDay));
    setError(undefined);
  }

  function saveDays(): void {
    const reminderDays = text.trim() === '' ? days : addTypedDay();
    if (reminderDays?.length === 0) setError('Add at least one reminder');
    else if (reminderDays) saving.mutate({ reminderDays });
  }

  return (
    <Sheet
      title="Reminder days"
      hasChanges={text !== '' || days.join() !== initialDays.join()}
      error={saving.isError ? SETTINGS_FAILED_MESSAGE : undefined}
      onClose={onClose}
      footer={<Button label="Save" isBusy={saving.isPending} onPress={saveDays} />}
    >
      <TextField
        label="Days before the deadline"
        placeholder={`1 to ${MAX_REMINDER_DAY}`}
        inputMode="numeric"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={addTypedDay}
        accessory={<Button label="Add" variant="tinted" isSmall onPress={addTypedDay} />}
      />
      {days.length > 0 && (
        <ListGroup>
          {days.map((day) => (
            <InfoRow
              key={day}
              icon="bell-outline"
              title={describeReminderDays([day])}
              accessory={
                <IconButton
                  icon="minus-circle-outline"
                  color="danger"
                  label={`Remove ${describeReminderDays([day])}`}
                  isPlain
                  onPress={() => removeDay(day)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
