export const PAGE_URL = 'https://acme.example/kettle';

export function buildMetaTags(properties: Record<string, string>): string {
  return Object.entries(properties)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');
}

export function buildJsonLd(value: unknown): string {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

export function createOfferNode(price: unknown, fields: object = {}): object {
  return { '@type': 'Offer', price, priceCurrency: 'USD', ...fields };
}

export function createProductNode(fields: object = {}): object {
  return { '@type': 'Product', name: 'Steel Kettle', ...fields };
}
