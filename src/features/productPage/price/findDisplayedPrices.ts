import {
  flattenElements,
  type HtmlElement,
  type HtmlNode,
  parseFragment,
} from '../html/parseFragment';
import type { Market } from './currency';
import { type Offer, parsePriceText } from './offer';
import { findNumbers } from './parsePrice';

export interface DisplayedPrice extends Offer {
  /** `former` is a struck-through or list price; `sale` is marked as the reduced one. */
  role: 'current' | 'sale' | 'former';
  /** The outermost small element around the price whose attributes name it a price. */
  container: HtmlElement | null;
}

const MAX_PRICE_TEXT_LENGTH = 60;
const MAX_CONTAINER_TEXT_LENGTH = 200;
const MAX_LABEL_LENGTH = 30;

const SKIPPED_TAGS = ['nav', 'select', 'svg', 'template', 'noscript', 'dialog', 'h1', 'label'];
const STRUCK_TAGS = ['del', 's', 'strike'];
const PRICE_NAME_PATTERN = /pric(?:e|ing)|prix|preis|precio|prezzo|preco|prijs|pris\b|cena|money/;
const OTHER_PRODUCTS_NAME_PATTERN =
  /related|recommend(?:ation|ed-prod)|similar|up-?sell|cross-?sell|recently|also-|carousel|product-(?:card|tile)|mini-?cart|cart-drawer|warranty|protection/;
const OTHER_PRODUCTS_HEADING_PATTERN =
  /\b(?:also|related|similar|recommended|recently|together|complete the|more (?:from|like)|might like)\b/i;
const OTHER_AMOUNT_NAME_PATTERN =
  /\b(?:sav(?:e|ings?)|shipping|delivery|install?ments?|financ\w*|klarna|afterpay|affirm|monthly|unit|per|member|ex-vat|excl\w*|no-?tax|price-tax)\b/;
const OTHER_AMOUNT_LABEL_PATTERN =
  /\b(?:sav(?:e|ings?)|off|extra|over|above|orders?|shipping|delivery|postage|mo|month|payments?|per|members?|coupon|gift|credit|ex(?:cl?)?\.? ?(?:vat|tax|gst)|ht|netto|sparen|versand|livraison)\b|^\+|^[-−] /i;
const FORMER_NAME_PATTERN =
  /\b(?:was|old|original|compare|strike\w*|barred?|crossed|rrp|msrp|uvp|list-price|previous|before|line-through|non-sale)\b/;
const FORMER_LABEL_PATTERN =
  /\b(?:was|rrp|msrp|list|reg|originally|original|compare|value|uvp|statt|avant|antes)\b/i;
const SALE_PATTERN = /\b(?:sales?|special|now|final|reduced|discounted|current)\b/i;

/** Returns the identifying attributes of `element` as lower-case, hyphenated words. */
function getNames({ attributes }: HtmlElement): string {
  const { class: className, id, style, itemprop } = attributes;
  const testId = attributes['data-testid'] ?? attributes['data-test'] ?? attributes['data-qa'];
  return [className, id, style, itemprop, testId, attributes['data-price-type']]
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .replace(/_+/g, '-')
    .toLowerCase();
}

function getText(node: HtmlNode): string {
  return typeof node === 'string' ? node : node.text;
}

function isSkipped(element: HtmlElement, names: string): boolean {
  const { href, hidden } = element.attributes;
  return (
    SKIPPED_TAGS.includes(element.name) ||
    hidden !== undefined ||
    /display: ?none/.test(names) ||
    // A price inside a link belongs to the page that it links to.
    (element.name === 'a' && href !== undefined && !href.startsWith('#')) ||
    OTHER_PRODUCTS_NAME_PATTERN.test(names)
  );
}

function startsOtherProducts({ name, text }: HtmlElement): boolean {
  return name === 'footer' || (/^h[2-4]$/.test(name) && OTHER_PRODUCTS_HEADING_PATTERN.test(text));
}

