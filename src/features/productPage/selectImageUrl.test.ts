import { buildMetaTags, PAGE_URL } from './__fixtures__/pageMarkup';
import { extractProduct } from './extractProduct';

function extractImageUrl(image: string, title = 'Kettle', head = ''): string | null | undefined {
  const metaTags = buildMetaTags({ 'og:type': 'product', 'og:title': title, 'og:image': image });
  return extractProduct(metaTags + head, PAGE_URL)?.imageUrl;
}

describe('image selection', () => {
  it.each(['/img/k.jpg', 'img/k.jpg', '//acme.example/img/k.jpg', 'http://acme.example/img/k.jpg'])(
    'resolves %s to an https URL',
    (image) => {
      expect(extractImageUrl(image)).toBe('https://acme.example/img/k.jpg');
    },
  );

  it('resolves against the base element', () => {
    const base = '<base href="https://cdn.example/a/">';
    expect(extractImageUrl('k.jpg', 'Kettle', base)).toBe('https://cdn.example/a/k.jpg');
  });

  it.each([
    '/acme_logo.png',
    '/logos/acme.png',
    '/navSprite.png',
    '/1x1.png',
    '/t.gif',
    '/k.svg',
    'data:image/png;base64,AAAA',
    'https://192.0.2.1/k.jpg',
  ])('rejects %s', (image) => {
    expect(extractImageUrl(image)).toBeNull();
  });

  it('keeps a file named "logo" for a product named so', () => {
    expect(extractImageUrl('/logo-tee.jpg', 'Logo Tee')).toBe('https://acme.example/logo-tee.jpg');
  });

  it('uses the next image after a rejected one', () => {
    const head = buildMetaTags({ 'twitter:image': '/k.jpg' });
    expect(extractImageUrl('/logo.png', 'Kettle', head)).toBe('https://acme.example/k.jpg');
  });
});
