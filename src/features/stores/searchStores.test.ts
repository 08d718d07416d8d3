import { findStoreByName, searchStores } from './searchStores';

const PRESETS = [
  { id: 'home-barn', name: 'The Home Barn', countries: ['US'] },
  { id: 'barnaby', name: "Barnaby's", countries: ['US'] },
  { id: 'barn-us', name: 'Barn', countries: ['US'] },
  { id: 'barn-uk', name: 'Barn', countries: ['GB'] },
  { id: 'barnet', name: 'Barnet', countries: ['GB'] },
  { id: 'cafe', name: 'C&C', countries: ['FR'], receiptAliases: ['CAFÉ & CRÈME'] },
].map((preset) => ({ ...preset, domains: [], windowDays: 30 }));

function searchIds(query: string, locale = 'en-US'): string[] {
  return searchStores(query, PRESETS, locale).map(({ id }) => id);
}

describe('searchStores', () => {
  it('returns the three best matches, the exact name first', () => {
    expect(searchIds('barn')).toEqual(['barn-us', 'barnaby', 'barnet']);
  });

  it("prefers the locale's country", () => {
    expect(searchIds('barn', 'en-Latn-GB')).toEqual(['barn-uk', 'barnet', 'barnaby']);
  });

  it('matches from a later word', () => {
    expect(searchIds('home b')).toEqual(['home-barn']);
  });

  it('matches an alias without its accents and conjunction', () => {
    expect(searchIds('cafe and cre')).toEqual(['cafe']);
  });

  it.each(['', ' & ', 'zebra'])('returns nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('findStoreByName', () => {
  it('ignores case and punctuation', () => {
    expect(findStoreByName(' BARNABYS ', PRESETS, 'en-US')?.id).toBe('barnaby');
  });

  it("prefers the locale's country", () => {
    expect(findStoreByName('Barn', PRESETS, 'en-GB')?.id).toBe('barn-uk');
  });

  it('returns null for part of a name', () => {
    expect(findStoreByName('Barna', PRESETS, 'en-US')).toBeNull();
  });
});
