import { getPlainText } from '../html/parseFragment';
import { isJsonObject, type JsonObject } from '../json';
import { findLinkedOffers } from '../jsonLd/findLinkedOffers';
import {
  getNodes,
  getString,
  hasType,
  type JsonLdGraph,
  parseJsonLdGraph,
  toArray,
} from '../jsonLd/jsonLdGraph';
import { listVariantOffers } from '../jsonLd/listVariantOffers';
import { getPageSimilarity, type Page } from '../page';
import type { Reading } from './reading';

const PRODUCT_TYPE_PATTERN =
  /^(?:(?:individual)?product(?:group|model)?|book|videogame|vehicle|car)$/i;
const MAX_PRODUCT_COUNT = 60;
const MAX_NAME_LENGTH = 1_000;
const MIN_NAME_SIMILARITY = 0.5;

function getName(product: JsonObject): string {
  return getPlainText((getString(product.name) ?? '').slice(0, MAX_NAME_LENGTH));
}

/** Returns the Product nodes, including one that a top-level Offer names as its item. */
function findProducts(graph: JsonLdGraph): JsonObject[] {
  return graph.topLevelNodes
    .flatMap((node) =>
      hasType(node, /^offer$/i)
        ? getNodes(node.itemOffered, graph).map((item) => ({ ...item, offers: node }))
        : [node],
    )
    .filter((node) => hasType(node, PRODUCT_TYPE_PATTERN))
    .slice(0, MAX_PRODUCT_COUNT);
}

/**
 * Returns the nodes that describe the page's own product. Review widgets repeat it, variants can
 * be separate nodes, and recommendations add other products.
 */
function selectPageProducts(products: JsonObject[], page: Page): JsonObject[] {
  const names = products.map(getName);
  if (new Set(names.filter(Boolean)).size <= 1) return products;

  const similarities = names.map((name) => getPageSimilarity(page, name));
  const bestSimilarity = Math.max(...similarities);
  if (bestSimilarity < MIN_NAME_SIMILARITY) return [];
  const bestName = names[similarities.indexOf(bestSimilarity)] ?? '';
  const isVariantName = (name: string): boolean =>
    /^ ?[-–,/(]/.test(name.slice(bestName.length)) && name.startsWith(bestName);
  return products.filter(
    (product, index) =>
      similarities[index] === bestSimilarity ||
      isVariantName(names[index] ?? '') ||
      product.isVariantOf ||
      product.inProductGroupWithID,
  );
}

function getImageUrls(product: JsonObject, graph: JsonLdGraph): string[] {
  return toArray(product.image).flatMap((image) => {
    const [node] = isJsonObject(image) ? getNodes(image, graph) : [];
    return getString(node ? (node.contentUrl ?? node.url) : image) ?? [];
  });
}

/** Reads schema.org Product nodes in JSON-LD. */
export function readJsonLd(page: Page): Reading | null {
  const graph = parseJsonLdGraph(page.scripts);
  const products = selectPageProducts(findProducts(graph), page);
  if (products.length === 0) return null;

  const allOffers = listVariantOffers(products, graph, page.market);
  const linkedOffers = page.url ? findLinkedOffers(allOffers, page.url) : [];
  const offers = (linkedOffers.length > 0 ? linkedOffers : allOffers).sort(
    (first, second) => Number(second.isRegular) - Number(first.isRegular),
  );
  const imageSources = [linkedOffers[0]?.product, ...products, offers[0]?.product];
  return {
    title: products.map(getName).find(Boolean),
    offers: offers.map(({ offer }) => offer),
    isLinkedVariant: linkedOffers.length > 0,
    imageUrls: imageSources.flatMap((product) => (product ? getImageUrls(product, graph) : [])),
    declaresProduct: true,
  };
}
