import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { PROPERTY_OPTIONS, returnListArbitrary } from '../../../test/helpers/arbitraries';
import { createReturnItem } from '../../../test/helpers/createReturnItem';
import { buildCsv } from './buildCsv';

const parseRows = (csv: string) => parse<Record<string, string>>(csv, { bom: true, columns: true });

test('writes a byte-order mark, the columns and CRLF line ends', () => {
  expect(buildCsv([createReturnItem({ title: 'Kettle', price: 34.5 })])).toBe(
    '\uFEFFtitle,store,price,currency,purchaseDate,windowDays,deadline,status\r\n' +
      'Kettle,Sample Shop,34.50,USD,2026-12-21,30,2027-01-20,open\r\n',
  );
});

test.each([
  [null, ''],
  [0, '0.00'],
])('writes the price %s as %j', (price, expected) => {
  expect(parseRows(buildCsv([createReturnItem({ price })]))[0]!.price).toBe(expected);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  'neutralizes the cell %j',
  (title) => {
    expect(parseRows(buildCsv([createReturnItem({ title })]))[0]!.title).toBe(`'${title}`);
  },
);

test('an independent parser reads back every title', () => {
  fc.assert(
    fc.property(returnListArbitrary, (items) => {
      expect(parseRows(buildCsv(items)).map((row) => row.title)).toEqual(
        items.map((item) => item.title),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
