import { type CurrencyCodeRecord, data as isoCurrencies } from 'currency-codes';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'CHF', 'INR'];
const MAX_RESULT_COUNT = 12;

/** Matches code, name or country. An empty `query` lists `preferredCodes`, then common currencies. */
export function searchCurrencies(
  query: string,
  preferredCodes: readonly string[],
): CurrencyCodeRecord[] {
  const searchText = query.trim().toUpperCase();
  const rankedCodes = new Set([searchText, ...preferredCodes, ...COMMON_CODES]);
  const rankedCurrencies = Array.from(rankedCodes).flatMap((code) =>
    isoCurrencies.filter((currency) => currency.code === code),
  );
  if (searchText === '') return rankedCurrencies;
  return Array.from(new Set([...rankedCurrencies, ...isoCurrencies]))
    .filter(({ code, currency, countries }) =>
      [code, currency, ...countries].some((text) => text.toUpperCase().includes(searchText)),
    )
    .slice(0, MAX_RESULT_COUNT);
}
