import fc from 'fast-check';

import { STORE_PRESETS } from '@/features/stores/storePresets';

import { SAMPLE_SHOP } from '../../../test/fakes/sampleShop';
import {
  BIG_BOX_PURCHASE_DATE,
  BIG_BOX_RECEIPTS,
} from '../../../test/fixtures/receipts/bigBoxReceipts';
import { parseReceipt } from './parseReceipt';

const OPTIONS = { today: '2027-03-01', locale: 'en-US', presets: [...STORE_PRESETS, SAMPLE_SHOP] };

describe('parseReceipt', () => {
  it('reads a preset without optional fields and a date from years ago', () => {
    const rawText = 'Sample Shop\n2024-05-02\nKettle 29.99';

    expect(parseReceipt(rawText, OPTIONS)).toEqual({
      storeName: 'Sample Shop',
      purchaseDate: '2024-05-02',
      rawText,
    });
  });

  it('suggests nothing for empty text', () => {
    expect(parseReceipt('', OPTIONS)).toEqual({ storeName: null, purchaseDate: null, rawText: '' });
  });

  it.each([
    ['en-US', '2026-03-04'],
    ['es-US', '2026-03-04'],
    ['en', '2026-03-04'],
    ['en-GB', '2026-04-03'],
    ['de_DE', '2026-04-03'],
    ['zh-Hans-SG', '2026-04-03'],
    ['fr', '2026-04-03'],
  ])('reads 03/04/2026 in locale %s as %s', (locale, expected) => {
    expect(parseReceipt('03/04/2026', { ...OPTIONS, locale }).purchaseDate).toBe(expected);
  });

  it.each(BIG_BOX_RECEIPTS)('reads $description after every printed date', (receipt) => {
    expect(parseReceipt(receipt.text, OPTIONS)).toMatchObject({
      storeName: receipt.storeName,
      purchaseDate: BIG_BOX_PURCHASE_DATE,
    });
  });

  it.each(BIG_BOX_RECEIPTS)('suggests no date for $description without its own', ({ text }) => {
    const textWithoutPurchaseDate = text.replace(/^.*11\/06\/.*$/m, '');

    expect(parseReceipt(textWithoutPurchaseDate, OPTIONS).purchaseDate).toBeNull();
  });

  it('returns null or a real date from 2000 to today for any text and locale', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.nat(2100).map(String),
      fc.tuple(fc.nat(32), fc.nat(32), fc.nat(2100)).map((fields) => fields.join('/')),
      fc.tuple(fc.nat(32), fc.nat(32), fc.nat(99)).map((fields) => fields.join('.')),
      fc.constantFrom('\n', ' ', '-', ':', 'Feb', 'expires', 'Target', '\ud800', '__proto__'),
    );
    const text = fc.array(fragment, { maxLength: 30 }).map((fragments) => fragments.join(''));

    fc.assert(
      fc.property(text, fc.string(), (rawText, locale) => {
        const { purchaseDate } = parseReceipt(rawText, { ...OPTIONS, locale });
        if (purchaseDate === null) return;
        expect(new Date(purchaseDate).toISOString().slice(0, 10)).toBe(purchaseDate);
        expect(purchaseDate >= '2000-01-01' && purchaseDate <= OPTIONS.today).toBe(true);
      }),
      { seed: 20270110, numRuns: 1000 },
    );
  });
});