/** Returns the role of the only price in `node`, or null when it is not the product's price. */
function getRole(node: HtmlNode, label: string): DisplayedPrice['role'] | null {
  const elements = typeof node === 'string' ? [] : flattenElements(node);
  const amountElements = elements.filter(({ text }) => /\d(?![\d.,]* ?%)/.test(text));
  const names = amountElements.map(getNames).join(' ');
  if (amountElements.some((element) => isSkipped(element, getNames(element)))) return null;
  if (OTHER_AMOUNT_NAME_PATTERN.test(names) || OTHER_AMOUNT_LABEL_PATTERN.test(label)) return null;

  const isStruck = amountElements.some(({ name }) => STRUCK_TAGS.includes(name));
  if (isStruck || FORMER_NAME_PATTERN.test(names) || FORMER_LABEL_PATTERN.test(label)) {
    return 'former';
  }
  return SALE_PATTERN.test(`${names} ${label}`) ? 'sale' : 'current';
}

/** Returns the prices in `fragment` in document order, up to the first list of other products. */
export function findDisplayedPrices(fragment: string, market: Market): DisplayedPrice[] {
  const prices: DisplayedPrice[] = [];
  let hasReachedOtherProducts = false;

  /** Returns whether the text of `node` is exactly one price. */
  function readPrice(
    node: HtmlNode,
    precedingLabel: string,
    container: HtmlElement | null,
  ): boolean {
    const rawText = getText(node);
    const text =
      rawText.length > MAX_CONTAINER_TEXT_LENGTH ? '' : rawText.trim().replace(/ +/g, ' ');
    const canBePrice = text.length <= MAX_PRICE_TEXT_LENGTH && /\d/.test(text);
    if (!canBePrice || findNumbers(text).length !== 1) return false;
    const priceText = parsePriceText(text, market);
    if (!priceText) return false;

    const { label, price, currency } = priceText;
    const role = getRole(node, `${precedingLabel} ${label}`.trim());
    if (role && label.length <= MAX_LABEL_LENGTH) prices.push({ price, currency, role, container });
    return true;
  }

  function visitChildren(parent: HtmlElement, parentContainer: HtmlElement | null): void {
    let precedingLabel = '';
    for (const node of parent.children) {
      const text = getText(node);
      if (hasReachedOtherProducts) return;
      if (text.length < MAX_CONTAINER_TEXT_LENGTH && text.trim() === '') continue;

      if (typeof node === 'string') readPrice(node, precedingLabel, parentContainer);
      else visitElement(node, precedingLabel, parentContainer);
      const isInline = typeof node === 'string' || node.name === 'span' || node.name === 'dt';
      precedingLabel =
        isInline && !/\d\W*$/.test(text.slice(-8)) ? text.slice(-MAX_LABEL_LENGTH) : '';
    }
  }

  function visitElement(
    element: HtmlElement,
    precedingLabel: string,
    parentContainer: HtmlElement | null,
  ): void {
    hasReachedOtherProducts = startsOtherProducts(element);
    if (!/\d/.test(element.text) && !OTHER_PRODUCTS_HEADING_PATTERN.test(element.text)) return;
    const names = getNames(element);
    if (isSkipped(element, names)) return;
    const isContainer =
      PRICE_NAME_PATTERN.test(names) && element.text.length <= MAX_CONTAINER_TEXT_LENGTH;
    const container = parentContainer ?? (isContainer ? element : null);
    if (!readPrice(element, precedingLabel, container)) visitChildren(element, container);
  }

  visitChildren(parseFragment(fragment), null);
  return prices;
}

/** Returns the first price to pay, or null when its container shows several and marks none. */
export function selectDisplayedPrice(prices: readonly DisplayedPrice[]): DisplayedPrice | null {
  const payablePrices = prices.filter(({ role }) => role !== 'former');
  const [firstPrice] = payablePrices;
  if (!firstPrice?.container) return firstPrice ?? null;

  const siblings = payablePrices.filter(({ container }) => container === firstPrice.container);
  const salePrices = siblings.filter(({ role }) => role === 'sale');
  const candidates = salePrices.length > 0 ? salePrices : siblings;
  return new Set(candidates.map(({ price }) => price)).size === 1 ? (candidates[0] ?? null) : null;
}
