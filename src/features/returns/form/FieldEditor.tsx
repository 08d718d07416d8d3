import { type ReactElement, useState } from 'react';

import { formatPriceInput, parsePriceInput } from '@/lib/priceInput';
import { useLocale, useServices } from '@/services/ServicesContext';

import type { ReturnFields } from '../returnActions';
import { CurrencyPicker } from './CurrencyPicker';
import { resolveStore } from './draft';
import { parseLink, parseStoreName, parseTitle } from './fieldParsers';
import { PurchaseDateSheet } from './PurchaseDateSheet';
import { LinkField, PriceField, StoreField, StoreSuggestions, TitleField } from './TextFields';
import { TextEditorSheet } from './TextEditorSheet';
import { useStorePreset } from './useStorePreset';
import { WindowSheet } from './WindowSheet';

export type EditableField = 'title' | 'store' | 'price' | 'purchaseDate' | 'window' | 'link';

interface EditorProps {
  fields: ReturnFields;
  /** Why the last save failed. */
  error?: string;
  /** Receives only the fields that the editor owns. */
  onSave(changedFields: Partial<ReturnFields>): void;
  onClose(): void;
}

function PriceEditor({ fields, onSave, ...sheetProps }: EditorProps): ReactElement {
  const locale = useLocale();
  const [currency, setCurrency] = useState(fields.currency);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  function selectCurrency(newCurrency: string): void {
    setCurrency(newCurrency);
    setIsChoosingCurrency(false);
  }

  return (
    <TextEditorSheet
      {...sheetProps}
      title={isChoosingCurrency ? 'Currency' : 'Edit price'}
      initialText={formatPriceInput(fields.price, fields.currency, locale)}
      hasOtherChanges={currency !== fields.currency}
      hidesSave={isChoosingCurrency}
      parse={(text) => parsePriceInput(text, currency, locale)}
      renderField={(fieldProps) =>
        isChoosingCurrency ? (
          <CurrencyPicker value={currency} onChange={selectCurrency} />
        ) : (
          <PriceField
            {...fieldProps}
            currency={currency}
            onChooseCurrency={() => setIsChoosingCurrency(true)}
          />
        )
      }
      onSave={(price) => onSave({ price, currency })}
    />
  );
}

/** The sheet that edits one field of a saved return, with the Add form's controls and rules. */
export function FieldEditor({
  field,
  ...editorProps
}: EditorProps & { field: EditableField }): ReactElement {
  const { fields, onSave, ...sheetProps } = editorProps;
  const { storePresets: presets } = useServices();
  const locale = useLocale();
  const store = useStorePreset(fields.storeId);

  function saveStoreName(storeName: string): void {
    const namedStore = resolveStore(storeName, store, { presets, locale });
    onSave(storeName === fields.storeName ? {} : { storeName, storeId: namedStore?.id ?? null });
  }

  switch (field) {
    case 'title':
      return (
        <TextEditorSheet
          {...sheetProps}
          title="Edit item"
          initialText={fields.title}
          parse={parseTitle}
          renderField={(fieldProps) => <TitleField {...fieldProps} />}
          onSave={(title) => onSave({ title })}
        />
      );
    case 'store':
      return (
        <TextEditorSheet
          {...sheetProps}
          title="Edit store"
          initialText={fields.storeName}
          parse={parseStoreName}
          renderField={(fieldProps) => (
            <>
              <StoreField {...fieldProps} />
              <StoreSuggestions
                query={fieldProps.value}
                onSelect={({ name }) => saveStoreName(name)}
              />
            </>
          )}
          onSave={saveStoreName}
        />
      );
    case 'link':
      return (
        <TextEditorSheet
          {...sheetProps}
          title="Edit link"
          initialText={fields.url ?? ''}
          parse={parseLink}
          renderField={(fieldProps) => <LinkField {...fieldProps} selectTextOnFocus />}
          onSave={(url) => onSave({ url })}
        />
      );
    case 'price':
      return <PriceEditor {...editorProps} />;
    case 'purchaseDate':
      return (
        <PurchaseDateSheet
          {...sheetProps}
          value={fields.purchaseDate}
          onSelect={(purchaseDate) => onSave({ purchaseDate })}
        />
      );
    case 'window':
      return (
        <WindowSheet
          {...sheetProps}
          value={fields.windowDays}
          purchaseDate={fields.purchaseDate}
          store={store}
          onSave={(windowDays) => onSave({ windowDays })}
        />
      );
  }
}
