import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/text';
import type { StorePreset } from '@/services/storePreset';
import { spacing } from '@/theme/metrics';

const COMMON_WINDOW_DAYS = [14, 30, 60, 90];

interface WindowChipsProps {
  value: number | null;
  store: StorePreset | null;
  onChange(windowDays: number): void;
  /** Adds the Custom chip. */
  onChooseCustom?(): void;
}

/** The store's window first, then the common ones. */
export function WindowChips({
  value,
  store,
  onChange,
  onChooseCustom,
}: WindowChipsProps): ReactElement {
  const options = Array.from(
    new Set(store ? [store.windowDays, ...COMMON_WINDOW_DAYS] : COMMON_WINDOW_DAYS),
  );
  const isCustom = value !== null && !options.includes(value);
  // Only one chip spells out the unit, so that the row fits on one line.
  const optionWithUnit = value === null || (isCustom && !onChooseCustom) ? options[0] : value;
  return (
    <ChipGroup label="Return window">
      {options.map((windowDays) => (
        <Chip
          key={windowDays}
          text={windowDays === optionWithUnit ? formatCount(windowDays, 'day') : String(windowDays)}
          label={formatCount(windowDays, 'day')}
          isSelected={windowDays === value}
          onPress={() => onChange(windowDays)}
        />
      ))}
      {onChooseCustom && (
        <Chip
          text={isCustom ? formatCount(value, 'day') : 'Custom'}
          label={isCustom ? `Custom, ${formatCount(value, 'day')}` : 'Custom'}
          isSelected={isCustom}
          onPress={onChooseCustom}
        />
      )}
    </ChipGroup>
  );
}

export function StorePolicy({ store }: { store: StorePreset }): ReactElement {
  const { name, windowDays, countsFrom = 'purchase', exception } = store;
  return (
    <Text variant="caption" color="textMuted" style={styles.policy}>
      {`${name} usually allows ${formatCount(windowDays, 'day')} from ${countsFrom}.`}
      {exception ? ` ${exception}.` : ''}
    </Text>
  );
}

const styles = StyleSheet.create({ policy: { paddingHorizontal: spacing.xs } });
