import fc from 'fast-check';

import { parseProductLink } from './parseProductLink';

describe('parseProductLink', () => {
  it.each([
    ['surrounding whitespace', ' https://shop.example/p/1\n', 'https://shop.example/p/1'],
    ['an http scheme', 'http://shop.example:80/p/1', 'https://shop.example/p/1'],
    ['upper case', 'HTTPS://Shop.Example/P/1', 'https://shop.example/P/1'],
    ['no scheme', 'shop.example/p/1?size=2', 'https://shop.example/p/1?size=2'],
    ['only a domain', 'shop.example', 'https://shop.example/'],
    ['shared text', 'Blue kettle 1.7 l https://shop.example/k', 'https://shop.example/k'],
    ['shared text and no scheme', 'Blue kettle shp.co/k', 'https://shp.co/k'],
    ['a bare domain before it', 'Shop.com: Kettle https://shp.co/k', 'https://shp.co/k'],
    ['a quantity before it', 'Soap 16.9fl.oz/500ml https://shp.co/k', 'https://shp.co/k'],
    ['a second link', 'shp.co/first or https://shp.co/second', 'https://shp.co/first'],
    ['text joined to the scheme', 'Kettle-https://shop.example/k', 'https://shop.example/k'],
    ['sentence punctuation', 'See https://shop.example/k!.', 'https://shop.example/k'],
    ['full-width punctuation', '【店】https://shop.example/k，好', 'https://shop.example/k'],
    ['enclosing parentheses', '(shop.example.com/k)', 'https://shop.example.com/k'],
    ['its own parentheses', 'https://shop.example/k_(red)', 'https://shop.example/k_(red)'],
    ['Markdown', '[https://shp.co/k](https://shp.co/k)', 'https://shp.co/k'],
    ['a URL in its query', 'shp.co/k?u=https://a.example', 'https://shp.co/k?u=https://a.example'],
    ['a non-ASCII hostname', 'https://bücher.example/k', 'https://xn--bcher-kva.example/k'],
  ])('finds a link with %s', (_description, text, expectedUrl) => {
    expect(parseProductLink(text)?.url).toBe(expectedUrl);
  });

  it.each([
    ['https://WWW.Shop.Example/k', 'shop.example'],
    ['https://m.shop.example/k', 'm.shop.example'],
    ['https://shop.example./k', 'shop.example'],
    ['https://shop.example/logo@2x.png', 'shop.example'],
    ['https://other.example/?e=a@shop.example', 'other.example'],
  ])('returns the hostname of %s', (text, expectedHostname) => {
    expect(parseProductLink(text)?.hostname).toBe(expectedHostname);
  });

  it.each(['', 'Blue kettle', 'J.Crew', 'Hose 30m $12.34', 'anna@shop.com', 'https://'])(
    'returns null for "%s", which has no link',
    (text) => {
      expect(parseProductLink(text)).toBeNull();
    },
  );

  it.each([
    'ftp://shop.com/k',
    'javascript:alert(1)',
    'https://user:secret@shop.com/k',
    'https://shop.com@other.com/k',
    'https://192.0.2.1/k',
    'https://3221225985/k',
    'https://0xc0.0.2.1/k',
    'https://[2001:db8::1]/k',
    'https://intranet/k',
    'https://shop.localhost/k',
    'https://printer.local./k',
  ])('returns null for %s, which may not be requested', (text) => {
    expect(parseProductLink(text)).toBeNull();
  });

  it('returns null when percent-encoding takes the URL past 4096 characters', () => {
    expect(parseProductLink(`https://shop.example/${'é'.repeat(1000)}`)).toBeNull();
  });

  it('returns null or an https URL for arbitrary text', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      fc.constantFrom('https://', 'www.', '.com', '[', ')', '@', '%', ':', 'xn--', '\ud83d'),
    );
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        expect(parseProductLink(pieces.join(''))?.url ?? 'https://').toMatch(/^https:\/\//);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
