import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/Chip';
import { DatePicker } from '@/components/DatePicker';
import { Sheet } from '@/components/Sheet';
import { MIN_PURCHASE_DATE } from '@/features/storage/returnItemSchema';
import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/services/ClockProvider';

const SHORTCUTS = [
  { text: 'Today', dayOffset: 0 },
  { text: 'Yesterday', dayOffset: -1 },
  { text: 'A week ago', dayOffset: -7 },
];

interface PurchaseDateSheetProps {
  value: CalendarDate;
  error?: string;
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

export function PurchaseDateSheet({
  value,
  error,
  onSelect,
  onClose,
}: PurchaseDateSheetProps): ReactElement {
  const today = useToday();
  return (
    <Sheet title="Purchase date" error={error} onClose={onClose}>
      <ChipGroup label="Recent dates">
        {SHORTCUTS.map(({ text, dayOffset }) => {
          const date = addCalendarDays(today, dayOffset);
          return (
            <Chip
              key={text}
              text={text}
              isSelected={date === value}
              onPress={() => onSelect(date)}
            />
          );
        })}
      </ChipGroup>
      <DatePicker
        value={value}
        initialDate={value}
        minDate={MIN_PURCHASE_DATE}
        maxDate={today}
        onChange={onSelect}
      />
    </Sheet>
  );
}
