import { STORE_PRESETS } from '@/features/stores/storePresets';

import { findReceiptStore } from './findReceiptStore';

const ITEM_LINES = 'Corner Market\nMILK 3.49\nTOTAL 3.49';

function findStoreName(text: string, region = 'US'): string | null {
  return findReceiptStore(text, STORE_PRESETS, region)?.name ?? null;
}

describe('findReceiptStore', () => {
  it.each([
    ['wAlMaRt', 'Walmart'],
    ['WAL★MART', 'Walmart'],
    ['LOWE’S', "Lowe's"],
    ['Media Markt', 'MediaMarkt'],
    ['B E S T  B U Y', 'Best Buy'],
    ['BEST\r\nBUY', 'Best Buy'],
    ['Crate and Barrel', 'Crate & Barrel'],
    ['H & M', 'H&M'],
    ['REI Northgate #11', 'REI'],
  ])('matches %j to %s', (text, expected) => {
    expect(findStoreName(text)).toBe(expected);
  });

  it.each(STORE_PRESETS)('matches the name of preset $id alone on the first line', (preset) => {
    expect(findStoreName(preset.name, preset.countries?.[0])).toBe(preset.name);
  });

  it.each(['FREIGHT DEPOT', 'CROSSROADS', 'SINGAPORE', 'Costcotter', 'Multan Grocers'])(
    'matches no name inside a word of %j',
    (text) => {
      expect(findStoreName(text)).toBeNull();
    },
  );

  it('takes the first line that names a store', () => {
    expect(findStoreName("Kohl's\nSephora")).toBe("Kohl's");
  });

  it('prefers the longest name', () => {
    expect(findStoreName('NORDSTROM\nRACK')).toBe('Nordstrom Rack');
  });

  it('prefers the preset for the region', () => {
    expect(findStoreName('BEST BUY', 'CA')).toBe('Best Buy Canada');
  });

  it.each([
    ['Apple', 'Apple'],
    ['NEXT', 'Next'],
    ['GAP - 04412', 'Gap'],
    ['Welcome to Target', 'Target'],
  ])('matches the ordinary word in header %j', (header, expected) => {
    expect(findStoreName(`${header}\n12 High Street\nTOTAL 9.99`)).toBe(expected);
  });

  it.each(['Apple Valley Market', 'Save on your next visit', 'Mind the Gap Cafe', 'Cashier: Ross'])(
    'ignores an ordinary word among others in header %j',
    (header) => {
      expect(findStoreName(header)).toBeNull();
    },
  );

  it('ignores an ordinary word alone below the header', () => {
    expect(findStoreName(`${ITEM_LINES}\nNEXT`)).toBeNull();
  });

  it.each(['APPLE 0.89', 'APPLE\n0.89', 'SEPHORA GIFT CARD', '400123456 ADIDAS SOCKS'])(
    'ignores the item %j',
    (item) => {
      expect(findStoreName(`Corner Market\n${item}`)).toBeNull();
    },
  );

  it('matches a name in the footer when the logo is unread', () => {
    expect(findStoreName('#4410\nTOTAL 3.49\nVisit walgreens.com')).toBe('Walgreens');
  });

  it('ignores an advertised brand in the footer', () => {
    expect(findStoreName(`${ITEM_LINES}\nSee amazon.com/rewards`)).toBeNull();
  });

  it('matches a brand that the footer names as the seller', () => {
    expect(findStoreName('#4410\nTOTAL 3.49\nThanks for shopping at Nike')).toBe('Nike');
  });

  it.each([
    ['WALNART', 'Walmart'],
    ['OLD HAVY - 0412', 'Old Navy'],
    ['HARBOR FREIGKT', 'Harbor Freight'],
  ])('matches the misread header %j to %s', (header, expected) => {
    expect(findStoreName(header)).toBe(expected);
  });

  it.each(['Game Shop', 'Home Foods', 'Primary Care'])('ignores the similar name %j', (header) => {
    expect(findStoreName(header)).toBeNull();
  });
});
