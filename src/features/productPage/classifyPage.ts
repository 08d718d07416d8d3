import { getMetaContent, type Page } from './page';
import { findPricesNearHeading } from './price/findPricesNearHeading';
import { getTitleSimilarity } from './titleText';

const MAX_TITLE_LENGTH = 300;
/** Each phrase is a whole part of a title, so that "Access Denied T-Shirt" is a product. */
const FAILURE_PHRASES = [
  'access (?:to this page has been )?denied',
  'attention required',
  'just a moment',
  'one moment,? please',
  'please wait',
  'checking your browser.*',
  'pardon our interruption',
  '(?:robot|bot|security|browser) check',
  'robot or human',
  'are you (?:a )?(?:human|robot)',
  '(?:please )?verify (?:that )?you(?:r identity| are (?:a )?human)',
  '(?:human|security) verification',
  '(?:re|h)?captcha',
  'queue-it',
  '(?:virtual )?waiting room',
  'you are (?:now )?in (?:line|the queue)',
  'too many requests',
  'request (?:rejected|blocked|unsuccessful)',
  '(?:you have been |access )?blocked',
  'forbidden',
  'service (?:temporarily )?unavailable',
  '(?:site |down for |under )maintenance',
  'something went wrong',
  '(?:internal )?(?:server )?error(?: page)?',
  'bad gateway',
  '(?:page |product |item )?not found',
  "(?:this |the )?page (?:.* )?(?:cannot|can't|could not|couldn't) be found",
  "we (?:can't|couldn't) find (?:that|this|the) page.*",
  'seite nicht gefunden',
  'zugriff verweigert',
  'page (?:introuvable|non trouvée)',
  'página no encontrada',
  'pagina (?:non trovata|niet gevonden)',
  '(?:sign|log) ?in',
];
const STATUS_CODE = '(?:(?:error |http )?(?:40[0-4]|410|429|50[0-4])(?: error)?)';
const FAILURE_TITLE_PATTERN = new RegExp(
  `^(?:(?:sorry|oops)[,!.]* )?(?:${STATUS_CODE}|(?:${STATUS_CODE} )?(?:${FAILURE_PHRASES.join('|')}))[.!?…]*$`,
);
const PRODUCT_PATH_PATTERN =
  /\/(?:p|pd|pdp|dp|ip|itm|items?|listing|prd|products?|produ[ck]to?|produit|goods)[/.]./i;
const LISTING_PATH_PATTERN =
  /\/(?:collections?|(?:product-)?categor(?:y|ies)|c|search|browse|blogs?|news|cart)(?:\/|$)/i;
const CART_BUTTON_PATTERN =
  /add[-_ ]?to[-_ ]?(?:cart|bag|basket|trolley)|buy[-_ ]?now|in den warenkorb|ajouter au panier|(?:añadir|agregar) al? (?:carr|la cesta)|aggiungi al carrello|in winkelwagen/gi;
const MIN_PATH_SIMILARITY = 0.4;
const MAX_CART_BUTTON_DISTANCE = 40_000;

/** Detects a bot challenge, a queue, a sign-in form or an error page by its title or heading. */
export function isFailurePage(page: Page): boolean {
  return [page.documentTitle, page.heading?.text, getMetaContent(page, 'og:title')]
    .flatMap((title) => (title ?? '').slice(0, MAX_TITLE_LENGTH).split(/\||:| [-–—] /))
    .some((part) => FAILURE_TITLE_PATTERN.test(part.trim().toLowerCase().replace(/’/g, "'")));
}

/** A listing has a button for each of its products; a product page has one or repeats it. */
export function hasOneCartButton(page: Page): boolean {
  if (!page.heading) return false;
  const { index } = page.heading;
  const matches = page.markup
    .slice(index, index + MAX_CART_BUTTON_DISTANCE)
    .match(CART_BUTTON_PATTERN);
  const labelCount = matches?.filter((match) => match.includes(' ')).length ?? 0;
  return matches !== null && labelCount <= 2;
}

/** A listing has a price container for each of its products. */
function hasOnePriceContainer(page: Page): boolean {
  const containers = new Set(
    findPricesNearHeading(page).flatMap(({ container }) => container ?? []),
  );
  return containers.size === 1;
}

/** Tells a product page that has no structured data from a home, listing or article page. */
export function resemblesProductPage(page: Page): boolean {
  const path = page.url?.pathname ?? '';
  const hasOpenGraphTitle = page.metaTags.has('og:title');
  const hasProductPath = PRODUCT_PATH_PATTERN.test(path);
  // A challenge page has the product's URL too, but a heading that the path does not name.
  const isNamedInPath = getTitleSimilarity(page.heading?.text ?? '', path) >= MIN_PATH_SIMILARITY;
  if (hasProductPath && (hasOpenGraphTitle || isNamedInPath)) return true;
  if (!hasProductPath && LISTING_PATH_PATTERN.test(path)) return false;
  if (hasOneCartButton(page)) return true;

  const isHomePage = path === '/' && page.url?.search === '';
  const isUntypedObject = hasOpenGraphTitle && !page.metaTags.has('og:type');
  return !isHomePage && (isUntypedObject || hasOnePriceContainer(page));
}
