import { buildMetaTags, PAGE_URL } from './__fixtures__/pageMarkup';
import { extractProduct } from './extractProduct';

function extractTitle(openGraphTitle: string, body = ''): string | null | undefined {
  const metaTags = buildMetaTags({ 'og:type': 'product', 'og:title': openGraphTitle });
  return extractProduct(metaTags + body, PAGE_URL)?.title;
}

describe('title selection', () => {
  it.each([
    'Steel Kettle | Acme',
    'Steel Kettle – The Acme Store UK',
    'Steel Kettle - Acme.com - Kitchen',
    'Acme.com: Steel Kettle',
  ])('drops the store name from "%s"', (title) => {
    expect(extractTitle(title)).toBe('Steel Kettle');
  });

  it.each(['Acme Steel Kettle - Black', 'Kettles: A History'])('keeps "%s" whole', (title) => {
    expect(extractTitle(title)).toBe(title);
  });

  it.each(['Acme', 'Good things for every home', 'Buy Steel Kettle online'])(
    'replaces "%s" by the heading',
    (title) => {
      const body = '<title>Steel Kettle | Acme</title><h1>Steel Kettle</h1>';
      expect(extractTitle(title, body)).toBe('Steel Kettle');
    },
  );

  it('decodes entities that are escaped twice', () => {
    expect(extractTitle('Salt &amp;amp; Pepper&amp;#8482;')).toBe('Salt & Pepper™');
  });

  it('removes control characters and lone surrogates', () => {
    expect(extractTitle('Steel\u0007 \ud83dKettle\u202e')).toBe('Steel Kettle');
  });

  it('truncates to 200 code points', () => {
    expect(extractTitle(`Mug${'🍵'.repeat(300)}`)).toBe(`Mug${'🍵'.repeat(197)}`);
  });
});
