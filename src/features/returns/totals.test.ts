import { createReturnItem, TODAY } from '../../../test/helpers/createReturnItem';
import { computeTotals } from './totals';

function computeByCurrency(...overrides: Parameters<typeof createReturnItem>[0][]) {
  return computeTotals(overrides.map(createReturnItem), TODAY, 'USD').byCurrency;
}

test('sums in minor units', () => {
  expect(computeByCurrency({ price: 0.1 }, { price: 0.2 })).toMatchObject([{ amount: 0.3 }]);
});

test('keeps the third decimal of KWD', () => {
  expect(
    computeByCurrency({ price: 1.001, currency: 'KWD' }, { price: 0.004, currency: 'KWD' }),
  ).toMatchObject([{ amount: 1.005 }]);
});

test('includes the last day and excludes missed and done items', () => {
  expect(computeByCurrency({ daysLeft: 0 }, { daysLeft: -1 }, { status: 'done' })).toMatchObject([
    { amount: 20 },
  ]);
});

test('puts the device currency first', () => {
  const totals = computeByCurrency({ currency: 'JPY' }, { currency: 'USD' }, { currency: 'EUR' });
  expect(totals.map(({ currency }) => currency)).toEqual(['USD', 'EUR', 'JPY']);
});

test('counts 0 as a price and null as none', () => {
  expect(computeByCurrency({ price: 0, currency: 'EUR' }, { price: null })).toMatchObject([
    { currency: 'EUR', amount: 0 },
  ]);
});
