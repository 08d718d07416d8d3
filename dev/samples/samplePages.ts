import type { FakeHttpClient } from '../../test/fakes/fakeHttpClient';
import { buildProductPage, SAMPLE_PRODUCT_URL } from '../../test/fakes/sampleShop';

interface SampleLink {
  description: string;
  url: string;
  product?: { title: string; price?: string; picture: string };
}

export const SAMPLE_LINKS: SampleLink[] = [
  {
    description: 'a known store',
    url: SAMPLE_PRODUCT_URL,
    product: { title: 'Stoneware kettle, 1.2 L', price: '29.99', picture: 'teapot' },
  },
  {
    description: 'an unknown store',
    url: 'https://northloom.example/p/wool-scarf',
    product: { title: 'Merino wool scarf', price: '58.00', picture: 'scarf' },
  },
  {
    description: 'a page with no price',
    url: 'https://sampleshop.example/p/boots',
    product: { title: 'Waterproof hiking boots', picture: 'hiking-boot' },
  },
  { description: 'a page that times out', url: 'https://northloom.example/p/linen-duvet-cover' },
];

export function getPictureUri(picture: string): string {
  return `/sample-pictures/${picture}`;
}

/** Registers the picture with `http` and returns the URL under which it can be downloaded. */
export function addSampleImage(http: FakeHttpClient, picture: string): string {
  const imageUrl = `https://sampleshop.example/images/${picture}.jpg`;
  http.images.set(imageUrl, getPictureUri(picture));
  return imageUrl;
}

export function addSamplePages(http: FakeHttpClient): void {
  for (const { url, product } of SAMPLE_LINKS) {
    if (!product) continue;
    http.pages.set(url, {
      html: buildProductPage({ ...product, imageUrl: addSampleImage(http, product.picture) }),
    });
  }
}
