import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { DatePicker } from '@/components/DatePicker';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { MAX_WINDOW_DAYS } from '@/features/storage/returnItemSchema';
import { type CalendarDate, countDaysBetween } from '@/lib/calendarDate';
import { formatDate } from '@/lib/formatDate';
import { formatCount } from '@/lib/text';
import { useLocale } from '@/services/ServicesContext';
import type { StorePreset } from '@/services/storePreset';

import { DeadlinePreview } from '../components/DeadlinePreview';
import { getDeadline } from '../deadline';
import { parseWindowDays } from './fieldParsers';
import { StorePolicy, WindowChips } from './WindowChips';

const MODES = [
  { value: 'days', label: 'By days' },
  { value: 'date', label: 'By date' },
] as const;

interface WindowSheetProps {
  value: number | null;
  purchaseDate: CalendarDate;
  store: StorePreset | null;
  error?: string;
  /** `returnByDate` is set when the user chose a date instead of a number of days. */
  onSave(windowDays: number, returnByDate?: CalendarDate): void;
  onClose(): void;
}

/** Sets the window as a number of days or as the exact date that the store gave. */
export function WindowSheet({
  value,
  purchaseDate,
  store,
  error,
  onSave,
  onClose,
}: WindowSheetProps): ReactElement {
  const locale = useLocale();
  const initialText = value === null ? '' : String(value);
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('days');
  const [text, setText] = useState(initialText);
  const [showsError, setShowsError] = useState(false);
  const { value: windowDays, error: textError } = parseWindowDays(text);
  const deadline = windowDays === undefined ? null : getDeadline(purchaseDate, windowDays);

  function saveWindow(): void {
    setShowsError(true);
    if (windowDays === undefined) return;
    onSave(windowDays, mode === 'date' ? getDeadline(purchaseDate, windowDays) : undefined);
  }

  return (
    <Sheet
      title="Return window"
      hasChanges={text !== initialText}
      error={
        mode === 'date' && showsError && deadline === null
          ? 'Pick the last day to return it.'
          : error
      }
      onClose={onClose}
      footer={<Button label="Set window" onPress={saveWindow} />}
    >
      <SegmentedControl
        segments={MODES}
        value={mode}
        onChange={(newMode) => {
          Keyboard.dismiss();
          setMode(newMode);
        }}
      />
      {mode === 'days' ? (
        <>
          <TextField
            label="Days from purchase"
            placeholder={`1 to ${MAX_WINDOW_DAYS}`}
            inputMode="numeric"
            selectTextOnFocus
            value={text}
            error={showsError ? textError : undefined}
            onChangeText={setText}
            onSubmitEditing={saveWindow}
          />
          <WindowChips
            value={windowDays ?? null}
            store={store}
            onChange={(days) => setText(String(days))}
          />
          {store && <StorePolicy store={store} />}
        </>
      ) : (
        <DatePicker
          value={deadline}
          initialDate={deadline ?? purchaseDate}
          minDate={getDeadline(purchaseDate, 1)}
          maxDate={getDeadline(purchaseDate, MAX_WINDOW_DAYS)}
          onChange={(date) => setText(String(countDaysBetween(purchaseDate, date)))}
        />
      )}
      {windowDays !== undefined && (
        <DeadlinePreview
          purchaseDate={purchaseDate}
          windowDays={windowDays}
          note={`${formatCount(windowDays, 'day')} from ${formatDate(purchaseDate, locale, 'short')}`}
        />
      )}
    </Sheet>
  );
}
