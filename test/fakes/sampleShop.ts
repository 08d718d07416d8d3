import type { StorePreset } from '@/services/storePreset';

export const SAMPLE_SHOP: StorePreset = {
  id: 'sampleshop',
  name: 'Sample Shop',
  domains: ['sampleshop.example'],
  windowDays: 30,
};

export const SAMPLE_PRODUCT_URL = 'https://sampleshop.example/p/kettle';
export const SAMPLE_IMAGE_URL = 'https://sampleshop.example/k.jpg';

export function buildProductPage(product: {
  title: string;
  price?: string;
  imageUrl?: string;
}): string {
  const properties = {
    'og:type': 'product',
    'og:title': product.title,
    'og:image': product.imageUrl,
    'product:price:amount': product.price,
    'product:price:currency': product.price && 'USD',
  };
  const metaTags = Object.entries(properties)
    .filter(([, content]) => content)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`);
  return `<!doctype html><html><head>${metaTags.join('')}</head><body></body></html>`;
}
