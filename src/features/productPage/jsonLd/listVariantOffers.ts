import type { JsonObject } from '../json';
import type { Market } from '../price/currency';
import { type Offer, parseOffer } from '../price/offer';
import { getNodes, getString, type JsonLdGraph } from './jsonLdGraph';

/** One purchasable form of a product. */
export interface VariantOffer {
  offer: Offer;
  /** The product or variant node that the offer belongs to. */
  product: JsonObject;
  urls: string[];
  identifiers: string[];
  /** False for an offer that is sold out, used or refurbished. */
  isRegular: boolean;
}

const MAX_OFFER_COUNT = 300;
const LIST_PRICE_TYPE_PATTERN =
  /list|strikethrough|msrp|srp|regular|minimumadvertised|installment/i;
const IRREGULAR_OFFER_PATTERN = /OutOfStock|SoldOut|Discontinued|Used|Refurbished|Damaged/i;

function isCurrentPrice(specification: JsonObject): boolean {
  const types = [specification.priceType, specification.priceComponentType].map(getString);
  return (
    !LIST_PRICE_TYPE_PATTERN.test(types.join()) &&
    !/delivery|payment/i.test(getString(specification['@type']) ?? '') &&
    !specification.validForMemberTier
  );
}

/** Salesforce Commerce Cloud puts its own price object into a lower-case `lowprice`. */
function readSalesforceOffer(node: JsonObject, graph: JsonLdGraph, market: Market): Offer | null {
  const [salesPrice] = getNodes(getNodes(node.lowprice, graph)[0]?.sales, graph);
  return salesPrice
    ? parseOffer(salesPrice.value, salesPrice.currency, market)
    : parseOffer(node.lowprice, node.priceCurrency, market);
}

function readOffer(node: JsonObject, graph: JsonLdGraph, market: Market): Offer | null {
  const specifications = getNodes(node.priceSpecification, graph).filter(isCurrentPrice);
  const sources = [
    ...specifications.filter(({ priceType }) => /sale/i.test(getString(priceType) ?? '')),
    node,
    // A reference quantity usually marks a price per litre or kilogram.
    ...specifications.filter(({ referenceQuantity }) => !referenceQuantity),
    ...specifications,
  ];
  const currency = node.priceCurrency ?? specifications[0]?.priceCurrency;
  for (const source of sources) {
    const price = [source.price, source.Price, source.lowPrice, source.minPrice].find(Boolean);
    const amount = typeof price === 'number' ? price : getString(price);
    const offer = parseOffer(amount, getString(source.priceCurrency ?? currency), market);
    if (offer) return offer;
  }
  return readSalesforceOffer(node, graph, market);
}

/** Returns the offers of `product`, each AggregateOffer after the offers that it contains. */
function getOfferNodes(product: JsonObject, graph: JsonLdGraph): JsonObject[] {
  const offerNodes: JsonObject[] = [];
  for (const node of getNodes(product.offers ?? product.Offers ?? product.offer, graph)) {
    if (offerNodes.length >= MAX_OFFER_COUNT) break;
    const { priceCurrency } = node;
    const innerNodes = getNodes(node.offers, graph).map((inner) => ({ priceCurrency, ...inner }));
    offerNodes.push(...innerNodes, node);
  }
  return offerNodes;
}

/** Returns the priced offers of `products` and of their variants, in document order. */
export function listVariantOffers(
  products: readonly JsonObject[],
  graph: JsonLdGraph,
  market: Market,
): VariantOffer[] {
  const variantOffers: VariantOffer[] = [];
  const variants = products.flatMap((product) => [
    product,
    ...getNodes(product.hasVariant ?? product.model, graph),
  ]);
  let remainingCount = MAX_OFFER_COUNT;
  for (const product of variants) {
    if (remainingCount <= 0) break;
    const offerNodes = getOfferNodes(product, graph).slice(0, remainingCount);
    remainingCount -= offerNodes.length;
    for (const node of offerNodes) {
      const offer = readOffer(node, graph, market);
      if (!offer) continue;
      const [item] = getNodes(node.itemOffered, graph);
      const identifiers = [node.sku ?? item?.sku ?? product.sku, node.mpn, product.productID];
      const state = [node.availability, node.itemCondition].map(getString).join();
      variantOffers.push({
        offer,
        product,
        urls: [node.url ?? product.url, node['@id'] ?? product['@id']].flatMap(
          (url) => getString(url) ?? [],
        ),
        identifiers: identifiers.flatMap((identifier) => getString(identifier) ?? []),
        isRegular: !IRREGULAR_OFFER_PATTERN.test(state),
      });
    }
  }
  return variantOffers;
}
