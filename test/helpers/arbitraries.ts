import fc from 'fast-check';

import { createReturnItem } from './createReturnItem';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 25 }),
  fc.constantFrom('a,b;c', 'say "hi"', 'line\nbreak', 'back\\slash', '<b>&amp;', '=1+1'),
);

/** Valid items with distinct ids. */
export const returnListArbitrary = fc.array(
  fc
    .record({
      title: textArbitrary.map((text) => `T${text}`),
      storeName: textArbitrary,
      price: fc.option(fc.nat(10_000_000).map((cents) => cents / 100)),
      currency: fc.constantFrom('USD', 'EUR', 'KWD'),
      url: fc.option(fc.webUrl()),
      daysLeft: fc.integer({ min: -400, max: 365 }),
      status: fc.constantFrom('open' as const, 'done' as const),
    })
    .map(createReturnItem),
  { maxLength: 12 },
);
