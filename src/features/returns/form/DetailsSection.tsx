import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/Field';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDate, formatNearbyDate } from '@/lib/formatDate';
import { useToday } from '@/services/ClockProvider';
import { useLocale } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';
import { useIsCompact } from '@/theme/useTheme';

import { DeadlinePreview } from '../components/DeadlinePreview';
import { Thumbnail } from '../components/Thumbnail';
import { useDraftImageUri } from '../useProductImage';
import { CurrencyPicker } from './CurrencyPicker';
import type { DraftEdits } from './draft';
import { PurchaseDateSheet } from './PurchaseDateSheet';
import { PriceField, StoreField, StoreSuggestions, TitleField } from './TextFields';
import type { AddForm } from './useAddForm';
import { StorePolicy, WindowChips } from './WindowChips';
import { WindowSheet } from './WindowSheet';

export function DetailsSection({ form }: { form: AddForm }): ReactElement {
  const { draft, store, errors, edit } = form;
  const { details } = form.productLink;
  const locale = useLocale();
  const today = useToday();
  const isCompact = useIsCompact();
  const imageUri = useDraftImageUri(details?.imageUrl ?? null);
  const [openSheet, setOpenSheet] = useState<'currency' | 'purchaseDate' | 'window' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function applySheetEdit(edits: DraftEdits): void {
    edit(edits);
    closeSheet();
  }

  const storeSuggestions = draft.storeName !== details?.storeName && (
    <StoreSuggestions
      query={draft.storeName}
      onSelect={({ name }) =>
        edit({ storeName: name, windowDays: undefined, returnByDate: undefined })
      }
    />
  );
  const columnStyle = !isCompact && styles.fill;

  return (
    <>
      <View style={styles.row}>
        <Thumbnail uri={imageUri} storeName={draft.storeName} size={76} />
        <TitleField
          value={draft.title}
          error={errors.title}
          onChangeText={(title) => edit({ title })}
          style={styles.fill}
        />
      </View>
      <View style={isCompact ? styles.column : styles.row}>
        <StoreField
          value={draft.storeName}
          error={errors.storeName}
          onChangeText={(storeName) => edit({ storeName })}
          style={columnStyle}
        />
        {isCompact && storeSuggestions}
        <PriceField
          value={draft.priceText}
          currency={draft.currency}
          error={errors.priceText}
          onChangeText={(priceText) => edit({ priceText })}
          onChooseCurrency={() => setOpenSheet('currency')}
          style={columnStyle}
        />
      </View>
      {!isCompact && storeSuggestions}
      <SelectField
        label="Purchase date"
        icon="calendar-blank-outline"
        value={
          draft.purchaseDate === today
            ? `Today, ${formatDate(today, locale, 'short')}`
            : formatNearbyDate(draft.purchaseDate, today, locale)
        }
        error={errors.purchaseDate}
        onPress={() => setOpenSheet('purchaseDate')}
      />
      <Field label="Return window" error={errors.windowDays}>
        <WindowChips
          value={draft.windowDays}
          store={store}
          onChange={(windowDays) => edit({ windowDays, returnByDate: undefined })}
          onChooseCustom={() => setOpenSheet('window')}
        />
        {store && <StorePolicy store={store} />}
        {draft.windowDays === null && errors.windowDays === undefined && (
          <Text variant="caption" color="textMuted" style={styles.hint}>
            Pick a window to see your deadline.
          </Text>
        )}
      </Field>
      {draft.windowDays !== null && (
        <DeadlinePreview purchaseDate={draft.purchaseDate} windowDays={draft.windowDays} />
      )}

      {openSheet === 'currency' && (
        <Sheet title="Currency" onClose={closeSheet}>
          <CurrencyPicker
            value={draft.currency}
            onChange={(currency) =>
              applySheetEdit({ currency, priceText: draft.priceText || undefined })
            }
          />
        </Sheet>
      )}
      {openSheet === 'purchaseDate' && (
        <PurchaseDateSheet
          value={draft.purchaseDate}
          onSelect={(purchaseDate) => applySheetEdit({ purchaseDate })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'window' && (
        <WindowSheet
          value={draft.windowDays}
          purchaseDate={draft.purchaseDate}
          store={store}
          onSave={(windowDays, returnByDate) => applySheetEdit({ windowDays, returnByDate })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  column: { gap: spacing.md },
  fill: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
});
