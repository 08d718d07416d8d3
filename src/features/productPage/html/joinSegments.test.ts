import fc from 'fast-check';

import { joinSegments } from './joinSegments';

const textsArbitrary = fc.array(fc.string({ unit: fc.constantFrom('a', '<'), maxLength: 4 }));
const indexArbitrary = fc.nat(30);

describe('joinSegments', () => {
  it.each(['indexOf', 'lastIndexOf'] as const)(
    'agrees with String.%s for a character',
    (method) => {
      fc.assert(
        fc.property(textsArbitrary, indexArbitrary, (texts, index) => {
          expect(joinSegments(texts)[method]('<', index)).toBe(texts.join('')[method]('<', index));
        }),
        { seed: 1, numRuns: 500 },
      );
    },
  );

  it('agrees with String.slice', () => {
    fc.assert(
      fc.property(textsArbitrary, indexArbitrary, indexArbitrary, (texts, start, end) => {
        expect(joinSegments(texts).slice(start, end)).toBe(texts.join('').slice(start, end));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
