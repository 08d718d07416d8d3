import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';

import { searchCurrencies } from './searchCurrencies';

interface CurrencyPickerProps {
  value: string;
  onChange(currency: string): void;
}

/** The content of a sheet. */
export function CurrencyPicker({ value, onChange }: CurrencyPickerProps): ReactElement {
  const { localization } = useServices();
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [value, localization.getCurrency()]);
  return (
    <>
      <TextField
        label="Search all currencies"
        placeholder="Name, code or country"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {currencies.length === 0 ? (
        <Banner message="No currency matches. Try its three-letter code, like SEK." />
      ) : (
        <ListGroup>
          {currencies.map(({ code, currency: name }) => (
            <Touchable
              key={code}
              role="radio"
              label={`${name}, ${code}`}
              aria-checked={code === value}
              onPress={() => onChange(code)}
              style={styles.row}
            >
              <Text variant="bodyStrong" style={styles.code}>
                {code}
              </Text>
              <Text color="textMuted" style={styles.name}>
                {name}
              </Text>
              {code === value && <Icon name="check" color="primary" />}
            </Touchable>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  code: { minWidth: 40 },
  name: { flex: 1, paddingVertical: spacing.sm },
});
