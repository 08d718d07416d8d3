import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { searchStores } from '@/features/stores/searchStores';
import { formatCount } from '@/lib/text';
import { useLocale, useServices } from '@/services/ServicesContext';
import type { StorePreset } from '@/services/storePreset';
import { spacing } from '@/theme/metrics';

type FieldProps = Omit<TextFieldProps, 'label'>;

export function LinkField(props: FieldProps): ReactElement {
  return (
    <TextField
      label="Product link"
      placeholder="store.com/item"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function TitleField(props: FieldProps): ReactElement {
  return (
    <TextField
      label="Item"
      placeholder="What did you buy?"
      multiline
      submitBehavior="blurAndSubmit"
      {...props}
    />
  );
}

export function StoreField(props: FieldProps): ReactElement {
  return (
    <TextField
      label="Store"
      placeholder="Optional"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

interface PriceFieldProps extends FieldProps {
  currency: string;
  onChooseCurrency(): void;
}

export function PriceField({
  currency,
  onChooseCurrency,
  ...props
}: PriceFieldProps): ReactElement {
  return (
    <TextField
      label="Price"
      placeholder="Optional"
      inputMode="decimal"
      accessory={
        <Touchable
          role="button"
          label={`Currency, ${currency}`}
          onPress={onChooseCurrency}
          style={styles.currency}
        >
          <Text variant="captionStrong" color="textMuted">
            {currency}
          </Text>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
      }
      {...props}
    />
  );
}

interface StoreSuggestionsProps {
  query: string;
  onSelect(store: StorePreset): void;
}

export function StoreSuggestions({ query, onSelect }: StoreSuggestionsProps): ReactElement | null {
  const { storePresets } = useServices();
  const locale = useLocale();
  const stores = useMemo(
    () => searchStores(query, storePresets, locale),
    [query, storePresets, locale],
  );
  if (stores.length === 0 || stores.some((store) => store.name === query)) return null;
  return (
    <ListGroup>
      {stores.map((store) => (
        <ListRow
          key={store.id}
          icon="storefront-outline"
          title={store.name}
          subtitle={`Usually ${formatCount(store.windowDays, 'day')}`}
          accessory={<Icon name="arrow-top-left" size={20} color="textMuted" />}
          onPress={() => onSelect(store)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  currency: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
